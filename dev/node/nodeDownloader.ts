import { open } from 'node:fs/promises';
import { join } from 'node:path';
import type { Downloader } from '../../src/native';
import { getResponseHead, readChunks } from './fetchResponses';

const PROGRESS_INTERVAL_MS = 250;

export function createNodeDownloader(rootDirectory: string): Downloader {
  return {
    async downloadToFile({ url, headers, destinationPath, signal, onProgress }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) {
        await response.body?.cancel();
        return getResponseHead(response);
      }
      const file = await open(join(rootDirectory, destinationPath), 'w');
      let receivedBytes = 0;
      let reportedAt = 0;
      try {
        for await (const chunk of readChunks(response)) {
          await file.writeFile(chunk);
          receivedBytes += chunk.length;
          if (Date.now() - reportedAt < PROGRESS_INTERVAL_MS) continue;
          reportedAt = Date.now();
          onProgress(receivedBytes);
        }
      } finally {
        await file.close();
      }
      return getResponseHead(response);
    },
  };
}
