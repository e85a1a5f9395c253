import type { RgbaImage } from '../../../native';
import type { OnnxTensor } from '../onnxBinding';

const CHANNEL_COUNT = 4;

/** The rows from `top` up to `bottom`, without a copy. */
export function sliceRows({ pixels, width }: RgbaImage, top: number, bottom: number): RgbaImage {
  return {
    pixels: pixels.subarray(top * width * CHANNEL_COUNT, bottom * width * CHANNEL_COUNT),
    width,
    height: bottom - top,
  };
}

export function createSizesTensor(sizes: number[]): OnnxTensor {
  return { data: BigInt64Array.from(sizes, BigInt), shape: [sizes.length] };
}
