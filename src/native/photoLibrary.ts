export interface LibraryPhoto {
  assetId: string;
  takenAtMs: number;
  /** Changes when the photo is edited. */
  modifiedAtMs: number;
}

export interface PhotoPage {
  photos: LibraryPhoto[];
  /** Null on the last page. */
  nextCursor: string | null;
}

export type PhotoSize = 'thumbnail' | 'full';

/** The side that each size aims for, in pixels. */
export const PHOTO_SIZE_PIXELS: Record<PhotoSize, number> = { thumbnail: 320, full: 2048 };

/** The user's photos. Every call needs the `photos` permission. */
export interface PhotoLibrary {
  /** A null `cursor` gives the first page. A change of the library between pages can omit photos. */
  listPhotos(cursor: string | null): Promise<PhotoPage>;
  /**
   * Writes an upright JPEG without metadata, and never downloads. Rejects with the code
   * `image_unreadable` for a photo that is deleted, damaged or only in the cloud.
   */
  writePhotoCopy(assetId: string, size: PhotoSize, destinationPath: string): Promise<void>;
  /** Lets a user who gave limited access change the selection. */
  chooseMorePhotos(): Promise<void>;
}
