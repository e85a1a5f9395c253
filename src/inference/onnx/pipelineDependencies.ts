import type { BundledModels, FileSystem, ImageCodec, VideoEncoder } from '../../native';
import type { OnnxBinding } from './onnxBinding';

export interface PipelineDependencies {
  bundledModels: BundledModels;
  fileSystem: FileSystem;
  imageCodec: ImageCodec;
  onnx: OnnxBinding;
  videoEncoder: VideoEncoder;
}
