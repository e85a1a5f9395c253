import { useEffect, useRef, type ReactElement } from 'react';
import type { PlayerViewProps } from '../../src/native';

const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

export function BrowserPlayerView({
  uri,
  isPaused,
  isLooping,
  seekRequest,
  onLoad,
  onProgress,
  onEnd,
  onError,
}: PlayerViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    videoRef.current!.currentTime = seekRequest.timeSec;
  }, [seekRequest]);
  useEffect(() => {
    // A pause rejects a pending play(), and a decoding failure arrives through onError.
    if (isPaused) videoRef.current!.pause();
    else videoRef.current!.play().catch(() => undefined);
  }, [isPaused]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      src={uri}
      loop={isLooping}
      style={FILL_STYLE}
      onLoadedMetadata={event => onLoad(event.currentTarget.duration)}
      onTimeUpdate={event => onProgress(event.currentTarget.currentTime)}
      onEnded={onEnd}
      onError={onError}
    />
  );
}
