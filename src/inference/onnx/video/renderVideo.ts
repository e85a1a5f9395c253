import { assertNotAborted } from '../../../common';
import { getAbsolutePath, type RgbaImage } from '../../../native';
import type { MediaTask, ModelFilePaths, VideoRequest } from '../../media';
import { convertImageToTensor, convertTensorToImage } from '../imageLayers';
import type { OnnxBinding, OnnxTensor } from '../onnxBinding';
import { runModelOnce, runWithSessions } from '../onnxSession';
import type { PipelineDependencies } from '../pipelineDependencies';
import { getCameraPose } from './cameraPath';
import { buildFrameModel, buildParallaxModel, buildPhotoModel } from './videoGraphs';

/** A frame lasts a whole number of milliseconds, which Android's encoder needs. */
const FRAME_RATE = 25;
const DEPTH_ANYTHING_INPUT_LENGTH = 518;
/** The ONNX export of MiDaS small takes this size, and normalizes its own input. */
const MIDAS_INPUT_LENGTH = 256;
const RENDERING_SHARE = 0.9;

function estimateScene(
  onnx: OnnxBinding,
  modelPath: string,
  photo: RgbaImage
): Promise<{ colors: OnnxTensor; parallax: OnnxTensor }> {
  return runWithSessions(onnx, async openSession => {
    const depthModel = await openSession(modelPath, { useAccelerator: true });
    const [, , height, width] = depthModel.inputShapes[0].map(
      size => size ?? DEPTH_ANYTHING_INPUT_LENGTH
    );
    const photoModel = await openSession(
      buildPhotoModel({ width, height }, width !== MIDAS_INPUT_LENGTH)
    );
    const [depthInput, colors] = await photoModel.run([convertImageToTensor(photo)]);
    const [{ data, shape }] = await depthModel.run([depthInput]);
    const parallax = await runModelOnce(onnx, buildParallaxModel(), [
      { data, shape: [1, 1, ...shape.slice(-2)] },
    ]);
    return { colors, parallax };
  });
}

export async function renderVideo(
  { fileSystem, imageCodec, onnx, videoEncoder }: PipelineDependencies,
  model: ModelFilePaths,
  request: VideoRequest,
  task: MediaTask
): Promise<void> {
  task.onProgress({ stage: 'depth', fraction: 0 });
  const photo = await imageCodec.decodeImage(request.sourcePath);
  const { colors, parallax } = await estimateScene(
    onnx,
    getAbsolutePath(fileSystem, model.weights),
    photo
  );

  const frameCount = Math.round(request.durationSec * FRAME_RATE);
  const framePaths = Array.from(
    { length: frameCount },
    (_value, index) => `${task.temporaryDirectory}/frame-${index}.jpg`
  );
  await runWithSessions(onnx, async openSession => {
    const renderer = await openSession(buildFrameModel(request));
    for (const [frameIndex, framePath] of framePaths.entries()) {
      assertNotAborted(task.signal);
      const fraction = (RENDERING_SHARE * frameIndex) / frameCount;
      task.onProgress({
        stage: 'rendering',
        fraction,
        step: { number: frameIndex + 1, count: frameCount },
      });
      const { x, y, zoom } = getCameraPose(request.move, frameIndex / frameCount);
      const [frame] = await renderer.run({
        colors,
        parallax,
        offset: { data: Float32Array.of(x, y), shape: [2, 1, 1] },
        zoom: { data: Float32Array.of(zoom), shape: [1] },
      });
      await imageCodec.encodeImage(convertTensorToImage(frame), framePath, 'jpg');
    }
  });

  task.onProgress({ stage: 'saving', fraction: RENDERING_SHARE });
  await videoEncoder.encodeVideo(framePaths, FRAME_RATE, task.outputPath);
}
