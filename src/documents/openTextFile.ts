import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { assertNotAborted, splitText, yieldToEventLoop } from '../common';
import { DocumentError } from './documentErrors';
import type { PageSource } from './pageSource';

/** About one printed page. */
const PAGE_LENGTH = 4000;
/** Hermes decodes in JavaScript, so a large file is decoded in steps. */
const DECODE_BLOCK_BYTES = 128 * 1024;

export async function openTextFile(bytes: Uint8Array, signal?: AbortSignal): Promise<PageSource> {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8');
  const pages: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += DECODE_BLOCK_BYTES) {
    await yieldToEventLoop();
    assertNotAborted(signal);
    const end = offset + DECODE_BLOCK_BYTES;
    const text = decoder.decode(bytes.subarray(offset, end), { stream: end < bytes.length });
    if (text.includes('\0'))
      throw new DocumentError(
        'document_unsupported',
        `The block at offset ${offset} has a NUL character`
      );
    const unfinishedPage = pages.pop() ?? '';
    pages.push(...splitText(unfinishedPage + text, PAGE_LENGTH));
  }
  return {
    kind: 'text',
    pageCount: pages.length,
    readPage: async pageNumber => pages[pageNumber - 1].replace(/\r\n?/g, '\n'),
    close: async () => undefined,
  };
}
