import type { RgbaImage } from '../../../native';

const BYTES_PER_PIXEL = 4;

/** Along one axis: the model reads from `start`, and its output is kept from `keepStart` to `keepEnd`. */
export interface TileSpan {
  start: number;
  keepStart: number;
  keepEnd: number;
}

/** Kept ranges cover the axis once, and stay `overlap` away from tile edges inside the image. */
export function listTileSpans(length: number, tileLength: number, overlap: number): TileSpan[] {
  const spans: TileSpan[] = [];
  let keepStart = 0;
  while (keepStart < length) {
    const start = Math.max(0, Math.min(keepStart - overlap, length - tileLength));
    const keepEnd = start + tileLength >= length ? length : start + tileLength - overlap;
    spans.push({ start, keepStart, keepEnd });
    keepStart = keepEnd;
  }
  return spans;
}

export function createEmptyImage(width: number, height: number): RgbaImage {
  return { pixels: new Uint8Array(width * height * BYTES_PER_PIXEL), width, height };
}

/** Copies the pixels that both images cover when `source` has its corner at `left`, `top` of `target`. */
export function drawImage(target: RgbaImage, source: RgbaImage, left: number, top: number): void {
  const startX = Math.max(0, left);
  const rowBytes = (Math.min(target.width, left + source.width) - startX) * BYTES_PER_PIXEL;
  for (let y = Math.max(0, top); y < Math.min(target.height, top + source.height); y++) {
    const offset = ((y - top) * source.width + startX - left) * BYTES_PER_PIXEL;
    target.pixels.set(
      source.pixels.subarray(offset, offset + rowBytes),
      (y * target.width + startX) * BYTES_PER_PIXEL
    );
  }
}

export function cropImage(
  source: RgbaImage,
  left: number,
  top: number,
  width: number,
  height: number
): RgbaImage {
  const cropped = createEmptyImage(width, height);
  drawImage(cropped, source, -left, -top);
  return cropped;
}
