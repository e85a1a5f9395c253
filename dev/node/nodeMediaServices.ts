import { createOnnxMediaEngines } from '../../src/inference/onnx/mediaEngines';
import type { FileSystem } from '../../src/native';
import type { MediaServices } from '../../src/services';
import {
  createFakeMediaEngines,
  createFakeVideoEncoder,
  routeSampleMediaModels,
} from '../fakes/fakeMediaEngines';
import { createNodeBundledModels } from './nodeBundledModels';
import { createNodeImageCodec } from './nodeImageCodec';
import { createNodeOnnxBinding } from './nodeOnnxBinding';

export type NodeMediaServices = Omit<MediaServices, 'photoSaver' | 'PlayerView'>;

export function createNodeMediaServices(
  fileSystem: FileSystem,
  options: Parameters<typeof createFakeMediaEngines>[1]
): NodeMediaServices {
  const shared = {
    onnx: createNodeOnnxBinding(),
    bundledModels: createNodeBundledModels(),
    imageCodec: createNodeImageCodec(fileSystem.rootDirectory),
  };
  const realEngines = createOnnxMediaEngines({
    ...shared,
    fileSystem,
    videoEncoder: createFakeVideoEncoder(fileSystem, options),
  });
  return {
    ...shared,
    ...routeSampleMediaModels(fileSystem, createFakeMediaEngines(fileSystem, options), realEngines),
  };
}
