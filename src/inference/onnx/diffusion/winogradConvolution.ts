// A 3×3 convolution by Winograd's method, which gives the same result with fewer multiplications.
// ONNX Runtime has no such kernel, so it is composed from Gather and MatMul.

import type { CheckpointGraph } from '../checkpointGraph';
import { INFERRED_SIZE } from '../graphBuilder';
import type { FeatureMap } from './featureMap';
import type { WinogradScheme } from './winogradSchemes';

/** The image is processed in bands of rows, so that intermediate tensors stay in the CPU's cache. */
const TILES_PER_BAND = 512;

/** What all bands of one convolution share. */
interface Convolution {
  input: FeatureMap;
  scheme: WinogradScheme;
  outputCount: number;
  /** [height, width, inputCount] */
  pixels: string;
  /** [pointCount², outputCount, inputCount] */
  kernels: string;
  bias: string;
  inputTransform: string;
  outputTransform: string;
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

/** Returns the index in a padded band of each pixel of each tile, as [y, x, tileRow, tileColumn]. */
function addTileIndices(
  graph: CheckpointGraph,
  stride: number,
  rowCount: number,
  width: number
): string {
  const tileSize = stride + 2;
  const paddedWidth = width + 2;
  return [
    graph.addIntegers(listMultiples(tileSize, paddedWidth), [tileSize, 1, 1, 1]),
    graph.addIntegers(listMultiples(tileSize, 1), [tileSize, 1, 1]),
    graph.addIntegers(listMultiples(rowCount / stride, stride * paddedWidth), [
      rowCount / stride,
      1,
    ]),
    graph.addIntegers(listMultiples(width / stride, stride)),
  ].reduce((sum, offsets) => graph.addNode('Add', [sum, offsets]));
}

function addBand(
  graph: CheckpointGraph,
  convolution: Convolution,
  startRow: number,
  endRow: number,
  tileIndices: string
): string {
  const { input, scheme, outputCount, pixels, kernels, bias, inputTransform, outputTransform } =
    convolution;
  const pointCount = scheme.inputTransform.length ** 2;
  const outputTileSize = scheme.outputTransform.length;

  // Negative padding crops, so this selects the band with a border of one pixel.
  const pads = graph.addIntegers([1 - startRow, 1, 0, endRow + 1 - input.height, 1, 0]);
  const band = graph.addReshape(graph.addNode('Pad', [pixels, pads]), [
    INFERRED_SIZE,
    input.channelCount,
  ]);
  const tiles = graph.addReshape(graph.addNode('Gather', [band, tileIndices]), [
    (scheme.stride + 2) ** 2,
    INFERRED_SIZE,
  ]);

  const points = graph.addReshape(graph.addNode('MatMul', [inputTransform, tiles]), [
    pointCount,
    INFERRED_SIZE,
    input.channelCount,
  ]);
  const products = graph.addNode('com.microsoft:FusedMatMul', [points, kernels], { transB: 1 });
  const outputTiles = graph.addNode('MatMul', [
    outputTransform,
    graph.addReshape(products, [pointCount, INFERRED_SIZE]),
  ]);

  const tileShape = [
    outputTileSize,
    outputTileSize,
    INFERRED_SIZE,
    input.width / scheme.stride,
    outputCount,
  ];
  const rows = graph.addNode('Transpose', [graph.addReshape(outputTiles, tileShape)], {
    perm: [2, 0, 3, 1, 4],
  });
  return graph.addNode('Add', [graph.addReshape(rows, [INFERRED_SIZE, outputCount]), bias]);
}

/** The height and the width of `input` must be multiples of the scheme's stride. */
export function addWinogradConvolution(
  graph: CheckpointGraph,
  prefix: string,
  input: FeatureMap,
  scheme: WinogradScheme
): FeatureMap {
  const { name, height, width, channelCount } = input;
  const { stride } = scheme;
  const [outputCount] = graph.getWeightShape(`${prefix}.weight`);
  const weight = graph.addWeight(`${prefix}.weight`, name, [outputCount * channelCount, 9]);
  const kernels = graph.addNode('Gemm', [addTileTransform(graph, scheme.kernelTransform), weight], {
    transB: 1,
  });
  const convolution = {
    input,
    scheme,
    outputCount,
    pixels: graph.addReshape(name, [height, width, channelCount]),
    kernels: graph.addReshape(kernels, [INFERRED_SIZE, outputCount, channelCount]),
    bias: graph.addWeight(`${prefix}.bias`, name),
    inputTransform: addTileTransform(graph, scheme.inputTransform),
    outputTransform: addTileTransform(graph, scheme.outputTransform),
  };

  const bandHeight = stride * Math.ceil((TILES_PER_BAND * stride) / width);
  const fullBandIndices = addTileIndices(graph, stride, bandHeight, width);
  const bands = listMultiples(Math.ceil(height / bandHeight), bandHeight).map(startRow => {
    const rowCount = Math.min(bandHeight, height - startRow);
    const tileIndices =
      rowCount === bandHeight
        ? fullBandIndices
        : graph.addSlice(fullBandIndices, 2, 0, rowCount / stride);
    return addBand(graph, convolution, startRow, startRow + rowCount, tileIndices);
  });
  const scale = scheme.outputTransform.length / stride;
  return {
    name: graph.addNode('Concat', bands, { axis: 0 }),
    channelCount: outputCount,
    height: height * scale,
    width: width * scale,
  };
}
