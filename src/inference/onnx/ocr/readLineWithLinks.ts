import type { Reading } from './readTextBox';

/** Recognizers drop the spaces of wide Latin type, so a line is first read a little narrowed. */
const FIRST_WIDTH_SCALE = 0.9;
const SECOND_WIDTH_SCALE = 1.1;
const THIRD_WIDTH_SCALE = 1;
/** Also matches the start or the end of a link that wraps. */
const LINK_PART_PATTERN = /[a-z\d][./_=][a-z\d]|:\/|[a-z][-/?]$/i;
/** Arabic and Indic letters are joined by a stroke that would be erased as an underline. */
const JOINED_SCRIPT_PATTERN = /[\u0600-\u0AFF]/;

export type LineReader = (options: {
  widthScale: number;
  erasesUnderline: boolean;
}) => Promise<Reading>;

/**
 * One wrong character changes where a link goes. A line with a link is therefore read again without
 * its underline, at up to three widths, whose errors differ. Two equal readings win over the first.
 */
export async function readLineWithLinks(readLine: LineReader): Promise<Reading> {
  const plain = await readLine({ widthScale: FIRST_WIDTH_SCALE, erasesUnderline: false });
  if (!LINK_PART_PATTERN.test(plain.text) || JOINED_SCRIPT_PATTERN.test(plain.text)) return plain;

  const first = await readLine({ widthScale: FIRST_WIDTH_SCALE, erasesUnderline: true });
  const second = await readLine({ widthScale: SECOND_WIDTH_SCALE, erasesUnderline: true });
  if (second.text === first.text) return first;
  const third = await readLine({ widthScale: THIRD_WIDTH_SCALE, erasesUnderline: true });
  return third.text === second.text ? third : first;
}
