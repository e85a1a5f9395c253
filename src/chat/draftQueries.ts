import { eq } from 'drizzle-orm';
import type { Queryable } from '../database';
import { drafts } from '../database/schema/chat';

/** The draft of a chat that has no message yet. */
export const NEW_CHAT_DRAFT_KEY = 'new-chat';
export const NEW_AGENT_DRAFT_KEY = 'new-agent';

export async function getDraft(database: Queryable, key: string): Promise<string> {
  return (await database.select().from(drafts).where(eq(drafts.key, key)).get())?.text ?? '';
}

export async function saveDraft(database: Queryable, key: string, text: string): Promise<void> {
  if (text === '') {
    await database.delete(drafts).where(eq(drafts.key, key));
  } else {
    await database
      .insert(drafts)
      .values({ key, text })
      .onConflictDoUpdate({ target: drafts.key, set: { text } });
  }
}
