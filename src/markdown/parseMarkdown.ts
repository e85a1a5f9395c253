import { Lexer, type MarkedToken, type Token } from 'marked';

/** marked's Token type includes extension tokens, which cannot occur because none is registered. */
export function narrowTokens(tokens: Token[] | undefined): MarkedToken[] {
  return (tokens ?? []) as MarkedToken[];
}

function isVisibleBlock(token: MarkedToken): boolean {
  return token.type !== 'space' && token.type !== 'def';
}

export function parseMarkdown(text: string): MarkedToken[] {
  return narrowTokens(Lexer.lex(text)).filter(isVisibleBlock);
}
