import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { splitText } from '../memory';
import { DocumentError } from './documentErrors';
import type { PageSource } from './pageSource';

/** About one printed page. */
const PAGE_LENGTH = 4000;

export function openTextFile(bytes: Uint8Array): PageSource {
  // Follows the byte order mark, and reads UTF-8 without one.
  const text = legacyHookDecode(bytes, 'utf-8');
  if (text.includes('\0'))
    throw new DocumentError('document_unsupported', 'The text has a NUL character');
  const pages = splitText(text, PAGE_LENGTH);
  return {
    kind: 'text',
    pageCount: pages.length,
    readPage: async pageNumber => pages[pageNumber - 1].replace(/\r\n?/g, '\n'),
    close: async () => undefined,
  };
}
