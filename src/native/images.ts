import type { PickedFile } from './filePicker';

export type PhotoSource = 'library' | 'camera';

export interface ImagePicker {
  /** Returns null when the user cancels. */
  pickImage(source: PhotoSource): Promise<PickedFile | null>;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface ResizeOptions {
  /** A smaller image keeps its size. */
  maxWidth: number;
  maxHeight: number;
  /** Only PNG keeps transparency. */
  format: 'jpeg' | 'png';
}

export interface ImageResizer {
  /**
   * Applies the EXIF orientation and drops all metadata. `sourceUri` is a picked file's `uri` or an
   * absolute path. Rejects with the code `image_unreadable` when it is not an image.
   */
  writeUprightCopy(
    sourceUri: string,
    destinationPath: string,
    options: ResizeOptions
  ): Promise<ImageSize>;
}
