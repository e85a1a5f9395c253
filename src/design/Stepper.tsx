import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './Button';
import { Text } from './Text';
import { spacing } from './tokens';
import { useFontScale } from './useFontScale';

const MIN_LABEL_WIDTH = 100;

interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?(value: number): string;
  onChange(value: number): void;
}

export function Stepper({
  label,
  hint,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps): ReactElement {
  function changeValue(difference: number): void {
    // toFixed removes the binary rounding error of a fractional step.
    onChange(Math.min(max, Math.max(min, Number((value + difference).toFixed(6)))));
  }
  return (
    <View style={styles.row}>
      <View style={[styles.texts, { flexBasis: MIN_LABEL_WIDTH * useFontScale() }]}>
        <Text font="medium">{label}</Text>
        {hint ? (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          variant="secondary"
          label={`Decrease ${label}`}
          disabled={value <= min}
          onPress={() => changeValue(-step)}
        />
        <Text variant="label" align="center" aria-live="polite" style={styles.value}>
          {formatValue(value)}
        </Text>
        <IconButton
          icon="plus"
          variant="secondary"
          label={`Increase ${label}`}
          disabled={value >= max}
          onPress={() => changeValue(step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  texts: { flexGrow: 1, flexShrink: 1 },
  controls: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 52, paddingHorizontal: spacing.xs, fontVariant: ['tabular-nums'] },
});
