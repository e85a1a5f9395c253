/** The detector judges by the first few hundred bytes anyway. */
const SAMPLE_LENGTH = 1000;
/** The lead over the second language that stands for a confidence of 0.5. */
const MIN_LATIN_LEAD = 0.045;
/** Few languages share each other script, and their scores lie closer together. */
const MIN_OTHER_SCRIPT_LEAD = 0.003;
/** Close relatives, such as Danish and Norwegian, keep a small lead however long the text is. */
const SHORT_TEXT_LENGTH = 80;

const LATIN_LETTER_PATTERN = /[a-z]/gi;
const OTHER_LETTER_PATTERN = /[\u0370-\u1DFF\u3000-\uD7FF]/g;

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/** Text in which every word is capitalized is names and titles, which cross languages. */
function isOnlyNames(text: string): boolean {
  return /[A-Z][a-z]/.test(text) && !/(^|\s)\p{Ll}/u.test(text);
}

/** Returns an ISO 639-1 code, or null when the confidence is below 0.5. */
export async function detectLanguage(text: string): Promise<string | null> {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const isLatin =
    2 * countMatches(sample, OTHER_LETTER_PATTERN) <= countMatches(sample, LATIN_LETTER_PATTERN);
  if (isLatin && isOnlyNames(sample)) return null;

  const { eld } = await import('eld/medium');
  // Among another script, Latin words are brands and addresses.
  const result = eld.detect(isLatin ? sample : sample.replace(LATIN_LETTER_PATTERN, ''));
  const [bestScore = 0, secondScore = 0] = Object.values(result.getScores());
  const lead = bestScore - secondScore;
  const isConfident = isLatin
    ? result.isReliable() && (lead >= MIN_LATIN_LEAD || sample.length > SHORT_TEXT_LENGTH)
    : lead >= MIN_OTHER_SCRIPT_LEAD;
  return isConfident ? result.language : null;
}
