function normalizeText(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

const GRAM_LENGTH = 5;
const MIN_SHARED_RATIO = 0.7;

/** Compares runs of characters, which tolerates misheard words and scripts without spaces. */
export function isEcho(heardText: string, spokenText: string): boolean {
  const heard = normalizeText(heardText);
  const spoken = normalizeText(spokenText);
  const grams = Array.from({ length: Math.max(1, heard.length - GRAM_LENGTH + 1) }, (_, index) =>
    heard.slice(index, index + GRAM_LENGTH)
  );
  return grams.filter(gram => spoken.includes(gram)).length >= grams.length * MIN_SHARED_RATIO;
}
