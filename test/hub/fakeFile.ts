import { createHash } from 'node:crypto';

/** A prime length, so that bytes at a wrong offset change the checksum. */
const PADDING_LENGTH = 1_000_003;

export interface FakeFile {
  path: string;
  sizeBytes: number;
  getSha256(): string;
  /** `endOffset` is exclusive. */
  readChunks(startOffset: number, endOffset: number): Generator<Buffer>;
}

/** `content`, padded to `sizeBytes` on the fly, so that a file of any size needs no memory. */
export function createFakeFile(
  path: string,
  content: Buffer,
  sizeBytes: number = content.length
): FakeFile {
  let padding: Buffer | undefined;
  let sha256: string | undefined;

  function* readChunks(startOffset: number, endOffset: number): Generator<Buffer> {
    padding ??= createHash('shake128', {
      outputLength: Math.min(PADDING_LENGTH, sizeBytes),
    }).digest();
    for (let offset = startOffset; offset < endOffset;) {
      const source =
        offset < content.length
          ? content.subarray(offset)
          : padding.subarray(offset % PADDING_LENGTH);
      const chunk = source.subarray(0, endOffset - offset);
      offset += chunk.length;
      yield chunk;
    }
  }

  function computeSha256(): string {
    const hash = createHash('sha256');
    for (const chunk of readChunks(0, sizeBytes)) hash.update(chunk);
    return hash.digest('hex');
  }

  return { path, sizeBytes, readChunks, getSha256: () => (sha256 ??= computeSha256()) };
}
