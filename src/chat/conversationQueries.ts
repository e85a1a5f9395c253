import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Queryable } from '../database';
import { attachments, conversations, drafts } from '../database/schema/chat';

const PREVIEW_LENGTH = 160;

export type Conversation = typeof conversations.$inferSelect;

export interface ConversationSummary extends Conversation {
  /** The start of the newest message that has text, as markdown. */
  preview: string | null;
  /** Whether a tool call waits for the user. Search results leave it out. */
  isAwaitingApproval?: boolean;
}

/** Lists the `limit` most recently updated conversations. */
export function listConversations(
  database: Queryable,
  limit: number
): Promise<ConversationSummary[]> {
  const preview = sql<string | null>`(
    select substr(text, 1, ${PREVIEW_LENGTH}) from messages
    where conversation_id = conversations.id and text <> ''
    order by sequence desc limit 1
  )`;
  const isAwaitingApproval = sql`conversations.id in (
    select conversation_id from messages where status = 'awaiting_approval'
  )`.mapWith(Boolean);
  return database
    .select({ ...getTableColumns(conversations), preview, isAwaitingApproval })
    .from(conversations)
    .orderBy(desc(conversations.updatedAt))
    .limit(limit);
}

export async function findConversation(
  database: Queryable,
  conversationId: string
): Promise<Conversation | null> {
  return (
    (await database
      .select()
      .from(conversations)
      .where(eq(conversations.id, conversationId))
      .get()) ?? null
  );
}

export async function updateConversation(
  database: Queryable,
  conversationId: string,
  changes: Partial<
    Pick<Conversation, 'title' | 'modelId' | 'updatedAt' | 'webSearch' | 'promptStartSequence'>
  >
): Promise<void> {
  await database.update(conversations).set(changes).where(eq(conversations.id, conversationId));
}

export function deleteConversationRows(database: Queryable, conversationId: string): Promise<void> {
  return database.transaction(async transaction => {
    await transaction.delete(conversations).where(eq(conversations.id, conversationId));
    await transaction.delete(attachments).where(eq(attachments.draftKey, conversationId));
    await transaction.delete(drafts).where(eq(drafts.key, conversationId));
  });
}
