import type { Embedder } from '../embedder';
import type { LlamaBinding, LlamaContext } from './llamaBinding';
import { enableParallelApi, openLlamaContext } from './openLlamaContext';

/** Room for the tokens that the engine puts around the text. */
const RESERVED_TOKEN_COUNT = 8;
const TRUNCATION_RATIO = 0.8;

async function truncateText(
  context: LlamaContext,
  text: string,
  maxTokenCount: number
): Promise<string> {
  let characters = Array.from(text);
  while ((await context.tokenize(characters.join(''))).tokens.length > maxTokenCount) {
    characters = characters.slice(0, Math.floor(characters.length * TRUNCATION_RATIO));
  }
  return characters.join('');
}

export function createLlamaEmbedder(binding: LlamaBinding): Embedder {
  return {
    async loadModel({ absolutePath, contextLength }) {
      // A model without causal attention must evaluate the whole text in one batch.
      const context = await openLlamaContext(binding, {
        model: absolutePath,
        n_ctx: contextLength,
        n_batch: contextLength,
        n_ubatch: contextLength,
        n_parallel: 1,
        embedding: true,
        ctx_shift: false,
        use_mlock: false,
      });
      // `context.embedding()` returns wrong vectors after its first call. The parallel API does not.
      await enableParallelApi(context, contextLength);
      return {
        async embedText(text) {
          const truncatedText = await truncateText(
            context,
            text,
            contextLength - RESERVED_TOKEN_COUNT
          );
          const { promise } = await context.parallel.embedding(truncatedText);
          return Float32Array.from((await promise).embedding);
        },
        release: () => context.release(),
      };
    },
  };
}
