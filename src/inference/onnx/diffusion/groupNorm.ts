import type { CheckpointGraph } from '../checkpointGraph';
import { INFERRED_SIZE, type GraphBuilder } from '../graphBuilder';
import { addSilu } from '../layers';
import { listBandRows, mapBands, type FeatureMap } from './featureMap';

const GROUP_COUNT = 32;

/** Returns the mean and the variance of each group of channels, each as [1, GROUP_COUNT, 1]. */
function addGroupStatistics(
  graph: GraphBuilder,
  input: FeatureMap
): { means: string; variances: string } {
  const { bands, width, height, channelCount } = input;
  // Summing the rows first loses less float32 precision, and MatMul does it faster than ReduceSum.
  const bandSums = listBandRows(input).map(({ startRow, endRow }, bandIndex) => {
    const rowCount = endRow - startRow;
    const rows = graph.addReshape(bands[bandIndex], [rowCount, width * channelCount]);
    const ones = graph.addFloats(new Array(rowCount).fill(1), [1, rowCount]);
    const columnSums = [rows, graph.addNode('Mul', [rows, rows])].map(values =>
      graph.addNode('MatMul', [ones, values])
    );
    return graph.addNode('Concat', columnSums, { axis: 0 });
  });
  const groupSize = channelCount / GROUP_COUNT;
  const columns = graph.addReshape(graph.addNode('Sum', bandSums), [2, width, channelCount]);
  const channels = graph.addNode('ReduceSum', [columns, graph.addIntegers([1])]);
  const groups = graph.addReshape(channels, [2, GROUP_COUNT, groupSize]);
  const sums = graph.addNode('ReduceSum', [groups, graph.addIntegers([2])]);
  const moments = graph.addScale(sums, 1 / (width * height * groupSize));

  const means = graph.addSlice(moments, 0, 0, 1);
  const meanSquares = graph.addSlice(moments, 0, 1, 2);
  const differences = graph.addNode('Sub', [meanSquares, graph.addNode('Mul', [means, means])]);
  // Rounding can make the difference negative for a constant group.
  return { means, variances: graph.addNode('Relu', [differences]) };
}

export function addGroupNorm(
  graph: CheckpointGraph,
  prefix: string,
  input: FeatureMap,
  epsilon: number
): FeatureMap {
  const { width, channelCount } = input;
  const { means, variances } = addGroupStatistics(graph, input);
  const deviations = graph.addNode('Sqrt', [
    graph.addNode('Add', [variances, graph.addScalar(epsilon)]),
  ]);
  const [weights, biases] = ['weight', 'bias'].map(suffix =>
    graph.addReshape(graph.addVector(`${prefix}.${suffix}`), [GROUP_COUNT, INFERRED_SIZE])
  );
  const scales = graph.addNode('Div', [weights, deviations]);
  const shifts = graph.addNode('Sub', [biases, graph.addNode('Mul', [means, scales])]);

  // An operand as long as an image row broadcasts faster than one as long as a pixel.
  const [rowScales, rowShifts] = [scales, shifts].map(values =>
    graph.addReshape(graph.addNode('Expand', [values, graph.addIntegers([width, 1, 1])]), [
      INFERRED_SIZE,
    ])
  );
  return mapBands(input, band => {
    const rows = graph.addReshape(band, [INFERRED_SIZE, width * channelCount]);
    const normalized = graph.addNode('Add', [graph.addNode('Mul', [rows, rowScales]), rowShifts]);
    return graph.addReshape(normalized, [INFERRED_SIZE, channelCount]);
  });
}

export function addGroupNormSilu(
  graph: CheckpointGraph,
  prefix: string,
  input: FeatureMap,
  epsilon: number
): FeatureMap {
  return mapBands(addGroupNorm(graph, prefix, input, epsilon), band => addSilu(graph, band));
}
