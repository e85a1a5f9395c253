import type { LlmSession } from '../../inference';
import { findPassages, mergeRankings, recallMessages, type Chunk } from '../../memory';
import type { Attachment } from '../attachments/attachmentQueries';
import type { ChatDependencies } from '../chatDependencies';
import type { Message } from '../messageQueries';
import { createPrompt, getPromptBudget, type Reference } from './createPrompt';
import type { LoadedHistory } from './loadHistory';
import { isSummaryRequest, summarizeDocument } from './summarizeDocument';

const RECALL_HEADING = 'Earlier in this chat';
/** Leaves room for the headings of the notes. */
const SUMMARY_ROOM_RATIO = 0.8;

export interface ReferenceRequest {
  question: Message;
  history: LoadedHistory;
  signal: AbortSignal;
  onSummaryProgress(fraction: number): void;
}

/** The documents of the newest message that has any. */
function listNewestDocuments(documents: Attachment[]): Attachment[] {
  return documents.filter(attachment => attachment.messageId === documents.at(-1)?.messageId);
}

async function createSummaryReferences(
  { database }: ChatDependencies,
  session: LlmSession,
  { question, history, signal, onSummaryProgress }: ReferenceRequest
): Promise<Reference[]> {
  const namedDocuments = history.documents.filter(({ name }) => question.text.includes(name));
  const documents =
    namedDocuments.length > 0 ? namedDocuments : listNewestDocuments(history.documents);
  const freeTokenCount =
    getPromptBudget(session.contextLength) -
    (await session.countPromptTokens(createPrompt(history)));
  const maxTokenCount = (freeTokenCount * SUMMARY_ROOM_RATIO) / documents.length;
  const references: Reference[] = [];
  for (const document of documents) {
    const text = await summarizeDocument(database, session, {
      document,
      maxTokenCount,
      signal,
      onProgress: onSummaryProgress,
    });
    references.push({ heading: `All of ${document.name}`, text });
  }
  return references;
}

function createPassageReference(chunk: Chunk, documents: Attachment[]): Reference {
  const name = documents.find(attachment => attachment.id === chunk.attachmentId)?.name;
  return { heading: `From ${name}`, text: `Page ${chunk.pageNumber}: ${chunk.text}`, chunk };
}

function createRecallReference(chunk: Chunk): Reference {
  return {
    heading: RECALL_HEADING,
    text: `${chunk.role === 'user' ? 'User' : 'You'}: ${chunk.text}`,
    chunk,
  };
}

/** Finds what the documents and the messages outside the prompt say about the question, best first. */
export async function findReferences(
  dependencies: ChatDependencies,
  session: LlmSession,
  request: ReferenceRequest
): Promise<Reference[]> {
  const { database, memory } = dependencies;
  const { question, history, signal } = request;
  const { conversationId, text } = question;
  const { documents, isTrimmed } = history;
  if (documents.length > 0 && isSummaryRequest(text))
    return createSummaryReferences(dependencies, session, request);
  if (documents.length === 0 && !isTrimmed) return [];

  await memory.chunkMessages(conversationId, signal);
  const embedding = await memory.embedQuery(text, signal);
  // A question that comes with documents is about those.
  const attachedDocuments = documents.filter(attachment => attachment.messageId === question.id);
  const documentIds = (attachedDocuments.length > 0 ? attachedDocuments : documents).map(
    attachment => attachment.id
  );
  const passages =
    documentIds.length > 0 ? await findPassages(database, { documentIds, text, embedding }) : [];
  const recalled = await recallMessages(database, {
    conversationId,
    endSequence: history.messages[0].sequence,
    text,
    embedding,
  });
  return mergeRankings(passages, recalled).map(chunk =>
    chunk.attachmentId === null
      ? createRecallReference(chunk)
      : createPassageReference(chunk, documents)
  );
}
