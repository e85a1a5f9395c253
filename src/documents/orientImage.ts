import { yieldToEventLoop } from '../common';
import type { RgbaImage } from '../native';
import type { Transform } from './findImageTransform';

/** A scan has about nine million pixels, which Hermes cannot move without holding up the UI. */
const PIXELS_PER_STEP = 256 * 1024;

/**
 * Applies the quarter turns and mirroring of `transform`, and ignores its scale and skew. In the
 * unit square that it maps, the image's first row is at y = 1. On the displayed page, y points down.
 */
export async function orientImage(image: RgbaImage, [a, b, c, d]: Transform): Promise<RgbaImage> {
  const isTransposed = Math.abs(b) > Math.abs(a);
  const reversesColumns = (isTransposed ? b : a) < 0;
  const reversesRows = (isTransposed ? c : d) > 0;
  if (!isTransposed && !reversesColumns && !reversesRows) return image;

  const columnStride = reversesColumns ? -1 : 1;
  const rowStride = reversesRows ? -image.width : image.width;
  const startIndex =
    (reversesColumns ? image.width - 1 : 0) + (reversesRows ? (image.height - 1) * image.width : 0);
  const [width, height, xStride, yStride] = isTransposed
    ? [image.height, image.width, rowStride, columnStride]
    : [image.width, image.height, columnStride, rowStride];

  const source = new Uint32Array(image.pixels.buffer, image.pixels.byteOffset, width * height);
  const target = new Uint32Array(width * height);
  const rowsPerStep = Math.ceil(PIXELS_PER_STEP / width);
  for (let y = 0; y < height; y++) {
    if (y % rowsPerStep === 0) await yieldToEventLoop();
    const rowStartIndex = startIndex + y * yStride;
    for (let x = 0; x < width; x++) target[y * width + x] = source[rowStartIndex + x * xStride];
  }
  return { pixels: new Uint8Array(target.buffer), width, height };
}
