import type { ImageSize } from '../../../native';
import type { CheckpointGraph } from '../checkpointGraph';
import { DataType, INFERRED_SIZE, OMITTED_INPUT } from '../graphBuilder';
import { addChannelNormalization, addColorPlanes, addImageInput } from '../imageLayers';
import { addLayerNorm, addLinear } from '../layers';
import type { OnnxTensor } from '../onnxBinding';
import type { ClipModelConfig } from './clipModelConfig';
import { addClipEncoder, addClipTextTransformer } from './clipTransformer';

const CHANNEL_MEANS = [0.48145466, 0.4578275, 0.40821073];
const CHANNEL_DEVIATIONS = [0.26862954, 0.26130258, 0.27577711];
/** The bicubic kernel of Pillow, with which CLIP's training images were resized. */
const CUBIC_COEFFICIENT = -0.5;

function addEmbeddingOutput(graph: CheckpointGraph, projection: string, pooled: string): void {
  const embedding = graph.addNode('LpNormalization', [addLinear(graph, projection, pooled)]);
  graph.addOutput('embedding', DataType.FLOAT, embedding);
}

/** Takes token ids that end with the end-of-text token. Attention is causal, so padding would only cost time. */
export function addTextTower(graph: CheckpointGraph, config: ClipModelConfig): void {
  const tokenIds = graph.addInput('token_ids', DataType.INT32, ['token_count']);
  const hidden = addClipTextTransformer(graph, tokenIds, config.text);
  addEmbeddingOutput(
    graph,
    'text_projection',
    graph.addNode('Gather', [hidden, graph.addIntegers([-1])])
  );
}

/** The inputs of the image tower that scale the shorter side to `imageSize` and crop the center. */
export function createCropInputs({ width, height }: ImageSize, imageSize: number): OnnxTensor[] {
  const scaledSizes = [height, width].map(size =>
    Math.floor((size * imageSize) / Math.min(width, height))
  );
  const cropStarts = scaledSizes.map(size => Math.floor((size - imageSize) / 2));
  return [scaledSizes, cropStarts].map(values => ({ data: Int32Array.from(values), shape: [2] }));
}

function addPixelValues(graph: CheckpointGraph, imageSize: number): string {
  const planes = addColorPlanes(graph, addImageInput(graph));
  const [scaledSizes, cropStarts] = ['scaled_sizes', 'crop_starts'].map(name =>
    graph.addNode('Cast', [graph.addInput(name, DataType.INT32, [2])], { to: DataType.INT64 })
  );
  const scaledShape = graph.addNode('Concat', [graph.addIntegers([1, 3]), scaledSizes], {
    axis: 0,
  });
  const scaled = graph.addNode('Resize', [planes, OMITTED_INPUT, OMITTED_INPUT, scaledShape], {
    mode: 'cubic',
    cubic_coeff_a: { float: CUBIC_COEFFICIENT },
    antialias: 1,
    exclude_outside: 1,
  });
  const cropEnds = graph.addNode('Add', [cropStarts, graph.addIntegers([imageSize])]);
  const cropped = graph.addNode('Slice', [scaled, cropStarts, cropEnds, graph.addIntegers([2, 3])]);
  const clipped = graph.addNode('Clip', [cropped, graph.addScalar(0), graph.addScalar(1)]);
  return addChannelNormalization(graph, clipped, CHANNEL_MEANS, CHANNEL_DEVIATIONS);
}

/** Returns a row for the class token, then one for each patch. */
function addPatchEmbeddings(graph: CheckpointGraph, pixels: string): string {
  const prefix = 'vision_model.embeddings';
  const [featureCount, , patchSize] = graph.getWeightShape(`${prefix}.patch_embedding.weight`);
  const patches = graph.addNode(
    'Conv',
    [pixels, graph.addWeight(`${prefix}.patch_embedding.weight`, pixels)],
    { strides: [patchSize, patchSize] }
  );
  const patchRows = graph.addNode('Transpose', [
    graph.addReshape(patches, [featureCount, INFERRED_SIZE]),
  ]);
  const classRow = graph.addWeight(`${prefix}.class_embedding`, pixels, [1, featureCount]);
  const rows = graph.addNode('Concat', [classRow, patchRows], { axis: 0 });
  return graph.addNode('Add', [rows, graph.addWeight(`${prefix}.position_embedding.weight`, rows)]);
}

/** Takes `convertImageToTensor`, then `createCropInputs`. */
export function addImageTower(graph: CheckpointGraph, config: ClipModelConfig): void {
  const embeddings = addPatchEmbeddings(graph, addPixelValues(graph, config.imageSize));
  // The misspelled key is the one in the checkpoints.
  const normalized = addLayerNorm(graph, 'vision_model.pre_layrnorm', embeddings);
  const hidden = addClipEncoder(graph, 'vision_model.encoder', normalized, {
    ...config.vision,
    isCausal: false,
  });
  const pooled = addLayerNorm(
    graph,
    'vision_model.post_layernorm',
    graph.addSlice(hidden, 0, 0, 1)
  );
  addEmbeddingOutput(graph, 'visual_projection', pooled);
}
