// Writes the inputs of generate_image.py: random weights, and the app's noise for a seed.
// Usage: tsx scripts/diffusersReference/writeInputs.ts <directory> <small|full>

import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { getLatentLength, getLatentSize } from '../../src/inference/onnx/diffusion/latent';
import { createNoiseSource } from '../../src/inference/onnx/seededNoise';
import { buildDiffusionFiles } from '../../test/models/diffusionModel';
import { DIFFUSION_CASES } from '../../test/models/diffusionCases';

const [directory, caseName] = process.argv.slice(2);
const { config, request } = caseName === 'full' ? DIFFUSION_CASES.full : DIFFUSION_CASES.small;
const files = {
  ...buildDiffusionFiles(config),
  'case.json': JSON.stringify({ config, request }),
  'noise.bin': createNoiseSource(request.seed)(getLatentLength(getLatentSize(request))),
};
mkdirSync(directory, { recursive: true });
for (const [fileName, content] of Object.entries(files))
  writeFileSync(join(directory, fileName), content);
