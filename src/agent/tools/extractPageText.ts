import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import { Parser } from 'htmlparser2';
import type { HttpResponse } from '../../native';
import { waitForDelay } from '../../network';
import { ToolError } from '../agentErrors';
import { MAX_RESULT_LENGTH } from '../agentTool';

/** Hermes decodes and parses in JavaScript, so a page is read in blocks, and only as far as needed. */
const BLOCK_BYTES = 32 * 1024;
/** HTML requires a `<meta>` that names the encoding to be within this many bytes. */
const META_SCAN_BYTES = 1024;
const TEXT_TYPE_PATTERN = /^text\/|^application\/([\w.-]+\+)?(json|xml)\b/;
const SKIPPED_TAGS = new Set(
  'script style noscript template svg nav footer select iframe'.split(' ')
);
const BLOCK_TAGS = new Set(
  'title p div br li tr dt dd h1 h2 h3 h4 h5 h6 pre blockquote section article header table'.split(
    ' '
  )
);

function createHtmlParser(appendText: (text: string) => void): Parser {
  let skippedDepth = 0;
  return new Parser({
    onopentag(name, attributes) {
      if (skippedDepth > 0 || SKIPPED_TAGS.has(name) || 'hidden' in attributes) skippedDepth++;
      else if (BLOCK_TAGS.has(name)) appendText('\n');
    },
    ontext(text) {
      if (skippedDepth === 0) appendText(text.replace(/\s+/g, ' '));
    },
    onclosetag(name) {
      if (skippedDepth > 0) skippedDepth--;
      else if (BLOCK_TAGS.has(name)) appendText('\n');
      else if (name === 'td' || name === 'th') appendText(' | ');
    },
  });
}

function detectEncoding(body: Uint8Array, contentType: string): string {
  const pageStart = contentType.includes('html')
    ? latin1toString(body.subarray(0, META_SCAN_BYTES))
    : '';
  const headerCharset = /charset="?([\w-]+)/.exec(contentType)?.[1] ?? '';
  const metaCharset = /<meta[^>]+charset=["']?([\w-]+)/i.exec(pageStart)?.[1] ?? '';
  return (
    getBOMEncoding(body) ??
    normalizeEncoding(headerCharset) ??
    // A `<meta>` that reads as ASCII is not in UTF-16, whatever it says.
    normalizeEncoding(metaCharset)?.replace(/^utf-16.*/, 'utf-8') ??
    'utf-8'
  );
}

export async function extractPageText(
  { headers, body }: HttpResponse,
  signal: AbortSignal
): Promise<string> {
  const contentType = (headers['content-type'] ?? 'text/html').toLowerCase();
  if (!TEXT_TYPE_PATTERN.test(contentType))
    throw new ToolError('page_unreadable', `The content type is "${contentType}", not text`);

  const decoder = new TextDecoder(detectEncoding(body, contentType));
  let text = '';
  const parser = contentType.includes('html')
    ? createHtmlParser(newText => (text += newText))
    : null;
  for (
    let offset = 0;
    offset < body.length && text.length <= MAX_RESULT_LENGTH;
    offset += BLOCK_BYTES
  ) {
    if (offset > 0) await waitForDelay(0, signal);
    const block = decoder.decode(body.subarray(offset, offset + BLOCK_BYTES), { stream: true });
    if (parser) {
      parser.write(block);
      text = text.replace(/\s+/g, whitespace => (whitespace.includes('\n') ? '\n' : ' '));
    } else {
      text += block;
    }
  }
  parser?.end();
  if (text.trim() === '') throw new ToolError('page_unreadable', 'The page has no text');
  return text.trim();
}
