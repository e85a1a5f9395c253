// The matrices of Winograd's minimal filtering for a kernel of 3, along one axis. See Lavin and
// Gray, "Fast Algorithms for Convolutional Neural Networks", 2015.

export interface WinogradScheme {
  /** The distance between input tiles. Each tile also reads one pixel on either side. */
  stride: number;
  /** [pointCount, stride + 2] */
  inputTransform: number[][];
  /** [pointCount, 3] */
  kernelTransform: number[][];
  /** [outputTileSize, pointCount] */
  outputTransform: number[][];
}

/** F(2×2, 3×3): 4 multiplications an output pixel instead of 9, with the smallest kernels. */
export const SMALL_TILE_SCHEME: WinogradScheme = {
  stride: 2,
  inputTransform: [
    [1, 0, -1, 0],
    [0, 1, 1, 0],
    [0, -1, 1, 0],
    [0, 1, 0, -1],
  ],
  kernelTransform: [
    [1, 0, 0],
    [1 / 2, 1 / 2, 1 / 2],
    [1 / 2, -1 / 2, 1 / 2],
    [0, 0, 1],
  ],
  outputTransform: [
    [1, 1, 1, 0],
    [0, 1, -1, -1],
  ],
};

/** F(4×4, 3×3): 2.25 multiplications an output pixel. */
export const LARGE_TILE_SCHEME: WinogradScheme = {
  stride: 4,
  inputTransform: [
    [4, 0, -5, 0, 1, 0],
    [0, -4, -4, 1, 1, 0],
    [0, 4, -4, -1, 1, 0],
    [0, -2, -1, 2, 1, 0],
    [0, 2, -1, -2, 1, 0],
    [0, 4, 0, -5, 0, 1],
  ],
  kernelTransform: [
    [1 / 4, 0, 0],
    [-1 / 6, -1 / 6, -1 / 6],
    [-1 / 6, 1 / 6, -1 / 6],
    [1 / 24, 1 / 12, 1 / 6],
    [1 / 24, -1 / 12, 1 / 6],
    [0, 0, 1],
  ],
  outputTransform: [
    [1, 1, 1, 1, 1, 0],
    [0, 1, -1, 2, -2, 0],
    [0, 1, 1, 4, 4, 0],
    [0, 1, -1, 8, -8, 1],
  ],
};

function omitZeroPoint<Item>(items: Item[]): Item[] {
  return items.filter((_item, pointIndex) => pointIndex !== 2);
}

/**
 * Doubles the size by repeating pixels, then convolves. An upsampled tile is a, b, b, c, c, d, so it
 * is read as four pixels, and its third point is always zero: 1.56 multiplications an output pixel.
 */
export const UPSAMPLING_SCHEME: WinogradScheme = {
  stride: 2,
  inputTransform: omitZeroPoint(LARGE_TILE_SCHEME.inputTransform).map(row => [
    row[0],
    row[1] + row[2],
    row[3] + row[4],
    row[5],
  ]),
  kernelTransform: omitZeroPoint(LARGE_TILE_SCHEME.kernelTransform),
  outputTransform: LARGE_TILE_SCHEME.outputTransform.map(omitZeroPoint),
};
