// A 3×3 convolution by Winograd's method, which gives the same result with fewer multiplications.
// ONNX Runtime has no such kernel, so it is composed from Gather and MatMul.

import type { CheckpointGraph } from '../checkpointGraph';
import { INFERRED_SIZE, type GraphBuilder } from '../graphBuilder';
import { addRowSlices, listBandRows, type FeatureMap, type RowRange } from './featureMap';
import type { WinogradScheme } from './winogradSchemes';

const FUSED_MATMUL = 'com.microsoft:FusedMatMul';

function addMatrix(graph: GraphBuilder, rows: number[][]): string {
  return graph.addFloats(rows.flat(), [1, rows.length, rows[0].length]);
}

/** Returns the transformed kernels, as [x and y, outputCount, inputCount]. */
function addKernels(
  graph: CheckpointGraph,
  prefix: string,
  input: FeatureMap,
  { kernelTransform }: WinogradScheme
): string {
  const [outputCount, inputCount] = graph.getWeightShape(`${prefix}.weight`);
  const weight = graph.addWeight(`${prefix}.weight`, input.bands[0], [outputCount * inputCount, 9]);
  // This Kronecker square transforms the rows and the columns of a flattened kernel at once.
  const transform = kernelTransform.flatMap(horizontal =>
    kernelTransform.map(vertical => vertical.flatMap(left => horizontal.map(right => left * right)))
  );
  const kernels = graph.addNode(FUSED_MATMUL, [addMatrix(graph, transform), weight], { transB: 1 });
  return graph.addReshape(kernels, [INFERRED_SIZE, outputCount, inputCount]);
}

/** Returns the coordinate of each pixel of each tile along one axis, as [pixel, tile]. */
function listTileCoordinates(start: number, end: number, stride: number): number[] {
  return Array.from({ length: stride + 2 }, (_pixel, pixelIndex) =>
    Array.from(
      { length: (end - start) / stride },
      (_tile, tileIndex) => start + tileIndex * stride + pixelIndex - 1
    )
  ).flat();
}

/** Returns the overlapping tiles that cover `rows`, as [x, y, tileRow, tileColumn, channel]. */
function addTiles(graph: GraphBuilder, input: FeatureMap, rows: RowRange, stride: number): string {
  const { width, height, channelCount } = input;
  const startRow = Math.max(0, rows.startRow - 1);
  const endRow = Math.min(height, rows.endRow + 1);
  const zeroPixel = graph.addNode('ConstantOfShape', [graph.addIntegers([1, channelCount])]);
  const slices = addRowSlices(graph, input, { startRow, endRow });
  const pixels = graph.addNode('Concat', [...slices, zeroPixel], { axis: 0 });

  // Each pixel outside the image reads the zero pixel, which saves a padded copy.
  const zeroIndex = (endRow - startRow) * width;
  const rowOffsets = listTileCoordinates(rows.startRow, rows.endRow, stride).map(y =>
    y < 0 || y >= height ? zeroIndex : (y - startRow) * width
  );
  const columnOffsets = listTileCoordinates(0, width, stride).map(x =>
    x < 0 || x >= width ? zeroIndex : x
  );
  const indices = graph.addNode('Add', [
    graph.addIntegers(columnOffsets, [stride + 2, 1, width / stride]),
    graph.addIntegers(rowOffsets, [rowOffsets.length, 1]),
  ]);
  return graph.addNode('Gather', [
    pixels,
    graph.addNode('Min', [indices, graph.addIntegers([zeroIndex])]),
  ]);
}

/** Convolves `rows` of `input`, and returns [pixelCount, outputCount] without the bias. */
function addBand(
  graph: GraphBuilder,
  input: FeatureMap,
  rows: RowRange,
  scheme: WinogradScheme,
  kernels: string
): string {
  const { stride } = scheme;
  const pointCount = scheme.inputTransform.length;
  const inputTransform = addMatrix(graph, scheme.inputTransform);
  const outputTransform = addMatrix(graph, scheme.outputTransform);

  let points = graph.addReshape(addTiles(graph, input, rows, stride), [stride + 2, INFERRED_SIZE]);
  points = graph.addNode('MatMul', [inputTransform, points]);
  points = graph.addReshape(points, [pointCount, stride + 2, INFERRED_SIZE]);
  points = graph.addNode('MatMul', [inputTransform, points]);
  points = graph.addReshape(points, [pointCount ** 2, INFERRED_SIZE, input.channelCount]);

  const products = graph.addNode(FUSED_MATMUL, [points, kernels], { transB: 1 });

  // transBatchB multiplies along the first axis and writes it after the second. That moves x behind
  // tileColumn, then y behind tileRow, so the pixels end in row order with no Transpose.
  const tileRowCount = (rows.endRow - rows.startRow) / stride;
  const tileCount = (tileRowCount * input.width) / stride;
  let pixels = graph.addReshape(products, [pointCount, pointCount * tileCount, INFERRED_SIZE]);
  pixels = graph.addNode(FUSED_MATMUL, [outputTransform, pixels], { transBatchB: 1 });
  pixels = graph.addReshape(pixels, [pointCount, tileRowCount, INFERRED_SIZE]);
  pixels = graph.addNode(FUSED_MATMUL, [outputTransform, pixels], { transBatchB: 1 });
  return graph.addReshape(pixels, [tileCount * scheme.outputTransform.length ** 2, INFERRED_SIZE]);
}

/** The height and the width of `input` must be multiples of the scheme's stride. */
export function addWinogradConvolution(
  graph: CheckpointGraph,
  prefix: string,
  input: FeatureMap,
  scheme: WinogradScheme
): FeatureMap {
  const [channelCount] = graph.getWeightShape(`${prefix}.weight`);
  const scale = scheme.outputTransform.length / scheme.stride;
  const size = { width: input.width * scale, height: input.height * scale };
  const kernels = addKernels(graph, prefix, input, scheme);
  const bias = graph.addVector(`${prefix}.bias`);

  const bands = listBandRows(size).map(({ startRow, endRow }) => {
    const inputRows = { startRow: startRow / scale, endRow: endRow / scale };
    return graph.addNode('Add', [addBand(graph, input, inputRows, scheme, kernels), bias]);
  });
  return { bands, channelCount, ...size };
}
