import type { ComponentType } from 'react';

export interface PlayerViewProps {
  /** Of a video or an audio file. */
  uri: string;
  isPaused: boolean;
  isLooping: boolean;
  /** The player seeks once it has loaded, and again whenever this is a new object. */
  seekRequest: { timeSec: number };
  onLoad(durationSec: number): void;
  onProgress(timeSec: number): void;
  onEnd(): void;
  onError(): void;
}

/** The views that exist only on a phone. */
export interface NativeViews {
  /** Fills its parent, and has no controls. Screens use `MediaPlayer`. */
  PlayerView: ComponentType<PlayerViewProps>;
}
