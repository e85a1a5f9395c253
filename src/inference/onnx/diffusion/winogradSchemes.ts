// The matrices of Winograd's minimal filtering for a kernel of 3, along one axis. See Lavin and
// Gray, "Fast Algorithms for Convolutional Neural Networks", 2015.

export interface WinogradScheme {
  /** The distance between input tiles. Each tile also reads one pixel on either side. */
  stride: number;
  /** With fewer tiles, transforming the kernels costs more than the scheme saves. */
  minTileCount: number;
  /** [pointCount, stride + 2] */
  inputTransform: number[][];
  /** [pointCount, 3] */
  kernelTransform: number[][];
  /** [outputTileSize, pointCount] */
  outputTransform: number[][];
}

/** Returns the coefficients of the monic polynomial with these roots, lowest power first. */
function expandPolynomial(roots: number[]): number[] {
  return roots.reduce(
    (coefficients, root) =>
      [...coefficients, 0].map((value, power) => (coefficients[power - 1] ?? 0) - root * value),
    [1]
  );
}

/** The Toom-Cook construction. It interpolates at 0, at ± each magnitude and, last, at infinity. */
function createScheme(magnitudes: number[], minTileCount: number): WinogradScheme {
  const points = [0, ...magnitudes.flatMap(magnitude => [magnitude, -magnitude])];
  const stride = points.length - 1;
  const otherPoints = points.map(point => points.filter(other => other !== point));
  const kernelRows = points.map((point, pointIndex) => {
    const divisor = otherPoints[pointIndex].reduce(
      (product, other) => product * (point - other),
      1
    );
    return [1 / divisor, point / divisor, point ** 2 / divisor];
  });
  return {
    stride,
    minTileCount,
    inputTransform: [
      ...otherPoints.map(roots => [...expandPolynomial(roots), 0]),
      expandPolynomial(points),
    ],
    kernelTransform: [...kernelRows, [0, 0, 1]],
    outputTransform: Array.from({ length: stride }, (_value, power) => [
      ...points.map(point => point ** power),
      power === stride - 1 ? 1 : 0,
    ]),
  };
}

/** The point -1, when the first magnitude is 1. */
const MINUS_ONE_POINT_INDEX = 2;

function omitMinusOnePoint<Item>(items: Item[]): Item[] {
  return items.filter((_item, pointIndex) => pointIndex !== MINUS_ONE_POINT_INDEX);
}

/**
 * Returns the scheme that first doubles the size by repeating pixels. An upsampled tile is
 * a, b, b, c, c, d, so it is read as a, b, c, d, and its value at the point -1 is always zero.
 */
function createUpsamplingScheme(scheme: WinogradScheme): WinogradScheme {
  const stride = scheme.stride / 2;
  return {
    stride,
    minTileCount: scheme.minTileCount,
    inputTransform: omitMinusOnePoint(scheme.inputTransform).map(row =>
      Array.from(
        { length: stride + 2 },
        (_value, index) => (row[2 * index - 1] ?? 0) + (row[2 * index] ?? 0)
      )
    ),
    kernelTransform: omitMinusOnePoint(scheme.kernelTransform),
    outputTransform: scheme.outputTransform.map(omitMinusOnePoint),
  };
}

/**
 * Tiles of 8, 4 and 2 pixels take 1.56, 2.25 and 4 multiplications an output pixel instead of 9.
 * The magnitudes minimize rounding. At 8 pixels, the relative error is 4e-5, which is below that of
 * float16 weights.
 */
export const CONVOLUTION_SCHEMES = [
  createScheme([1, 3 / 8, 3 / 2, 5 / 2], 128),
  createScheme([1, 1 / 2], 48),
  createScheme([1], 48),
];

export const UPSAMPLING_SCHEMES = CONVOLUTION_SCHEMES.slice(0, 2).map(createUpsamplingScheme);
