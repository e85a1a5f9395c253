import type { PickedFile } from './filePicker';

/** The longer side of a sampled frame, in pixels. */
export const FRAME_SIZE_PIXELS = 400;

export interface VideoPicker {
  /** Returns null when the user cancels. `PlayerView` and `FrameSampler` can open the `uri`. */
  pickVideo(): Promise<PickedFile | null>;
  /** Deletes the temporary copy that the picker made, if any. */
  releaseVideo(uri: string): Promise<void>;
}

/** Both calls reject with the code `video_unsupported` when there is no frame to decode. */
export interface FrameSampler {
  readDurationSec(uri: string): Promise<number>;
  /** Writes the upright frame at exactly `timeSec` as a JPEG. `destinationPath` must not exist. */
  writeFrame(uri: string, timeSec: number, destinationPath: string): Promise<void>;
}
