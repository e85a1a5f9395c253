// Valid models that end with a marker, so that a fake engine answers for them.

import { onnx } from 'onnx-proto';
import type { ModelFilePaths } from '../../src/inference';
import type { FileSystem } from '../../src/native';
import { buildDiffusionFiles } from '../../test/models/diffusionModel';
import { buildDepthModel, buildMusicFiles } from '../../test/models/mediaModels';
import { SAMPLE_MARKER } from './sampleMarker';

type ModelBytes = Record<string, Uint8Array | string>;

/** Concatenated protobuf messages merge, so this sets the model's description. */
function markOnnxModel(model: Uint8Array): Buffer {
  return Buffer.concat([model, onnx.ModelProto.encode({ docString: SAMPLE_MARKER }).finish()]);
}

export function buildSampleDiffusionFiles(): ModelBytes {
  const { 'unet.safetensors': unet, ...files } = buildDiffusionFiles();
  return {
    'Sample image model.safetensors': unet,
    ...files,
    'merges.txt': files['merges.txt'] + SAMPLE_MARKER,
  };
}

export function buildSampleDepthFiles(): ModelBytes {
  return { 'Sample depth model.onnx': markOnnxModel(buildDepthModel()) };
}

export function buildSampleMusicFiles(): ModelBytes {
  const { 'dit.onnx': transformer, ...files } = buildMusicFiles();
  return { 'Sample music model.onnx': markOnnxModel(transformer), ...files };
}

export async function isSampleMediaModel(
  fileSystem: FileSystem,
  model: ModelFilePaths | null
): Promise<boolean> {
  for (const path of Object.values(model ?? {})) {
    const offset = Math.max(0, ((await fileSystem.getFileSize(path)) ?? 0) - SAMPLE_MARKER.length);
    if (
      Buffer.from(await fileSystem.readBytes(path, offset, SAMPLE_MARKER.length)).toString() ===
      SAMPLE_MARKER
    )
      return true;
  }
  return false;
}
