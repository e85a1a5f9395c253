import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import { existsSync, readdirSync, statSync, type Stats } from 'node:fs';
import { join } from 'node:path';
import type { FileSystem } from '../../src/native';

const CHUNK_BYTES = 2 ** 20;

/** Reuses one buffer, so a chunk is valid only until the next one is read. */
async function* readChunks(absolutePath: string): AsyncGenerator<Uint8Array> {
  const file = await fs.open(absolutePath);
  const buffer = new Uint8Array(CHUNK_BYTES);
  try {
    for (;;) {
      const { bytesRead } = await file.read(buffer, 0, CHUNK_BYTES);
      if (bytesRead === 0) return;
      yield buffer.subarray(0, bytesRead);
    }
  } finally {
    await file.close();
  }
}

export function createNodeFileSystem(rootDirectory: string): FileSystem {
  function resolvePath(path: string): string {
    return join(rootDirectory, path);
  }

  function findStats(path: string): Stats | undefined {
    return statSync(resolvePath(path), { throwIfNoEntry: false });
  }

  return {
    rootDirectory,
    async createDirectory(path) {
      await fs.mkdir(resolvePath(path), { recursive: true });
    },
    async listDirectory(path) {
      const names = existsSync(resolvePath(path)) ? readdirSync(resolvePath(path)) : [];
      return names.flatMap(name => {
        const stats = findStats(join(path, name));
        return stats ? [{ name, isDirectory: stats.isDirectory(), sizeBytes: stats.size }] : [];
      });
    },
    getFileSize: async path => findStats(path)?.size ?? null,
    async readBytes(path, offset, length) {
      const file = await fs.open(resolvePath(path));
      try {
        const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
        return bytesRead === length ? buffer : buffer.slice(0, bytesRead);
      } finally {
        await file.close();
      }
    },
    writeBytes: (path, bytes) => fs.writeFile(resolvePath(path), bytes),
    appendBytes: (path, bytes) => fs.appendFile(resolvePath(path), bytes),
    async appendFile(sourcePath, destinationPath) {
      for await (const chunk of readChunks(resolvePath(sourcePath))) {
        await fs.appendFile(resolvePath(destinationPath), chunk);
      }
    },
    async computeSha256(path) {
      const hash = createHash('sha256');
      for await (const chunk of readChunks(resolvePath(path))) hash.update(chunk);
      return hash.digest('hex');
    },
    readText: path => fs.readFile(resolvePath(path), 'utf8'),
    writeText: (path, text) => fs.writeFile(resolvePath(path), text),
    async moveFile(sourcePath, destinationPath) {
      // iOS refuses to replace a file, so tests must not rely on it.
      if (existsSync(resolvePath(destinationPath))) throw new Error(`EEXIST: ${destinationPath}`);
      await fs.rename(resolvePath(sourcePath), resolvePath(destinationPath));
    },
    copyFile: (sourcePath, destinationPath) =>
      fs.copyFile(
        resolvePath(sourcePath),
        resolvePath(destinationPath),
        fs.constants.COPYFILE_EXCL
      ),
    deletePath: path => fs.rm(resolvePath(path), { recursive: true, force: true }),
    async getStorageInfo() {
      const { bavail, blocks, bsize } = await fs.statfs(rootDirectory);
      return { freeBytes: bavail * bsize, totalBytes: blocks * bsize };
    },
  };
}
