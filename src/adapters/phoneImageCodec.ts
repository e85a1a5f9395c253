import { AppError } from '../common';
import type { OnnxBinding } from '../inference/onnx/onnxBinding';
import { runModelOnce } from '../inference/onnx/onnxSession';
import type { ImageCodec, RgbaImage } from '../native';
import { resolvePath } from './phonePaths';

const JPEG_QUALITY = 92;

async function reorderChannels(
  onnx: OnnxBinding,
  image: RgbaImage,
  pixelFormat: string
): Promise<RgbaImage> {
  if (pixelFormat === 'RGBA') return image;
  if (!/^[RGBA]{4}$/.test(pixelFormat))
    throw new AppError('image_unreadable', `Unsupported pixelFormat ${pixelFormat}`);
  const layers = await import('../inference/onnx/imageLayers');
  const model = layers.buildChannelOrderModel(pixelFormat);
  return layers.convertTensorToImage(
    await runModelOnce(onnx, model, [layers.convertImageToTensor(image)])
  );
}

export function createPhoneImageCodec(onnx: OnnxBinding): ImageCodec {
  return {
    async decodeImage(path) {
      const { Images } = await import('react-native-nitro-image');
      const decoded = await Images.loadFromFileAsync(resolvePath(path));
      // iOS returns a PNG's pixels with straight alpha. Drawing the image premultiplies them.
      const drawn = await decoded.resizeAsync(decoded.width, decoded.height);
      const { buffer, width, height, pixelFormat } = await drawn.toRawPixelDataAsync(false);
      return reorderChannels(onnx, { pixels: new Uint8Array(buffer), width, height }, pixelFormat);
    },
    async encodeImage({ pixels, width, height }, path, format) {
      const { Images } = await import('react-native-nitro-image');
      // The synchronous call copies the buffer, which only the JavaScript thread may read.
      const image = Images.loadFromRawPixelData(
        { buffer: pixels.slice().buffer, width, height, pixelFormat: 'RGBA' },
        false
      );
      await image.saveToFileAsync(resolvePath(path), format, JPEG_QUALITY);
      // The garbage collector does not run often enough to free the frames of a video.
      image.dispose();
    },
  };
}
