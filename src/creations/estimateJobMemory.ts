import type { Creation } from './creationQueries';

/** The UNet's buffers at 512×512 take about 0.8 GB beside its memory-mapped weights. */
const DIFFUSION_BYTES_PER_PIXEL = 3000;
/** The RGBA result, the platform's bitmap and its encoded form. */
const UPSCALE_BYTES_PER_PIXEL = 16;
/** ONNX Runtime holds a model's file and its own copy of the weights while it loads. */
const LOADED_BYTES_PER_FILE_BYTE = 2;
const WORKING_BYTES = 200e6;

/** A pipeline has one graph open at a time, so only the largest of a model's files counts. */
export function estimateJobMemoryBytes(
  { type, width, height }: Creation,
  largestFileBytes: number
): number {
  const pixelCount = (width ?? 0) * (height ?? 0);
  if (type === 'image') return largestFileBytes + pixelCount * DIFFUSION_BYTES_PER_PIXEL;
  const outputBytes = type === 'upscale' ? pixelCount * UPSCALE_BYTES_PER_PIXEL : 0;
  return largestFileBytes * LOADED_BYTES_PER_FILE_BYTE + WORKING_BYTES + outputBytes;
}
