import { createStepMessages, listConversationToolCalls } from '../../agent';
import type { LlmSession } from '../../inference';
import type { Model } from '../../models';
import { getAbsolutePath } from '../../native';
import { listConversationAttachments, type Attachment } from '../attachments/attachmentQueries';
import type { ChatDependencies } from '../chatDependencies';
import { findConversation, updateConversation } from '../conversationQueries';
import { listRecentMessages, type Message } from '../messageQueries';
import { getPromptBudget, type History, type HistoryMessage } from './createPrompt';
import { trimHistory } from './trimHistory';

/** More messages than a phone's context can hold. */
const MAX_HISTORY_LENGTH = 400;
// Shares of the prompt budget.
const REFERENCE_RATIO = 0.25;
const DOCUMENT_REFERENCE_RATIO = 0.45;
const AGENT_RESERVED_RATIO = 0.45;
const NEXT_MESSAGE_RATIO = 0.05;
/** Characters per token of the budget. Documents up to this length are part of their message. */
const INLINE_LENGTH_RATIO = 0.5;
/** An earlier reply keeps only the start of each tool result. */
const EARLIER_RESULT_LENGTH = 400;

export interface HistoryRequest {
  conversationId: string;
  model: Model;
  /** The reply to write. Without it, the history ends with a stand-in for the next message. */
  replySequence?: number;
}

export interface LoadedHistory extends History {
  /** The documents whose text is not in `messages`, oldest first. */
  documents: Attachment[];
  /** Whether messages have left the prompt. */
  isTrimmed: boolean;
}

function listInlineDocuments(messageAttachments: Attachment[], budget: number): Attachment[] {
  const shortDocuments = messageAttachments.filter(attachment => attachment.extractedText !== null);
  const totalLength = shortDocuments.map(attachment => attachment.extractedText).join('').length;
  return totalLength <= budget * INLINE_LENGTH_RATIO ? shortDocuments : [];
}

function formatContent(
  { text }: Message,
  messageAttachments: Attachment[],
  budget: number
): string {
  const inlineDocuments = listInlineDocuments(messageAttachments, budget);
  const parts = messageAttachments.map(attachment =>
    inlineDocuments.includes(attachment)
      ? `[Attached: ${attachment.name}]\n${attachment.extractedText}\n[End]`
      : `[Attached: ${attachment.name}]`
  );
  return [...parts, text].join('\n\n');
}

/** Reads the messages that are in the prompt, drops a block of them if needed, and stores the new start. */
export async function loadHistory(
  { database, fileSystem, settings, toolbox }: ChatDependencies,
  session: LlmSession,
  { conversationId, model, replySequence }: HistoryRequest
): Promise<LoadedHistory> {
  const budget = getPromptBudget(session.contextLength);
  const conversation = await findConversation(database, conversationId);
  const storedStart = conversation?.promptStartSequence ?? 0;
  const isAgent = conversation?.mode === 'agent';
  const tools = isAgent
    ? (await toolbox.listTools()).map(({ name, description, inputSchema }) => ({
        name,
        description,
        inputSchema,
      }))
    : undefined;
  const stored = await listRecentMessages(
    database,
    conversationId,
    MAX_HISTORY_LENGTH,
    replySequence
  );
  const lastSequence = stored.at(-1)?.sequence ?? 0;
  // An edit or a deletion can remove every message from the stored start on.
  const start = storedStart <= lastSequence ? storedStart : 0;
  const calls = isAgent ? await listConversationToolCalls(database, conversationId, start) : [];
  const attachments = await listConversationAttachments(database, conversationId);

  function listAttachments(message: Message): Attachment[] {
    return attachments.filter(attachment => attachment.messageId === message.id);
  }
  function convertMessage(message: Message): HistoryMessage[] {
    const { role, sequence, text } = message;
    const steps = createStepMessages(
      calls.filter(call => call.messageId === message.id),
      EARLIER_RESULT_LENGTH
    );
    // The model must know of calls that ran, even if their reply did not finish.
    if (text === '' && steps.length > 0) return [{ role, sequence, steps, content: '(stopped)' }];
    if (text === '' || (role !== 'user' && role !== 'assistant')) return [];
    const localPaths =
      model.kind === 'vision'
        ? listAttachments(message).flatMap(attachment => attachment.localPath ?? [])
        : [];
    const imagePaths = localPaths.map(path => getAbsolutePath(fileSystem, path));
    return [
      {
        role,
        sequence,
        imagePaths,
        steps,
        content: formatContent(message, listAttachments(message), budget),
      },
    ];
  }

  const messages = stored.filter(message => message.sequence >= start).flatMap(convertMessage);
  if (replySequence === undefined)
    messages.push({ role: 'user', content: '.', sequence: lastSequence + 1 });

  const allDocuments = attachments.filter(attachment => attachment.kind !== 'image');
  const referenceRatio = allDocuments.length > 0 ? DOCUMENT_REFERENCE_RATIO : REFERENCE_RATIO;
  const reservedRatio =
    (isAgent ? AGENT_RESERVED_RATIO : referenceRatio) +
    (replySequence === undefined ? NEXT_MESSAGE_RATIO : 0);
  const { customInstructions } = settings.store.getState();
  const history = await trimHistory(
    session,
    { customInstructions, messages, tools },
    budget * (1 - reservedRatio)
  );

  const promptStartSequence = history.messages[0].sequence;
  if (promptStartSequence !== storedStart && promptStartSequence <= lastSequence)
    await updateConversation(database, conversationId, { promptStartSequence });
  const inlineDocuments = stored
    .filter(message => message.sequence >= promptStartSequence)
    .flatMap(message => listInlineDocuments(listAttachments(message), budget));
  return {
    ...history,
    documents: allDocuments.filter(attachment => !inlineDocuments.includes(attachment)),
    isTrimmed: stored.some(message => message.sequence < promptStartSequence),
  };
}
