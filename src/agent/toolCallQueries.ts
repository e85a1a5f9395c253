import { and, eq, getTableColumns, gte, inArray } from 'drizzle-orm';
import type { Queryable } from '../database';
import { toolCalls } from '../database/schema/agent';
import { messages } from '../database/schema/chat';
import { AgentError } from './agentErrors';

export type ToolCall = typeof toolCalls.$inferSelect;
export type NewToolCall = typeof toolCalls.$inferInsert;
export type ToolDecision = 'approved' | 'denied';

export function listToolCalls(database: Queryable, replyId: string): Promise<ToolCall[]> {
  return database
    .select()
    .from(toolCalls)
    .where(eq(toolCalls.messageId, replyId))
    .orderBy(toolCalls.stepIndex);
}

export function listConversationToolCalls(
  database: Queryable,
  conversationId: string,
  startSequence: number = 0
): Promise<ToolCall[]> {
  return database
    .select(getTableColumns(toolCalls))
    .from(toolCalls)
    .innerJoin(messages, eq(messages.id, toolCalls.messageId))
    .where(and(eq(messages.conversationId, conversationId), gte(messages.sequence, startSequence)))
    .orderBy(messages.sequence, toolCalls.stepIndex);
}

/** The reply's text so far moves to `call`. A proposed call and its waiting reply are stored together. */
export function storeToolCall(database: Queryable, call: NewToolCall): Promise<ToolCall> {
  return database.transaction(async transaction => {
    const status = call.status === 'proposed' ? 'awaiting_approval' : 'streaming';
    await transaction
      .update(messages)
      .set({ status, text: '', reasoning: '', reasoningMs: null })
      .where(eq(messages.id, call.messageId));
    return transaction.insert(toolCalls).values(call).returning().get();
  });
}

/** A compare-and-set: of two callers that expect one status, only the first gets the row. */
export async function transitionToolCall(
  database: Queryable,
  callId: string,
  expectedStatus: ToolCall['status'],
  changes: Pick<NewToolCall, 'status' | 'resultJson' | 'errorCode'>
): Promise<ToolCall | null> {
  const [call] = await database
    .update(toolCalls)
    .set(changes)
    .where(and(eq(toolCalls.id, callId), eq(toolCalls.status, expectedStatus)))
    .returning();
  return call ?? null;
}

/** Stores the user's decision, and returns the reply, which is `streaming` again. */
export function storeDecision(
  database: Queryable,
  callId: string,
  decision: ToolDecision
): Promise<typeof messages.$inferSelect> {
  return database.transaction(async transaction => {
    const call = await transitionToolCall(transaction, callId, 'proposed', { status: decision });
    if (!call)
      throw new AgentError('call_not_proposed', `Call ${callId} does not have status "proposed"`);
    return transaction
      .update(messages)
      .set({ status: 'streaming' })
      .where(eq(messages.id, call.messageId))
      .returning()
      .get();
  });
}

/** Denies the call that waits for a decision, if any, and stops its reply. Call inside a transaction. */
export async function denyPendingCall(
  transaction: Queryable,
  conversationId: string
): Promise<void> {
  const stoppedReplies = await transaction
    .update(messages)
    .set({ status: 'stopped' })
    .where(
      and(eq(messages.conversationId, conversationId), eq(messages.status, 'awaiting_approval'))
    )
    .returning({ id: messages.id });
  for (const { id } of stoppedReplies) {
    await transaction
      .update(toolCalls)
      .set({ status: 'denied' })
      .where(and(eq(toolCalls.messageId, id), eq(toolCalls.status, 'proposed')));
  }
}

/** Of one reply, or of all. An interrupted call may have had its effect, so it is never run again. */
export async function markInterruptedCalls(database: Queryable, replyId?: string): Promise<void> {
  await database
    .update(toolCalls)
    .set({
      status: 'error',
      errorCode: 'interrupted',
      resultJson: { text: 'The call was interrupted before it returned' },
    })
    .where(
      and(
        inArray(toolCalls.status, ['approved', 'running']),
        replyId === undefined ? undefined : eq(toolCalls.messageId, replyId)
      )
    );
}
