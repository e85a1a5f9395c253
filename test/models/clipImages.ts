import { join } from 'node:path';
import sharp from 'sharp';

const PHOTO_PATH = join(__dirname, '../fixtures/create/coffee.jpg');

/** Lossless images that need no scaling, scaling down, and scaling up, by file name. */
export async function buildClipImages(): Promise<Record<string, Buffer>> {
  const cropPhoto = (width: number, height: number): Promise<Buffer> =>
    sharp(PHOTO_PATH).extract({ left: 0, top: 0, width, height }).png().toBuffer();
  return {
    'exact.png': await cropPhoto(224, 224),
    'landscape.png': await cropPhoto(500, 333),
    'small-portrait.png': await cropPhoto(101, 180),
  };
}
