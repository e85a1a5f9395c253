const MAX_TITLE_LENGTH = 48;
const FIRST_SENTENCE_PATTERN = /^.{12,}?(?:[.!?](?=\s)|[。！？])/;

/** Uses the first message's own words. Asking the model would evict the chat from its KV cache. */
export function createTitle(firstMessageText: string): string {
  const firstLine = firstMessageText
    .trim()
    .split('\n', 1)[0]
    .replace(/^[#>*\s]+/, '')
    .replace(/\s+/g, ' ')
    .trim();
  const sentence = (FIRST_SENTENCE_PATTERN.exec(firstLine)?.[0] ?? firstLine).replace(
    /[.:。]$/,
    ''
  );
  const characters = Array.from(sentence);
  if (characters.length <= MAX_TITLE_LENGTH) return sentence || 'New chat';

  const prefix = characters.slice(0, MAX_TITLE_LENGTH).join('');
  const wordEndIndex = prefix.lastIndexOf(' ');
  return `${wordEndIndex > MAX_TITLE_LENGTH / 2 ? prefix.slice(0, wordEndIndex) : prefix}…`;
}
