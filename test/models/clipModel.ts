import { buildClipTokenizerFiles } from './diffusionModel';
import {
  listTextEncoderShapes,
  SMALL_DIFFUSION_CONFIG,
  type TensorShapes,
} from './diffusionShapes';
import { buildRandomSafetensors } from './randomSafetensors';

const TEXT_SIZE = 32;
const VISION_SIZE = 48;
const LAYER_COUNT = 2;
const IMAGE_SIZE = 224;
const PATCH_SIZE = 32;
const PROJECTION_SIZE = 16;

export const CLIP_FILE_PATHS = {
  weights: 'model.safetensors',
  config: 'config.json',
  vocabulary: 'vocab.json',
  merges: 'merges.txt',
};

function listTextShapes(textSize: number): TensorShapes {
  return listTextEncoderShapes({
    ...SMALL_DIFFUSION_CONFIG,
    textSize,
    textLayerCount: LAYER_COUNT,
  });
}

export function listClipShapes(): TensorShapes {
  // Both towers have the same encoder layers.
  const visionLayers = Object.entries(listTextShapes(VISION_SIZE))
    .filter(([key]) => key.includes('.encoder.'))
    .map(([key, shape]) => [key.replace('text_model', 'vision_model'), shape]);
  return {
    ...listTextShapes(TEXT_SIZE),
    ...Object.fromEntries(visionLayers),
    'vision_model.embeddings.class_embedding': [VISION_SIZE],
    'vision_model.embeddings.patch_embedding.weight': [VISION_SIZE, 3, PATCH_SIZE, PATCH_SIZE],
    'vision_model.embeddings.position_embedding.weight': [
      (IMAGE_SIZE / PATCH_SIZE) ** 2 + 1,
      VISION_SIZE,
    ],
    'vision_model.pre_layrnorm.weight': [VISION_SIZE],
    'vision_model.pre_layrnorm.bias': [VISION_SIZE],
    'vision_model.post_layernorm.weight': [VISION_SIZE],
    'vision_model.post_layernorm.bias': [VISION_SIZE],
    'visual_projection.weight': [PROJECTION_SIZE, VISION_SIZE],
    'text_projection.weight': [PROJECTION_SIZE, TEXT_SIZE],
  };
}

function describeTower(size: number, headCount: number): Record<string, number> {
  return {
    hidden_size: size,
    intermediate_size: 4 * size,
    num_hidden_layers: LAYER_COUNT,
    num_attention_heads: headCount,
  };
}

/** The four files of a CLIP model with random weights, by file name. The towers differ in their activation. */
export function buildClipFiles(
  shapes: TensorShapes = listClipShapes()
): Record<string, Buffer | string> {
  const config = {
    model_type: 'clip',
    projection_dim: PROJECTION_SIZE,
    text_config: {
      ...describeTower(TEXT_SIZE, 2),
      vocab_size: SMALL_DIFFUSION_CONFIG.vocabularySize,
      hidden_act: 'gelu',
    },
    vision_config: { ...describeTower(VISION_SIZE, 3), patch_size: PATCH_SIZE },
  };
  return {
    'model.safetensors': buildRandomSafetensors(shapes),
    'config.json': JSON.stringify(config),
    ...buildClipTokenizerFiles(),
  };
}
