import { and, desc, eq, gte, lt, max } from 'drizzle-orm';
import type { Queryable } from '../database';
import { messages } from '../database/schema/chat';

export type Message = typeof messages.$inferSelect;
type NewMessage = Omit<typeof messages.$inferInsert, 'sequence'>;

/** Lists the newest `limit` messages before `endSequence`, oldest first. */
export async function listRecentMessages(
  database: Queryable,
  conversationId: string,
  limit: number,
  endSequence: number = Number.MAX_SAFE_INTEGER
): Promise<Message[]> {
  const newestFirst = await database
    .select()
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), lt(messages.sequence, endSequence)))
    .orderBy(desc(messages.sequence))
    .limit(limit);
  return newestFirst.reverse();
}

/** Call inside a transaction, which keeps `sequence` unique. */
export async function appendMessage(transaction: Queryable, message: NewMessage): Promise<Message> {
  const [{ lastSequence }] = await transaction
    .select({ lastSequence: max(messages.sequence) })
    .from(messages)
    .where(eq(messages.conversationId, message.conversationId));
  return transaction
    .insert(messages)
    .values({ ...message, sequence: (lastSequence ?? 0) + 1 })
    .returning()
    .get();
}

export async function updateMessage(
  database: Queryable,
  messageId: string,
  changes: Partial<NewMessage>
): Promise<void> {
  await database.update(messages).set(changes).where(eq(messages.id, messageId));
}

export async function deleteMessageRow(database: Queryable, messageId: string): Promise<void> {
  await database.delete(messages).where(eq(messages.id, messageId));
}

/** Deletes `firstMessage` and every later message of its conversation. */
export async function deleteMessagesFrom(
  database: Queryable,
  firstMessage: Message
): Promise<void> {
  await database
    .delete(messages)
    .where(
      and(
        eq(messages.conversationId, firstMessage.conversationId),
        gte(messages.sequence, firstMessage.sequence)
      )
    );
}

export async function markInterruptedMessages(database: Queryable): Promise<void> {
  await database
    .update(messages)
    .set({ status: 'interrupted' })
    .where(eq(messages.status, 'streaming'));
}
