import type { Reading } from './readTextBox';

/** Recognizers drop the spaces of wide Latin type, so a line is first read a little narrowed. */
const FIRST_WIDTH_SCALE = 0.9;
const SECOND_WIDTH_SCALE = 1.1;
const THIRD_WIDTH_SCALE = 1;
/** Also matches the start or the end of a link that wraps. */
const LINK_PART_PATTERN = /[a-z\d][./_][a-z\d]|:\/|[a-z][-/?]$/i;

/**
 * One wrong character changes where a link goes. A line with a link is therefore read at up to three
 * widths, whose errors differ, and two equal readings win over the first.
 */
export async function readLineByVote(
  readAtWidth: (widthScale: number) => Promise<Reading>
): Promise<Reading> {
  const first = await readAtWidth(FIRST_WIDTH_SCALE);
  if (!LINK_PART_PATTERN.test(first.text)) return first;
  const second = await readAtWidth(SECOND_WIDTH_SCALE);
  if (second.text === first.text) return first;
  const third = await readAtWidth(THIRD_WIDTH_SCALE);
  return third.text === second.text ? third : first;
}
