import { createClipEmbedder } from '../../src/inference/onnx/clip/clipEmbedder';
import type { FileSystem } from '../../src/native';
import type { Services } from '../../src/services';
import { createFakeFrameSampler } from '../fakes/fakeFrameSampler';
import { routeSampleImageEmbedders } from '../fakes/fakeImageEmbedder';
import { createFakePhotoLibrary } from '../fakes/fakePhotoLibrary';
import { createNodeImageCodec } from './nodeImageCodec';
import { createNodeOnnxBinding } from './nodeOnnxBinding';

export type NodeMediaSearchServices = Pick<
  Services,
  'frameSampler' | 'imageEmbedder' | 'photoLibrary'
>;

export function createNodeMediaSearchServices(
  fileSystem: FileSystem,
  options: Parameters<typeof routeSampleImageEmbedders>[2]
): NodeMediaSearchServices {
  const clipEmbedder = createClipEmbedder({
    fileSystem,
    imageCodec: createNodeImageCodec(fileSystem.rootDirectory),
    onnx: createNodeOnnxBinding(),
  });
  return {
    frameSampler: createFakeFrameSampler(fileSystem),
    imageEmbedder: routeSampleImageEmbedders(fileSystem, clipEmbedder, options),
    photoLibrary: createFakePhotoLibrary(fileSystem),
  };
}
