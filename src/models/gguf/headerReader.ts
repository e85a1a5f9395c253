import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { FileSystem } from '../../native';
import { ModelError } from '../modelErrors';

const CHUNK_BYTES = 256 * 1024;
/** The largest published vocabularies make headers of about 15 MB. */
const MAX_HEADER_BYTES = 64 * 1024 * 1024;
const UINT64_BYTES = 8;

/** Reads little-endian values from the start of a file, one chunk in memory at a time. */
export class HeaderReader {
  position = 0;
  private chunk: DataView = new DataView(new ArrayBuffer(0));
  private chunkOffset = 0;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly path: string,
    private readonly sizeBytes: number
  ) {}

  async readView(length: number): Promise<DataView> {
    if (!this.isBuffered(length)) await this.loadChunk(length);
    const byteOffset = this.chunk.byteOffset + this.position - this.chunkOffset;
    this.position += length;
    return new DataView(this.chunk.buffer, byteOffset, length);
  }

  async readUint32(): Promise<number> {
    return (await this.readView(4)).getUint32(0, true);
  }

  async readUint64(): Promise<number> {
    return getUint64(await this.readView(UINT64_BYTES), 0);
  }

  async readString(): Promise<string> {
    const { buffer, byteOffset, byteLength } = await this.readView(await this.readUint64());
    return utf8toStringLoose(new Uint8Array(buffer, byteOffset, byteLength));
  }

  skipBytes(length: number): void {
    this.assertAvailable(length);
    this.position += length;
  }

  /**
   * Returns the file offset of each string. A vocabulary has hundreds of thousands of them, so
   * this awaits once per chunk instead of once per string, and decodes none.
   */
  async skipStrings(count: number): Promise<number[]> {
    this.assertAvailable(count * UINT64_BYTES);
    const offsets: number[] = [];
    while (offsets.length < count) {
      if (!this.isBuffered(UINT64_BYTES)) await this.loadChunk(UINT64_BYTES);
      offsets.push(this.position);
      this.skipBytes(UINT64_BYTES + getUint64(this.chunk, this.position - this.chunkOffset));
    }
    return offsets;
  }

  private isBuffered(length: number): boolean {
    const start = this.position - this.chunkOffset;
    return start >= 0 && start + length <= this.chunk.byteLength;
  }

  private async loadChunk(minimumLength: number): Promise<void> {
    this.assertAvailable(minimumLength);
    const bytes = await this.fileSystem.readBytes(
      this.path,
      this.position,
      Math.max(minimumLength, CHUNK_BYTES)
    );
    this.chunk = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    this.chunkOffset = this.position;
  }

  private assertAvailable(length: number): void {
    const end = this.position + length;
    if (end > MAX_HEADER_BYTES) {
      throw new ModelError(
        'file_corrupt',
        `Header reaches offset ${end}, expected at most ${MAX_HEADER_BYTES}`
      );
    }
    if (end > this.sizeBytes) {
      throw new ModelError(
        'file_truncated',
        `Header reaches offset ${end}, but sizeBytes is ${this.sizeBytes}`
      );
    }
  }
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}
