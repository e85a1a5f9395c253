// The barrel also loads remend, which Node's CommonJS loader cannot resolve.
import { getPlainText } from '../../markdown/getPlainText';

const BOUNDARY_PATTERN =
  /(?<=[.!?…]["”’)*_]*)(?<!\b(?:Mr|Mrs|Ms|Dr|St|vs|e\.g|i\.e)\.) +(?=[^\p{Ll} ])|(?<=[。！？؟।])|\n+/u;
/** Android refuses an utterance of over 4,000 characters. */
const UTTERANCE_PATTERN = /.{1,1000}(?:\s|$)|.{1,1000}/gu;
const URL_PATTERN = /https?:\/\/(?:www\.)?([^\s/]+)\S*/g;
/** The parser keeps markers that are not closed yet as text. */
const OPEN_MARKER_PATTERN = /(?<=^|\s)[*_~`[]+(?=\S)|\|/g;

/**
 * Lists the sentences of the prose in `markdown`, without its syntax and code. While `isComplete`
 * is false the last one is left out, because it can still grow.
 */
export function listSentences(markdown: string, isComplete: boolean): string[] {
  const sentences = getPlainText(markdown)
    .replace(URL_PATTERN, '$1')
    .split(BOUNDARY_PATTERN)
    .flatMap(sentence => sentence.replace(OPEN_MARKER_PATTERN, '').match(UTTERANCE_PATTERN) ?? [])
    .map(sentence => sentence.trim())
    .filter(sentence => /[\p{L}\p{N}]/u.test(sentence));
  // A code block adds no prose, so the sentence before it would wait for the whole block.
  const isInsideCode = (markdown.match(/^\s*```/gm)?.length ?? 0) % 2 === 1;
  return isComplete || isInsideCode ? sentences : sentences.slice(0, -1);
}
