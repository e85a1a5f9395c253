// A 3×3 convolution by Winograd's F(4×4, 3×3): 36 multiplications for each 4×4 output tile, where
// the direct method needs 144. See Lavin and Gray, "Fast Algorithms for Convolutional Neural
// Networks", 2015. ONNX Runtime has no such kernel, so it is composed from Gather and MatMul.

import type { CheckpointGraph } from '../checkpointGraph';
import { INFERRED_SIZE } from '../graphBuilder';
import type { FeatureMap } from './featureMap';

const OUTPUT_TILE_SIZE = 4;
const INPUT_TILE_SIZE = 6;
const POINT_COUNT = INPUT_TILE_SIZE ** 2;
/** The image is processed in bands of rows, so that intermediate tensors stay in the CPU's cache. */
const TILES_PER_BAND = 256;

const INPUT_TRANSFORM = [
  [4, 0, -5, 0, 1, 0],
  [0, -4, -4, 1, 1, 0],
  [0, 4, -4, -1, 1, 0],
  [0, -2, -1, 2, 1, 0],
  [0, 2, -1, -2, 1, 0],
  [0, 4, 0, -5, 0, 1],
];
const KERNEL_TRANSFORM = [
  [1 / 4, 0, 0],
  [-1 / 6, -1 / 6, -1 / 6],
  [-1 / 6, 1 / 6, -1 / 6],
  [1 / 24, 1 / 12, 1 / 6],
  [1 / 24, -1 / 12, 1 / 6],
  [0, 0, 1],
];
const OUTPUT_TRANSFORM = [
  [1, 1, 1, 1, 1, 0],
  [0, 1, -1, 2, -2, 0],
  [0, 1, 1, 4, 4, 0],
  [0, 1, -1, 8, -8, 1],
];

/** The tensors that all bands of one convolution share. */
interface BandOperands {
  /** [height, width, inputCount] */
  pixels: string;
  /** [POINT_COUNT, outputCount, inputCount] */
  kernels: string;
  bias: string;
  inputTransform: string;
  outputTransform: string;
  outputCount: number;
}

/** The Kronecker square of `matrix` applies it to the rows and the columns of a flattened tile. */
function addTileTransform(graph: CheckpointGraph, matrix: number[][]): string {
  const rows = matrix.flatMap(outer =>
    matrix.map(inner => outer.flatMap(left => inner.map(right => left * right)))
  );
  return graph.addFloats(rows.flat(), [rows.length, rows[0].length]);
}

function listMultiples(count: number, stride: number): number[] {
  return Array.from({ length: count }, (_value, index) => index * stride);
}

/** Returns the index of each pixel of each input tile in a padded band, as [6, 6, rows, columns]. */
function addTileIndices(graph: CheckpointGraph, rowCount: number, width: number): string {
  const paddedWidth = width + 2;
  return [
    graph.addIntegers(listMultiples(INPUT_TILE_SIZE, paddedWidth), [INPUT_TILE_SIZE, 1, 1, 1]),
    graph.addIntegers(listMultiples(INPUT_TILE_SIZE, 1), [INPUT_TILE_SIZE, 1, 1]),
    graph.addIntegers(listMultiples(rowCount / OUTPUT_TILE_SIZE, OUTPUT_TILE_SIZE * paddedWidth), [
      rowCount / OUTPUT_TILE_SIZE,
      1,
    ]),
    graph.addIntegers(listMultiples(width / OUTPUT_TILE_SIZE, OUTPUT_TILE_SIZE)),
  ].reduce((sum, offsets) => graph.addNode('Add', [sum, offsets]));
}

function addBand(
  graph: CheckpointGraph,
  input: FeatureMap,
  operands: BandOperands,
  startRow: number,
  endRow: number,
  tileIndices: string
): string {
  const { height, width, channelCount } = input;
  const { pixels, kernels, bias, inputTransform, outputTransform, outputCount } = operands;

  // Negative padding crops, so this selects the band with a border of one pixel.
  const pads = graph.addIntegers([1 - startRow, 1, 0, endRow + 1 - height, 1, 0]);
  const band = graph.addReshape(graph.addNode('Pad', [pixels, pads]), [
    INFERRED_SIZE,
    channelCount,
  ]);
  const tiles = graph.addReshape(graph.addNode('Gather', [band, tileIndices]), [
    POINT_COUNT,
    INFERRED_SIZE,
  ]);

  const points = graph.addReshape(graph.addNode('MatMul', [inputTransform, tiles]), [
    POINT_COUNT,
    INFERRED_SIZE,
    channelCount,
  ]);
  const products = graph.addNode('com.microsoft:FusedMatMul', [points, kernels], { transB: 1 });
  const outputTiles = graph.addNode('MatMul', [
    outputTransform,
    graph.addReshape(products, [POINT_COUNT, INFERRED_SIZE]),
  ]);

  const tileShape = [
    OUTPUT_TILE_SIZE,
    OUTPUT_TILE_SIZE,
    INFERRED_SIZE,
    width / OUTPUT_TILE_SIZE,
    outputCount,
  ];
  const rows = graph.addNode('Transpose', [graph.addReshape(outputTiles, tileShape)], {
    perm: [2, 0, 3, 1, 4],
  });
  return graph.addNode('Add', [graph.addReshape(rows, [INFERRED_SIZE, outputCount]), bias]);
}

/** The height and the width of `input` must be multiples of 4. */
export function addWinogradConvolution(
  graph: CheckpointGraph,
  prefix: string,
  input: FeatureMap
): FeatureMap {
  const { name, height, width, channelCount } = input;
  const [outputCount] = graph.getWeightShape(`${prefix}.weight`);
  const weight = graph.addWeight(`${prefix}.weight`, name, [outputCount * channelCount, 9]);
  const kernels = graph.addNode('Gemm', [addTileTransform(graph, KERNEL_TRANSFORM), weight], {
    transB: 1,
  });
  const operands = {
    pixels: graph.addReshape(name, [height, width, channelCount]),
    kernels: graph.addReshape(kernels, [POINT_COUNT, outputCount, channelCount]),
    bias: graph.addWeight(`${prefix}.bias`, name),
    inputTransform: addTileTransform(graph, INPUT_TRANSFORM),
    outputTransform: addTileTransform(graph, OUTPUT_TRANSFORM),
    outputCount,
  };

  const bandHeight = OUTPUT_TILE_SIZE * Math.ceil((TILES_PER_BAND * OUTPUT_TILE_SIZE) / width);
  const fullBandIndices = addTileIndices(graph, bandHeight, width);
  const bands = listMultiples(Math.ceil(height / bandHeight), bandHeight).map(startRow => {
    const rowCount = Math.min(bandHeight, height - startRow);
    const tileIndices = graph.addSlice(fullBandIndices, 2, 0, rowCount / OUTPUT_TILE_SIZE);
    return addBand(graph, input, operands, startRow, startRow + rowCount, tileIndices);
  });
  return { ...input, name: graph.addNode('Concat', bands, { axis: 0 }), channelCount: outputCount };
}
