const RTL_LETTERS = '\u0590-\u065F\u066A-\u06EF\u06FA-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC';
const LTR_LETTERS = 'A-Za-z\u00C0-\u024F\u0370-\u052F';
const DIGITS = '0-9\u0660-\u0669\u06F0-\u06F9';
const RTL_LETTER_PATTERN = new RegExp(`[${RTL_LETTERS}]`, 'g');
const LTR_LETTER_PATTERN = new RegExp(`[${LTR_LETTERS}]`, 'g');
const RTL_RUN_PATTERN = new RegExp(`[${RTL_LETTERS}](?:[^${LTR_LETTERS}]*[${RTL_LETTERS}])?`, 'g');
/** Words that start with a left-to-right letter, or one number. */
const LTR_RUN_PATTERN = new RegExp(
  `[${LTR_LETTERS}](?:[^${RTL_LETTERS}]*[${LTR_LETTERS}${DIGITS}])?|[${DIGITS}]+(?:[.,:/-][${DIGITS}]+)*|[^]`,
  'gu'
);
const MIRRORED_BRACKETS: Record<string, string> = {
  '(': ')',
  ')': '(',
  '[': ']',
  ']': '[',
  '«': '»',
  '»': '«',
};

export function countRtlLetters(text: string): number {
  return text.match(RTL_LETTER_PATTERN)?.length ?? 0;
}

/** Reverses right-to-left text, and keeps its numbers and Latin words as they are. */
export function reverseRtlText(text: string): string {
  return (text.match(LTR_RUN_PATTERN) ?? []).reverse().join('');
}

function convertRtlRun(visualText: string): string {
  return reverseRtlText(visualText).replace(/[()[\]«»]/g, bracket => MIRRORED_BRACKETS[bracket]);
}

/** Converts a line from the left-to-right order of its glyphs to the order in which it is read. */
export function convertToReadingOrder(visualLine: string): string {
  const ltrLetterCount = visualLine.match(LTR_LETTER_PATTERN)?.length ?? 0;
  // A line without letters, such as a phone number, is left to right.
  const isRtlLine = countRtlLetters(visualLine) >= Math.max(1, ltrLetterCount);
  return isRtlLine ? convertRtlRun(visualLine) : visualLine.replace(RTL_RUN_PATTERN, convertRtlRun);
}
