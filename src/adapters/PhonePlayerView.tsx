import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import type { PlayerViewProps } from '../native';

const PROGRESS_INTERVAL_MS = 100;

export function PhonePlayerView({
  uri,
  isPaused,
  isLooping,
  seekRequest,
  onLoad,
  onProgress,
  onEnd,
  onError,
}: PlayerViewProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({ uri }), [uri]);
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    if (isLoaded) videoRef.current?.seek(seekRequest.timeSec);
  }, [isLoaded, seekRequest]);

  return (
    <Video
      ref={videoRef}
      source={source}
      paused={isPaused}
      repeat={isLooping}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onLoad={({ duration }) => {
        setIsLoaded(true);
        onLoad(duration);
      }}
      onProgress={({ currentTime }) => onProgress(currentTime)}
      // iOS also reports the end of each repetition.
      onEnd={isLooping ? undefined : onEnd}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
