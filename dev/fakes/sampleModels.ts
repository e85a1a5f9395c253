import { basename, dirname } from 'node:path';
import { readGgufHeader } from '../../src/models/gguf';
import { buildChatModel } from '../../test/models/chatModel';
import { createNodeFileSystem } from '../node/nodeFileSystem';

const SAMPLE_KEY = 'atoll.sample';

/** A valid GGUF file, marked so that the fake answers for it. */
export function buildSampleChatModel(name: string): Buffer {
  return buildChatModel({
    name,
    metadata: {
      [SAMPLE_KEY]: { type: 'bool', value: true },
      'general.file_type': { type: 'uint32', value: 7 },
    },
  });
}

export async function isSampleGguf(absolutePath: string): Promise<boolean> {
  const header = await readGgufHeader(
    createNodeFileSystem(dirname(absolutePath)),
    basename(absolutePath)
  );
  return header?.numbers.has(SAMPLE_KEY) ?? false;
}
