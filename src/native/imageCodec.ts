import type { ImageSize } from './images';

/** Rows of RGBA bytes. Colors are premultiplied by alpha, as both platforms store them. */
export interface RgbaImage extends ImageSize {
  pixels: Uint8Array;
}

/** Paths are relative to the app's directory. */
export interface ImageCodec {
  /** Android ignores EXIF orientation, so pass a photo through `ImageResizer` first. */
  decodeImage(path: string): Promise<RgbaImage>;
  encodeImage(image: RgbaImage, path: string, format: 'png' | 'jpg'): Promise<void>;
}
