const MAX_TERM_COUNT = 48;
/** Thai, Lao, kana, Han and Hangul, where spaces do not delimit words. */
const UNSPACED_RANGES = '\u0E00-\u0EFF\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF';
const UNSPACED_CHARACTER_PATTERN = new RegExp(`[${UNSPACED_RANGES}]`, 'g');
const UNSPACED_RUN_PATTERN = new RegExp(`[${UNSPACED_RANGES}]+`, 'g');
const HAN_CHARACTER_PATTERN = /[\u3400-\u9FFF]/g;
const WORD_PATTERN = /[\p{L}\p{N}\p{M}]+/gu;
const ARABIC_DIACRITIC_PATTERN = /[\u0640\u064B-\u0652]/g;

/** BM25 discounts only words that are in most messages, and question words are not. */
const STOP_WORDS = new Set(
  `a about again all also am an and any are as at be been being but by can could d did do does doing
  for from had has have he her hers him his how i if in into is it its just kind ll m many me mention
  mentioned much my of on or our please re remember remind s said say she should so some t tell than
  that the their them then there these they this those to told type us ve was we were what when where
  which who whom whose why will with would you your 的 了 是 我 你 吗 呢 什 么 什么 何 私`.split(
    /\s+/
  )
);

function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(ARABIC_DIACRITIC_PATTERN, '').toLowerCase();
}

/** Makes each character of an unspaced script a word, so that a phrase query finds any substring. */
export function createSearchText(text: string): string {
  return normalizeText(text).replace(UNSPACED_CHARACTER_PATTERN, ' $& ');
}

export function listWords(text: string): string[] {
  return normalizeText(text).match(WORD_PATTERN) ?? [];
}

/** `word` holds only letters and digits, and quotes keep FTS5 from reading it as an operator. */
function quotePhrase(word: string): string {
  return `"${createSearchText(word)}"`;
}

function listKeywords(word: string): string[] {
  const bigrams = (word.match(UNSPACED_RUN_PATTERN) ?? []).flatMap(run =>
    Array.from(run.slice(1), (character, index) => run[index] + character)
  );
  const spacedWords = word.split(UNSPACED_RUN_PATTERN).filter(part => part !== '');
  return [...spacedWords, ...bigrams, ...(word.match(HAN_CHARACTER_PATTERN) ?? [])];
}

/** An FTS5 query for any keyword of `text`, or null when it has none. */
export function createAnyKeywordQuery(text: string): string | null {
  const keywords = new Set(
    listWords(text)
      .flatMap(listKeywords)
      .filter(word => !STOP_WORDS.has(word))
  );
  // The question of a long message is usually at its end.
  return [...keywords].slice(-MAX_TERM_COUNT).map(quotePhrase).join(' OR ') || null;
}

/** An FTS5 query for all words of `text`, the last of which may be incomplete. */
export function createAllWordsQuery(text: string): string | null {
  const phrases = listWords(text).slice(0, MAX_TERM_COUNT).map(quotePhrase);
  return phrases.length > 0 ? `${phrases.join(' AND ')} *` : null;
}
