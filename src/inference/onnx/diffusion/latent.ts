import type { ImageSize, RgbaImage } from '../../../native';
import { DataType, type GraphBuilder } from '../graphBuilder';
import { addMapFromPlanes, type FeatureMap } from './featureMap';

const LATENT_CHANNEL_COUNT = 4;
const PIXELS_PER_LATENT = 8;

/** A linear estimate of the decoder: the red, green and blue that each latent channel adds. */
const LATENT_COLORS = [
  [0.35, 0.23, 0.32],
  [0.33, 0.5, 0.24],
  [-0.28, 0.18, 0.27],
  [-0.21, -0.26, -0.72],
];

export function getLatentSize({ width, height }: ImageSize): ImageSize {
  return { width: width / PIXELS_PER_LATENT, height: height / PIXELS_PER_LATENT };
}

export function getLatentShape({ width, height }: ImageSize): number[] {
  return [1, LATENT_CHANNEL_COUNT, height, width];
}

export function getLatentLength({ width, height }: ImageSize): number {
  return LATENT_CHANNEL_COUNT * height * width;
}

export function addLatentInput(graph: GraphBuilder, latentSize: ImageSize): FeatureMap {
  const planes = graph.addInput('latent', DataType.FLOAT, getLatentShape(latentSize));
  return addMapFromPlanes(graph, planes, LATENT_CHANNEL_COUNT, latentSize);
}

/** Returns one pixel for each latent position, which is few enough for a JavaScript loop. */
export function createLatentPreview(latent: Float32Array, { width, height }: ImageSize): RgbaImage {
  const pixelCount = width * height;
  const pixels = new Uint8ClampedArray(pixelCount * 4).fill(255);
  for (let pixelIndex = 0; pixelIndex < pixelCount; pixelIndex++) {
    for (let colorIndex = 0; colorIndex < 3; colorIndex++) {
      let value = 0;
      for (let channel = 0; channel < LATENT_CHANNEL_COUNT; channel++) {
        value += latent[channel * pixelCount + pixelIndex] * LATENT_COLORS[channel][colorIndex];
      }
      pixels[pixelIndex * 4 + colorIndex] = (value + 1) * 127.5;
    }
  }
  return { pixels: new Uint8Array(pixels.buffer), width, height };
}
