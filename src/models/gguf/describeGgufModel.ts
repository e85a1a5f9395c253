import { ModelError } from '../modelErrors';
import { CHAT_ARCHITECTURES, EMBEDDING_ARCHITECTURES } from './architectures';
import { QUANTIZATION_NAMES } from './ggmlTypes';
import type { GgufMetadata } from './ggufMetadata';

const MAX_BLOCK_COUNT = 512;
/** A key and a value of two bytes each. */
const KV_BYTES_PER_DIMENSION = 4;

export interface GgufModelDescription {
  kind: 'llm' | 'embedding';
  name: string | null;
  quant: string | null;
  contextLength: number;
  kvCacheBytesPerToken: number;
}

/** Throws a ModelError unless the engine can run the model by itself. */
export function describeGgufModel({
  numbers,
  strings,
  stringArrayOffsets,
}: GgufMetadata): GgufModelDescription {
  if ((numbers.get('split.count') ?? 1) > 1) {
    throw new ModelError('split_model', `split.count is ${numbers.get('split.count')}, expected 1`);
  }
  const architecture = strings.get('general.architecture') ?? '';
  const isEmbeddingArchitecture = EMBEDDING_ARCHITECTURES.has(architecture);
  const isAdapter = strings.get('general.type') === 'adapter';
  if (isAdapter || !(isEmbeddingArchitecture || CHAT_ARCHITECTURES.has(architecture))) {
    throw new ModelError('unsupported_architecture', `general.architecture is "${architecture}"`);
  }

  function getParameter(name: string): number {
    return numbers.get(`${architecture}.${name}`) ?? 0;
  }
  const blockCount = getParameter('block_count');
  const contextLength = getParameter('context_length');
  const embeddingLength = getParameter('embedding_length');
  const tokenCount = stringArrayOffsets.get('tokenizer.ggml.tokens')?.length ?? 0;
  if (
    Math.min(blockCount, contextLength, embeddingLength, tokenCount) <= 0 ||
    blockCount > MAX_BLOCK_COUNT
  ) {
    throw new ModelError(
      'file_corrupt',
      `Invalid parameters: ${JSON.stringify({ blockCount, contextLength, embeddingLength, tokenCount })}`
    );
  }

  const headCount = getParameter('attention.head_count') || 1;
  const kvHeadCount = getParameter('attention.head_count_kv') || headCount;
  const headLength = getParameter('attention.key_length') || embeddingLength / headCount;
  return {
    kind: isEmbeddingArchitecture || getParameter('pooling_type') > 0 ? 'embedding' : 'llm',
    name: strings.get('general.name')?.trim() || null,
    quant: QUANTIZATION_NAMES[numbers.get('general.file_type') ?? -1] ?? null,
    contextLength,
    kvCacheBytesPerToken: blockCount * kvHeadCount * headLength * KV_BYTES_PER_DIMENSION,
  };
}
