/** The detector judges by the first few hundred bytes anyway. */
const SAMPLE_LENGTH = 1000;
/** The evidence for the best language over the second that stands for a confidence of 0.5. */
const MIN_LATIN_EVIDENCE = 0.08;
/** Few languages share each other script, and their scores lie closer together. */
const MIN_OTHER_SCRIPT_LEAD = 0.003;

const LATIN_LETTER_PATTERN = /[a-z]/gi;
const OTHER_LETTER_PATTERN = /[\u0370-\u1DFF\u3000-\uD7FF]/g;
const LOWERCASE_WORD_PATTERN = /(^|\s)[^\p{L}\s]*\p{Ll}/gu;

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/**
 * A lead in score counts for more the more words it rests on, as a standard error shrinks with the
 * square root of the sample size. Capitalized words are left out, because names cross languages.
 */
function computeEvidence(text: string, lead: number): number {
  const casedText = text === text.toUpperCase() ? text.toLowerCase() : text;
  return lead * Math.sqrt(countMatches(casedText, LOWERCASE_WORD_PATTERN));
}

/** Returns an ISO 639-1 code, or null when the confidence is below 0.5. */
export async function detectLanguage(text: string): Promise<string | null> {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const isLatin =
    2 * countMatches(sample, OTHER_LETTER_PATTERN) <= countMatches(sample, LATIN_LETTER_PATTERN);

  const { eld } = await import('eld/medium');
  // Among another script, Latin words are brands and addresses.
  const result = eld.detect(isLatin ? sample : sample.replace(LATIN_LETTER_PATTERN, ''));
  const [bestScore = 0, secondScore = 0] = Object.values(result.getScores());
  const lead = bestScore - secondScore;
  const isConfident = isLatin
    ? result.isReliable() && computeEvidence(sample, lead) >= MIN_LATIN_EVIDENCE
    : lead >= MIN_OTHER_SCRIPT_LEAD;
  return isConfident ? result.language : null;
}
