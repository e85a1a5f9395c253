import { assertNotAborted, splitText } from '../../common';
import type { Queryable } from '../../database';
import type { LlmSession, Prompt } from '../../inference';
import { listDocumentChunks } from '../../memory';
import { updateAttachment, type Attachment } from '../attachments/attachmentQueries';
import { ChatError } from '../chatErrors';
import { getPromptBudget } from './createPrompt';
import { findLargestFit } from './findLargestFit';

const NOTES_INSTRUCTION =
  'Summarize this part of a document in a few sentences, in its own language.';
const SUMMARY_REQUEST_PATTERN =
  /summar|sum (it|this|that) up|overview|\bgist\b|tl;?dr|(key|main) (points|ideas|takeaways)|what('|’| i)s (this|it|the)( \w+)? about|resumen|res[uú]m[aei](r|lo|me)\b|resum[oa]\b|résum(e|é d)|zusammenfass|fasse? .*zusammen|riass|samenvat|кратк|перескаж|要約|まとめ|总结|總結|摘要|概括|요약|لخ[ّ]?ص|تلخيص|סכם|סיכום|सारांश/i;
/** The share of the prompt budget that the notes on one part may take. */
const NOTE_RATIO = 0.08;
/** More chunks than one prompt holds. */
const MAX_BATCH_SIZE = 64;
const NOTE_PART_LENGTH = 480;

export interface SummaryRequest {
  document: Attachment;
  /** The notes are condensed until they have at most this many tokens. */
  maxTokenCount: number;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export function isSummaryRequest(text: string): boolean {
  return SUMMARY_REQUEST_PATTERN.test(text);
}

function createNotesPrompt(parts: string[]): Prompt {
  return {
    messages: [
      { role: 'system', content: NOTES_INSTRUCTION },
      { role: 'user', content: parts.join('\n') },
    ],
  };
}

/** Writes one note on each run of `parts` that fits a prompt. */
async function writeNotes(
  session: LlmSession,
  parts: string[],
  { signal, onProgress }: SummaryRequest
): Promise<string[]> {
  const budget = getPromptBudget(session.contextLength);
  const notes: string[] = [];
  for (let offset = 0; offset < parts.length;) {
    onProgress(offset / parts.length);
    const candidates = parts.slice(offset, offset + MAX_BATCH_SIZE);
    const fitCount = await findLargestFit(
      candidates.length,
      async count =>
        (await session.countPromptTokens(createNotesPrompt(candidates.slice(0, count)))) <= budget
    );
    if (fitCount === 0)
      throw new ChatError(
        'message_too_long',
        `Part ${offset} exceeds the budget of ${budget} tokens`
      );
    const { text } = await session.generateCompletion({
      ...createNotesPrompt(candidates.slice(0, fitCount)),
      maxTokenCount: Math.floor(budget * NOTE_RATIO),
      signal,
    });
    assertNotAborted(signal);
    notes.push(text.trim());
    offset += fitCount;
  }
  return notes;
}

/** Returns text that covers all of `document`: its own if that is short enough, and else notes on it. */
export async function summarizeDocument(
  database: Queryable,
  session: LlmSession,
  request: SummaryRequest
): Promise<string> {
  const { document, maxTokenCount } = request;
  const emptyTokenCount = await session.countPromptTokens(createNotesPrompt([]));
  async function isShortEnough(parts: string[]): Promise<boolean> {
    return (
      parts.length <= MAX_BATCH_SIZE &&
      (await session.countPromptTokens(createNotesPrompt(parts))) - emptyTokenCount <= maxTokenCount
    );
  }

  let parts =
    document.summaryNotes === null
      ? (await listDocumentChunks(database, [document.id])).map(chunk => chunk.text)
      : splitText(document.summaryNotes, NOTE_PART_LENGTH);
  while (!(await isShortEnough(parts))) {
    parts = await writeNotes(session, parts, request);
    await updateAttachment(database, document.id, { summaryNotes: parts.join('\n') });
    if (parts.length === 1) break;
  }
  return parts.join('\n');
}
