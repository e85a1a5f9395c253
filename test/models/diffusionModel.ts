import { listByteSymbols } from '../../src/inference/onnx/clip/clipTokenizer';
import {
  listDecoderShapes,
  listTextEncoderShapes,
  listUnetShapes,
  SMALL_DIFFUSION_CONFIG,
  type DiffusionConfig,
} from './diffusionShapes';
import { buildRandomSafetensors } from './randomSafetensors';

const MERGES = [
  'r e',
  're d</w>',
  'k i',
  't e</w>',
  'ki te</w>',
  'e r</w>',
  'o v',
  'ov er</w>',
  's e',
  'se a</w>',
  'e e',
  "' s</w>",
];

/** A vocabulary in CLIP's order: bytes, bytes that end a word, merges, then the special tokens. */
export function buildClipTokenizerFiles(): { 'vocab.json': string; 'merges.txt': string } {
  const byteSymbols = listByteSymbols().sort();
  const tokens = [
    ...byteSymbols,
    ...byteSymbols.map(symbol => `${symbol}</w>`),
    ...MERGES.map(merge => merge.replace(' ', '')),
    '<|startoftext|>',
    '<|endoftext|>',
  ];
  return {
    'vocab.json': JSON.stringify(
      Object.fromEntries(tokens.map((token, tokenId) => [token, tokenId]))
    ),
    'merges.txt': ['#version: 0.2', ...MERGES, ''].join('\n'),
  };
}

/** The five files of a diffusion model with random weights, by file name. */
export function buildDiffusionFiles(
  config: DiffusionConfig = SMALL_DIFFUSION_CONFIG
): Record<string, Buffer | string> {
  return {
    'unet.safetensors': buildRandomSafetensors(listUnetShapes(config)),
    'text_encoder.safetensors': buildRandomSafetensors(listTextEncoderShapes(config)),
    'vae.safetensors': buildRandomSafetensors(listDecoderShapes(config)),
    ...buildClipTokenizerFiles(),
  };
}

export const DIFFUSION_FILE_PATHS = {
  unet: 'unet.safetensors',
  textEncoder: 'text_encoder.safetensors',
  vae: 'vae.safetensors',
  vocabulary: 'vocab.json',
  merges: 'merges.txt',
};
