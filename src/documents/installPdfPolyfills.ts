// What PDF.js needs beyond src/adapters/installPolyfills.ts. Node 20 lacks most of it too.

// Metro cannot bundle 'core-js/actual/iterator': it resolves 'esnext.iterator.zip' as a .zip asset.
import 'core-js/actual/set/intersection';
import 'core-js/modules/es.iterator.constructor';
import 'core-js/modules/es.iterator.every';
import 'core-js/modules/es.iterator.filter';
import 'core-js/modules/es.iterator.find';
import 'core-js/modules/es.iterator.map';
import 'core-js/modules/es.iterator.some';
import 'core-js/modules/es.iterator.to-array';
import { ReadableStream } from 'web-streams-polyfill';
import { defineIfMissing } from '../common/defineIfMissing';

function copyToFixedLength(this: ArrayBuffer, byteLength: number = this.byteLength): ArrayBuffer {
  const bytes = new Uint8Array(byteLength);
  bytes.set(new Uint8Array(this, 0, Math.min(byteLength, this.byteLength)));
  return bytes.buffer;
}

function parseUrl(url: string, base?: string): URL | null {
  try {
    return new URL(url, base);
  } catch {
    return null;
  }
}

defineIfMissing(globalThis, 'ReadableStream', ReadableStream);
defineIfMissing(ArrayBuffer.prototype, 'transferToFixedLength', copyToFixedLength);
defineIfMissing(URL, 'parse', parseUrl);
