import { and, asc, eq, getTableColumns, isNotNull, notInArray, or } from 'drizzle-orm';
import type { Queryable } from '../../database';
import { attachments, conversations, messages } from '../../database/schema/chat';
import { NEW_AGENT_DRAFT_KEY, NEW_CHAT_DRAFT_KEY } from '../draftQueries';

export type Attachment = typeof attachments.$inferSelect;

export function listDraftAttachments(database: Queryable, draftKey: string): Promise<Attachment[]> {
  return database
    .select()
    .from(attachments)
    .where(and(eq(attachments.draftKey, draftKey), eq(attachments.status, 'ready')))
    .orderBy(asc(attachments.createdAt));
}

export function listMessageAttachments(
  database: Queryable,
  messageId: string
): Promise<Attachment[]> {
  return database
    .select()
    .from(attachments)
    .where(eq(attachments.messageId, messageId))
    .orderBy(asc(attachments.createdAt));
}

/** Lists the sent attachments, oldest first. */
export function listConversationAttachments(
  database: Queryable,
  conversationId: string
): Promise<Attachment[]> {
  return database
    .select(getTableColumns(attachments))
    .from(attachments)
    .innerJoin(messages, eq(messages.id, attachments.messageId))
    .where(eq(messages.conversationId, conversationId))
    .orderBy(asc(messages.sequence), asc(attachments.createdAt));
}

export async function listAttachmentPaths(database: Queryable): Promise<string[]> {
  const rows = await database
    .select({ localPath: attachments.localPath })
    .from(attachments)
    .where(isNotNull(attachments.localPath));
  return rows.flatMap(row => row.localPath ?? []);
}

export async function updateAttachment(
  database: Queryable,
  attachmentId: string,
  changes: Partial<Attachment>
): Promise<void> {
  await database.update(attachments).set(changes).where(eq(attachments.id, attachmentId));
}

export async function deleteAttachmentRow(
  database: Queryable,
  attachmentId: string
): Promise<void> {
  await database.delete(attachments).where(eq(attachments.id, attachmentId));
}

/** Deletes what a kill left half read, and the drafts of chats that can no longer be opened. */
export async function deleteAbandonedAttachments(database: Queryable): Promise<void> {
  const conversationIds = database.select({ id: conversations.id }).from(conversations);
  const hasUnreachableDraft = and(
    notInArray(attachments.draftKey, [NEW_CHAT_DRAFT_KEY, NEW_AGENT_DRAFT_KEY]),
    notInArray(attachments.draftKey, conversationIds)
  );
  await database
    .delete(attachments)
    .where(or(eq(attachments.status, 'extracting'), hasUnreachableDraft));
}
