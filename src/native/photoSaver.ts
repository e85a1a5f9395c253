export interface PhotoSaver {
  /** Adds a copy to the system's photo library. `path` is relative to the app's directory. */
  saveToPhotos(path: string, mediaType: 'photo' | 'video'): Promise<void>;
}
