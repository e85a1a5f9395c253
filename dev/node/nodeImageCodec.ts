import { join } from 'node:path';
import sharp from 'sharp';
import type { ImageCodec } from '../../src/native';

const JPEG_QUALITY = 92;

export function createNodeImageCodec(rootDirectory: string): ImageCodec {
  return {
    async decodeImage(path) {
      const { data, info } = await sharp(join(rootDirectory, path))
        .toColorspace('srgb')
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
      const pixels = new Uint8Array(data).map((value, index) =>
        index % 4 === 3 ? value : Math.round((value * data[index | 3]) / 255)
      );
      return { pixels, width: info.width, height: info.height };
    },
    async encodeImage({ pixels, width, height }, path, format) {
      const image = sharp(pixels, { raw: { width, height, channels: 4, premultiplied: true } });
      const encoder = format === 'png' ? image.png() : image.jpeg({ quality: JPEG_QUALITY });
      await encoder.toFile(join(rootDirectory, path));
    },
  };
}
