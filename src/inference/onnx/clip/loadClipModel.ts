import { AppError } from '../../../common';
import type { ImageEmbedderSession } from '../../imageEmbedder';
import type { ModelFilePaths } from '../../media';
import { openCheckpointSession, type CheckpointGraph } from '../checkpointGraph';
import { convertImageToTensor } from '../imageLayers';
import type { OnnxTensor } from '../onnxBinding';
import { getTensorData, openOnnxSession, type OnnxSession } from '../onnxSession';
import type { PipelineDependencies } from '../pipelineDependencies';
import { parseClipModelConfig } from './clipModelConfig';
import { loadClipTokenizer } from './clipTokenizer';
import { addImageTower, addTextTower, createCropInputs } from './clipTowers';

export type ClipDependencies = Pick<PipelineDependencies, 'fileSystem' | 'imageCodec' | 'onnx'>;

async function runTower(tower: OnnxSession, inputs: OnnxTensor[]): Promise<Float32Array> {
  const [embedding] = await tower.run(inputs);
  return getTensorData(embedding, Float32Array);
}

export async function loadClipModel(
  { fileSystem, imageCodec, onnx }: ClipDependencies,
  model: ModelFilePaths
): Promise<ImageEmbedderSession> {
  const config = parseClipModelConfig(await fileSystem.readText(model.config));
  const tokenizeText = await loadClipTokenizer(fileSystem, model.vocabulary, model.merges);

  function openTower(addLayers: (graph: CheckpointGraph) => void): Promise<OnnxSession> {
    return openCheckpointSession(
      (path, options) => openOnnxSession(onnx, path, options),
      fileSystem,
      model.weights,
      addLayers
    );
  }

  const textTower = await openTower(graph => addTextTower(graph, config));
  const imageTower = await openTower(graph => addImageTower(graph, config)).catch(async error => {
    await textTower.release();
    throw error;
  });

  return {
    async embedImage(path) {
      const image = await imageCodec.decodeImage(path).catch(cause => {
        throw new AppError('image_unreadable', `Cannot decode ${path}: ${cause}`, { cause });
      });
      return runTower(imageTower, [
        convertImageToTensor(image),
        ...createCropInputs(image, config.imageSize),
      ]);
    },
    embedText(text) {
      const { tokenIds, endIndex } = tokenizeText(text);
      return runTower(textTower, [
        { data: tokenIds.slice(0, endIndex + 1), shape: [endIndex + 1] },
      ]);
    },
    async release() {
      await Promise.all([textTower.release(), imageTower.release()]);
    },
  };
}
