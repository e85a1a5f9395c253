import { decode } from 'html-entities';
import type { MarkedToken, Token } from 'marked';
import { narrowTokens, parseMarkdown } from './parseMarkdown';

/** Returns the prose of `markdown`, one block a line, without its syntax and code blocks. */
export function getPlainText(markdown: string): string {
  return joinTokenTexts(parseMarkdown(markdown), '\n');
}

export function joinTokenTexts(tokens: Token[] | undefined, separator: string = ''): string {
  return narrowTokens(tokens)
    .map(getTokenText)
    .filter(text => text !== '')
    .join(separator);
}

function getTokenText(token: MarkedToken): string {
  switch (token.type) {
    case 'text':
      return token.tokens ? joinTokenTexts(token.tokens) : decode(token.text);
    case 'codespan':
    case 'escape':
    case 'image':
      return token.text;
    case 'br':
      return '\n';
    case 'list':
      return joinTokenTexts(token.items, '\n');
    case 'list_item':
    case 'blockquote':
      return joinTokenTexts(token.tokens, '\n');
    case 'table':
      return [token.header, ...token.rows]
        .map(row => row.map(cell => joinTokenTexts(cell.tokens)).join(', '))
        .join('\n');
    default:
      return 'tokens' in token ? joinTokenTexts(token.tokens) : '';
  }
}
