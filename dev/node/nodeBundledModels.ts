import { join } from 'node:path';
import type { BundledModels } from '../../src/native';

export function createNodeBundledModels(): BundledModels {
  return { resolveModelPath: async fileName => join(__dirname, '../../bundled/models', fileName) };
}
