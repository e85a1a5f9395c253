import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatTimestamp, getErrorCodeText } from '../../common';
import { Badge, Notice, radius, spacing, Text, useColors } from '../../design';
import { SPEECH_ERROR_TEXTS, type Recorder } from '../../speech';

const METER_HEIGHT = 96;
const BAR_WIDTH = 4;

interface RecorderMeterProps {
  recorder: Recorder;
  /** Shown unless a problem is. */
  hint?: string;
}

export function RecorderMeter({ recorder, hint }: RecorderMeterProps): ReactElement {
  const colors = useColors();
  const { phase, durationSec, levels, errorCode } = useStore(recorder.state);
  const isRecording = phase === 'recording';
  const backgroundColor = isRecording ? colors.accent : colors.textMuted;
  return (
    <View style={styles.meter}>
      <View style={styles.centered}>
        {isRecording ? (
          <Badge label="Recording" tone="danger" icon="record" />
        ) : (
          <Badge
            label={phase === 'failed' ? 'Stopped' : 'Paused'}
            tone="textSecondary"
            icon="pause"
          />
        )}
      </View>
      <Text
        role="timer"
        variant="display"
        align="center"
        maxFontSizeMultiplier={1.2}
        style={styles.timer}
      >
        {formatTimestamp(durationSec)}
      </Text>
      <View aria-hidden style={styles.bars}>
        {levels.map((level, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              { backgroundColor, height: Math.max(BAR_WIDTH, level ** 2 * METER_HEIGHT) },
            ]}
          />
        ))}
      </View>
      {hint && (isRecording || phase === 'paused') && (
        <Text variant="small" color="textMuted" align="center">
          {hint}
        </Text>
      )}
      {phase === 'interrupted' && (
        <Notice
          tone="warning"
          text="Recording paused for a call or another app. Nothing was lost."
        />
      )}
      {phase === 'failed' && (
        <Notice
          text={`${getErrorCodeText(errorCode, SPEECH_ERROR_TEXTS)} What you recorded so far is kept.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.md },
  centered: { alignSelf: 'center' },
  timer: { fontSize: 56, lineHeight: 64, fontVariant: ['tabular-nums'] },
  bars: {
    width: '100%',
    maxWidth: 360,
    height: METER_HEIGHT,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: BAR_WIDTH, borderRadius: radius.full },
});
