export interface VideoEncoder {
  /**
   * Encodes JPEG frames of one even size as an H.264 MP4. Paths are relative to the app's
   * directory, and `outputPath` must not exist.
   */
  encodeVideo(framePaths: string[], frameRate: number, outputPath: string): Promise<void>;
}
