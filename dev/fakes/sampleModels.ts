import { basename, dirname } from 'node:path';
import { readGgufHeader } from '../../src/models/gguf';
import { buildChatModel } from '../../test/models/chatModel';
import { buildRandomBertModel } from '../../test/models/randomBertModel';
import { createNodeFileSystem } from '../node/nodeFileSystem';
import { SAMPLE_MARKER } from './sampleMarker';

const ENGLISH_EMBEDDER_KEY = 'atoll.english_embedder';

/** A valid GGUF file, marked so that the fake answers for it. */
export function buildSampleChatModel(name: string): Buffer {
  return buildChatModel({
    name,
    metadata: {
      [SAMPLE_MARKER]: { type: 'bool', value: true },
      'general.file_type': { type: 'uint32', value: 7 },
    },
  });
}

export function buildSampleEmbeddingModel(name: string): Buffer {
  return buildRandomBertModel(1, {
    'general.name': { type: 'string', value: name },
    [SAMPLE_MARKER]: { type: 'bool', value: true },
  });
}

/** A valid GGUF file, marked so that the real English embedder answers for it. */
export function buildEnglishEmbedderModel(): Buffer {
  return buildRandomBertModel(1, { [ENGLISH_EMBEDDER_KEY]: { type: 'bool', value: true } });
}

async function hasMetadataKey(absolutePath: string, key: string): Promise<boolean> {
  const header = await readGgufHeader(
    createNodeFileSystem(dirname(absolutePath)),
    basename(absolutePath)
  );
  return header?.numbers.has(key) ?? false;
}

export function isSampleGguf(absolutePath: string): Promise<boolean> {
  return hasMetadataKey(absolutePath, SAMPLE_MARKER);
}

export function isEnglishEmbedderGguf(absolutePath: string): Promise<boolean> {
  return hasMetadataKey(absolutePath, ENGLISH_EMBEDDER_KEY);
}
