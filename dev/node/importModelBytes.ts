import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Model } from '../../src/models';
import type { Runtime } from '../../src/runtime';
import { describePickedFile } from './nodeFilePicker';

/** Imports generated files as one model, through the app's own import. */
export async function importModelBytes(
  runtime: Runtime,
  bytesByFileName: Record<string, Uint8Array | string>
): Promise<Model> {
  const directory = mkdtempSync(join(tmpdir(), 'atoll-import-'));
  try {
    const files = Object.entries(bytesByFileName).map(([fileName, bytes]) => {
      writeFileSync(join(directory, fileName), bytes);
      return describePickedFile(join(directory, fileName));
    });
    return await runtime.modelLibrary.importFiles(files);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
