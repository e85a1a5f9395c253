import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  radius,
  spacing,
  Text,
  Touchable,
  useColors,
  type ColorName,
  type IconName,
} from '../../design';

const BUTTON_SIZE = 64;

interface RoundButtonProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  isPrimary?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** A large control, as on a call screen. */
export function RoundButton({
  icon,
  label,
  color = 'textPrimary',
  isPrimary,
  disabled,
  onPress,
}: RoundButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
      <View
        style={[
          styles.circle,
          { backgroundColor: isPrimary ? colors.accent : colors.surfaceRaised },
        ]}
      >
        <Icon name={icon} size={28} color={isPrimary ? 'onAccent' : color} />
      </View>
      <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: spacing.sm },
  circle: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
