import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useColors } from './theme';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps): ReactElement {
  const colors = useColors();
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      hitSlop={12}
      trackColor={{ false: colors.textMuted, true: colors.accent }}
      thumbColor={colors.onScrim}
      ios_backgroundColor={colors.textMuted}
    />
  );
}
