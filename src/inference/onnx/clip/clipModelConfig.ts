import { z } from 'zod';
import { AppError, parseJson } from '../../../common';
import type { ClipConfig } from './clipTransformer';

export interface ClipModelConfig {
  text: ClipConfig;
  vision: ClipConfig;
  /** The side of the square that the image tower takes, in pixels. */
  imageSize: number;
}

// transformers omits the values that equal its defaults.
const countSchema = z.int().positive();
const activationSchema = z.enum(['gelu', 'quick_gelu']).default('quick_gelu');
const configSchema = z.object({
  text_config: z.object({
    num_attention_heads: countSchema.default(8),
    hidden_act: activationSchema,
  }),
  vision_config: z.object({
    num_attention_heads: countSchema.default(12),
    hidden_act: activationSchema,
    image_size: countSchema.default(224),
  }),
});

/** Takes the content of `config.json`. */
export function parseClipModelConfig(json: string): ClipModelConfig {
  const config = parseJson(json, configSchema);
  if (!config)
    throw new AppError(
      'unsupported_architecture',
      'config.json lacks a supported text_config or vision_config'
    );
  const { text_config: text, vision_config: vision } = config;
  return {
    text: { headCount: text.num_attention_heads, activation: text.hidden_act },
    vision: { headCount: vision.num_attention_heads, activation: vision.hidden_act },
    imageSize: vision.image_size,
  };
}
