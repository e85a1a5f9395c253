// An image's vector is the histogram of its colors. A text's vector holds the colors of its words.

import { readFile } from 'node:fs/promises';
import { setTimeout as waitMs } from 'node:timers/promises';
import sharp from 'sharp';
import { AppError } from '../../src/common';
import type { ImageEmbedder } from '../../src/inference';
import { getAbsolutePath, type FileSystem } from '../../src/native';
import { buildClipFiles } from '../../test/models/clipModel';
import { isSampleMediaModel } from './sampleMediaModels';
import { SAMPLE_MARKER } from './sampleMarker';

const SAMPLE_SIZE = 24;
const COLORS = {
  azure: [140, 200, 245],
  blue: [30, 150, 195],
  navy: [15, 30, 70],
  sand: [240, 215, 160],
  lime: [150, 205, 140],
  green: [50, 120, 70],
  orange: [235, 125, 85],
  purple: [100, 55, 120],
  white: [250, 250, 250],
  silver: [195, 208, 222],
  gray: [125, 140, 160],
  yellow: [255, 215, 100],
  pink: [248, 205, 222],
  magenta: [230, 95, 155],
  red: [215, 55, 45],
  brown: [120, 80, 50],
};
const COLOR_NAMES = Object.keys(COLORS);
const COLOR_NAMES_BY_WORD = new Map([
  ['beach', ['azure', 'blue', 'sand']],
  ['sea', ['azure', 'blue']],
  ['forest', ['lime', 'green']],
  ['trees', ['lime', 'green']],
  ['sunset', ['orange', 'purple']],
  ['snow', ['white', 'silver', 'gray']],
  ['mountains', ['white', 'silver', 'gray']],
  ['city', ['navy', 'yellow']],
  ['night', ['navy']],
  ['flowers', ['pink', 'magenta', 'lime']],
]);
/** The dimensions after the colors stand for text that names none. */
const DIMENSION_COUNT = 24;

/** Returns the unit vector whose squares are the shares of each dimension in `indices`. */
function createHistogram(indices: number[]): Float32Array {
  const counts = new Float32Array(DIMENSION_COUNT);
  for (const index of indices) counts[index]++;
  return counts.map(count => Math.sqrt(count / indices.length));
}

function findNearestColorIndex(pixel: Uint8Array): number {
  const distances = Object.values(COLORS).map(color =>
    color.reduce((sum, value, channel) => sum + (value - pixel[channel]) ** 2, 0)
  );
  return distances.indexOf(Math.min(...distances));
}

async function embedPixels(absolutePath: string): Promise<Float32Array> {
  // sharp caches a file by its path, and each thumbnail reuses one.
  const pixels = await sharp(await readFile(absolutePath))
    .resize(SAMPLE_SIZE, SAMPLE_SIZE, { kernel: 'nearest' })
    .removeAlpha()
    .raw()
    .toBuffer()
    .catch(cause => {
      throw new AppError('image_unreadable', `Cannot decode ${absolutePath}`, { cause });
    });
  return createHistogram(
    Array.from({ length: SAMPLE_SIZE ** 2 }, (_value, index) =>
      findNearestColorIndex(pixels.subarray(3 * index))
    )
  );
}

function embedWords(text: string): Float32Array {
  const words = text.toLowerCase().split(/\W+/);
  const names = words.flatMap(
    word => COLOR_NAMES_BY_WORD.get(word) ?? COLOR_NAMES.filter(name => name === word)
  );
  if (names.length > 0) return createHistogram(names.map(name => COLOR_NAMES.indexOf(name)));
  return createHistogram(words.includes('photo') ? [...COLOR_NAMES.keys()] : [COLOR_NAMES.length]);
}

/** A valid CLIP model, marked so that the fake answers for it. */
export function buildSampleClipFiles(): Record<string, Buffer | string> {
  const files = buildClipFiles();
  return { ...files, 'merges.txt': files['merges.txt'] + SAMPLE_MARKER };
}

/** Answers for sample models, and sends all others to `real`. */
export function routeSampleImageEmbedders(
  fileSystem: FileSystem,
  real: ImageEmbedder,
  options: { sampleDelayMs?: number; onSampleResponse?(): void }
): ImageEmbedder {
  return {
    async loadModel(model) {
      if (!(await isSampleMediaModel(fileSystem, model))) return real.loadModel(model);
      options.onSampleResponse?.();
      return {
        async embedImage(path) {
          await waitMs(options.sampleDelayMs ?? 0);
          return embedPixels(getAbsolutePath(fileSystem, path));
        },
        embedText: async text => embedWords(text),
        release: async () => undefined,
      };
    },
  };
}
