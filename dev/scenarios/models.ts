import { eq } from 'drizzle-orm';
import { models } from '../../src/database/schema/models';
import type { Runtime } from '../../src/runtime';
import { buildChatModel } from '../../test/models/chatModel';
import { importModelBytes } from '../node/importModelBytes';
import { importSampleChatModel } from './common';
import type { Scenario } from './scenario';

/** Imports a sample model that the library lists with a realistic size. */
export async function importSizedModel(
  runtime: Runtime,
  name: string,
  sizeBytes: number
): Promise<void> {
  const model = await importSampleChatModel(runtime, name);
  await runtime.database.update(models).set({ sizeBytes }).where(eq(models.id, model.id));
}

export const library: Scenario = {
  async seedData(runtime) {
    await importSizedModel(runtime, 'Sample 1.7B', 1.83e9);
    await importSizedModel(runtime, 'Sample 14B', 9e9);
    await importModelBytes(runtime, { 'notes.gguf': 'Shopping list' });
    await importModelBytes(runtime, {
      'half-downloaded.gguf': buildChatModel().subarray(0, 100_000),
    });
    await importModelBytes(runtime, {
      'experimental.gguf': buildChatModel({
        metadata: { 'general.architecture': { type: 'string', value: 'unknown' } },
      }),
    });
  },
};

export const stalledImport: Scenario = {
  seedData: runtime => importSizedModel(runtime, 'Sample 1.7B', 1.83e9),
  overrideServices: () => ({
    copyPickedFile: (file, _destinationPath, onProgress) =>
      new Promise(() => onProgress?.((file.sizeBytes ?? 0) * 0.6)),
  }),
};
