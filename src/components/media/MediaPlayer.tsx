import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimestamp } from '../../common';
import {
  createThemedStyles,
  IconButton,
  MIN_TOUCH_SIZE,
  Notice,
  radius,
  spacing,
  Text,
} from '../../design';
import { useServices } from '../../state';
import { HorizontalSlider } from './HorizontalSlider';

interface MediaPlayerProps {
  /** Give the player a `key` to load another file or start time. */
  uri: string;
  startTimeSec?: number;
  autoPlay?: boolean;
  isLooping?: boolean;
  onProgress?(timeSec: number): void;
  /** Draws the picture of an audio file. `fraction` is the played share. */
  renderArtwork?(fraction: number): ReactNode;
}

/** Plays video or audio, and fills its parent. It pauses while its screen is covered. */
export function MediaPlayer({
  uri,
  startTimeSec = 0,
  autoPlay = false,
  isLooping = false,
  onProgress,
  renderArtwork,
}: MediaPlayerProps): ReactElement {
  const styles = useStyles();
  const { PlayerView } = useServices();
  const isFocused = useIsFocused();
  const [isPlaying, setIsPlaying] = useState(autoPlay);
  const [hasFailed, setHasFailed] = useState(false);
  const [durationSec, setDurationSec] = useState(0);
  const [timeSec, setTimeSec] = useState(startTimeSec);
  const [seekRequest, setSeekRequest] = useState({ timeSec: startTimeSec });
  const fraction = durationSec > 0 ? Math.min(1, timeSec / durationSec) : 0;

  function seekToTime(targetSec: number): void {
    setTimeSec(targetSec);
    setSeekRequest({ timeSec: targetSec });
  }

  return (
    <View style={styles.fill}>
      <View style={styles.picture}>
        <PlayerView
          uri={uri}
          isPaused={!isPlaying || !isFocused}
          isLooping={isLooping}
          seekRequest={seekRequest}
          onLoad={setDurationSec}
          onProgress={currentSec => {
            setTimeSec(currentSec);
            onProgress?.(currentSec);
          }}
          onEnd={() => {
            setIsPlaying(false);
            seekToTime(0);
          }}
          onError={() => setHasFailed(true)}
        />
        {renderArtwork?.(fraction)}
      </View>
      {hasFailed ? (
        <View style={styles.failure}>
          <Notice text="This file can’t be played." />
        </View>
      ) : (
        <View style={styles.controls}>
          <IconButton
            variant="primary"
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? 'Pause' : 'Play'}
            onPress={() => setIsPlaying(!isPlaying)}
          />
          <HorizontalSlider
            label="Playback position"
            fraction={fraction}
            onChange={value => seekToTime(value * durationSec)}
            style={styles.slider}
          >
            <View style={styles.track}>
              <View style={[styles.played, { width: `${fraction * 100}%` }]} />
              <View style={styles.thumb} />
            </View>
          </HorizontalSlider>
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
            style={styles.time}
          >
            {formatTimestamp(timeSec)} / {formatTimestamp(Math.round(durationSec))}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    fill: { flex: 1 },
    picture: { flex: 1, overflow: 'hidden' },
    failure: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    controls: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.lg,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
    },
    slider: { flex: 1, height: MIN_TOUCH_SIZE, direction: 'ltr' },
    track: {
      height: 4,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.full,
      backgroundColor: colors.border,
    },
    played: { height: 4, borderRadius: radius.full, backgroundColor: colors.accent },
    thumb: {
      width: 14,
      height: 14,
      marginHorizontal: -7,
      borderRadius: radius.full,
      backgroundColor: colors.accent,
    },
    time: { fontVariant: ['tabular-nums'] },
  })
);
