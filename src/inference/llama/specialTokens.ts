const ZERO_WIDTH_SPACE = '\u200B';

/**
 * llama.cpp tokenizes the rendered prompt as a whole, so a special token inside a message would
 * end the turn or start another role. A zero-width space after its first character keeps it text.
 */
export function createSpecialTokenEscaper(specialTokens: string[]): (text: string) => string {
  return text =>
    specialTokens.reduce((escapedText, token) => {
      if (!escapedText.includes(token)) return escapedText;
      const [firstCharacter, ...otherCharacters] = token;
      return escapedText
        .split(token)
        .join(firstCharacter + ZERO_WIDTH_SPACE + otherCharacters.join(''));
    }, text);
}
