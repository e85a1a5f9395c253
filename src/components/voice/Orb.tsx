import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { darkColors, durationsMs, lightColors, useColors, type ColorName } from '../../design';
import type { VoiceSession, VoiceState } from '../../speech';

const PULSE_DURATION_MS = 900;

export const PHASE_COLORS: Record<VoiceState['phase'], ColorName> = {
  starting: 'textMuted',
  paused: 'textMuted',
  listening: 'accent',
  thinking: 'premium',
  speaking: 'success',
};

interface OrbProps {
  session: VoiceSession;
  phase: VoiceState['phase'];
  size: number;
}

/** Follows the audio level on the UI thread, without rendering again. */
export function Orb({ session, phase, size }: OrbProps): ReactElement {
  const colorName = PHASE_COLORS[phase];
  const haloColor = useColors()[colorName];
  const level = useSharedValue(0);

  useEffect(() => {
    if (phase === 'thinking') {
      const timing = { duration: PULSE_DURATION_MS };
      level.set(withRepeat(withSequence(withTiming(0.6, timing), withTiming(0, timing)), -1));
      return undefined;
    }
    level.set(withTiming(0));
    return session.state.subscribe(state =>
      level.set(withTiming(state.level, { duration: durationsMs.fast }))
    );
  }, [session, phase, level]);

  const haloStyle = useAnimatedStyle(
    () => ({ transform: [{ scale: 0.9 + 0.22 * level.get() }] }),
    [level]
  );
  const sphereStyle = useAnimatedStyle(
    () => ({ transform: [{ scale: 0.95 + 0.14 * level.get() }] }),
    [level]
  );

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Animated.View style={[StyleSheet.absoluteFill, haloStyle]}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Defs>
            <RadialGradient id="halo">
              <Stop offset={0.5} stopColor={haloColor} stopOpacity={0.3} />
              <Stop offset={1} stopColor={haloColor} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={50} cy={50} r={50} fill="url(#halo)" />
          <Circle
            cx={50}
            cy={50}
            r={38}
            fill="none"
            stroke={haloColor}
            strokeOpacity={0.35}
            strokeWidth={0.3}
          />
        </Svg>
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, sphereStyle]}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Defs>
            <RadialGradient id="sphere" cx="35%" cy="28%" r="85%">
              <Stop offset={0} stopColor={darkColors.textPrimary} />
              <Stop offset={0.45} stopColor={darkColors[colorName]} />
              <Stop offset={1} stopColor={lightColors[colorName]} />
            </RadialGradient>
          </Defs>
          <Circle cx={50} cy={50} r={29} fill="url(#sphere)" />
        </Svg>
      </Animated.View>
    </View>
  );
}
