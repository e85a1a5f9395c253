import type { CheckpointGraph } from '../checkpointGraph';
import { CLIP_TOKEN_COUNT } from '../clip/clipTokenizer';
import { addClipTextTransformer } from '../clip/clipTransformer';
import { DataType } from '../graphBuilder';
import { ATTENTION_HEAD_SIZE } from './attentionLayers';

/** Maps token ids to the text embedding. */
export function addTextEncoder(graph: CheckpointGraph): void {
  const [featureCount] = graph.getWeightShape('text_model.final_layer_norm.weight');
  const tokenIds = graph.addInput('token_ids', DataType.INT32, [CLIP_TOKEN_COUNT]);
  const config = { headCount: featureCount / ATTENTION_HEAD_SIZE, activation: 'gelu' } as const;
  graph.addOutput(
    'text_embedding',
    DataType.FLOAT,
    addClipTextTransformer(graph, tokenIds, config)
  );
}
