import { createHash } from 'node:crypto';
import type { Embedder } from '../../src/inference';
import { listWords } from '../../src/memory';
import { createEnglishEmbedder } from '../node/englishEmbedder';
import { isEnglishEmbedderGguf, isSampleGguf } from './sampleModels';

const DIMENSION_COUNT = 256;

/** Counts hashed words, so texts are similar when they share words. */
export function createFakeEmbedder(): Embedder {
  async function embedText(text: string): Promise<Float32Array> {
    const vector = new Float32Array(DIMENSION_COUNT);
    for (const word of listWords(text)) vector[createHash('sha1').update(word).digest()[0]]++;
    return vector;
  }
  return { loadModel: async () => ({ embedText, release: async () => undefined }) };
}

/** A stand-in answers for each marked file, and the real engine for every other one. */
export function routeSampleEmbedders(realEmbedder: Embedder): Embedder {
  async function selectEmbedder(absolutePath: string): Promise<Embedder> {
    if (await isEnglishEmbedderGguf(absolutePath)) return createEnglishEmbedder();
    return (await isSampleGguf(absolutePath)) ? createFakeEmbedder() : realEmbedder;
  }
  return {
    loadModel: async options => (await selectEmbedder(options.absolutePath)).loadModel(options),
  };
}
