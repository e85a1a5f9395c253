import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useColors } from '../../design';

const BAR_PITCH = 10;
const HEIGHT = 60;

interface SoundArtworkProps {
  /** Varies the pattern, which is decoration and not the audio's waveform. */
  creationId: string;
  barCount?: number;
  /** The share of the bars that is highlighted. */
  fraction?: number;
}

export function SoundArtwork({
  creationId,
  barCount = 27,
  fraction = 1,
}: SoundArtworkProps): ReactElement {
  const colors = useColors();
  const barHeights = Array.from({ length: barCount }, (_value, index) => {
    const envelope = Math.sin((Math.PI * (index + 0.5)) / barCount);
    const variation = (creationId.charCodeAt(index % creationId.length) % 7) / 6;
    return 8 + (HEIGHT - 8) * envelope * (0.35 + 0.65 * variation);
  });
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="70%" height="50%" viewBox={`0 0 ${barCount * BAR_PITCH} ${HEIGHT}`}>
        {barHeights.map((height, index) => (
          <Rect
            key={index}
            x={index * BAR_PITCH + 2.5}
            y={(HEIGHT - height) / 2}
            width={5}
            height={height}
            rx={2.5}
            fill={colors.premium}
            opacity={index / barCount < fraction ? 1 : 0.4}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
