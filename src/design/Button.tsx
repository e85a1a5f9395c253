import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Spinner, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { MIN_TOUCH_SIZE, radius, spacing, type ColorName } from './tokens';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useFontScale';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceRaised', foreground: 'textPrimary' },
  danger: { background: 'danger', foreground: 'onAccent' },
  ghost: { background: null, foreground: 'textSecondary' },
  link: { background: null, foreground: 'accent' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  isLoading?: boolean;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

function useVariantColors(variant: keyof typeof VARIANTS): {
  fill: ViewStyle;
  foreground: ColorName;
} {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return { fill: background ? { backgroundColor: colors[background] } : {}, foreground };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  isLoading,
  isCompact,
  style,
}: ButtonProps): ReactElement {
  const { fill, foreground } = useVariantColors(variant);
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled || isLoading}
      style={[styles.button, (isCompact || isLargeText) && styles.compact, fill, style]}
    >
      {isLoading ? (
        <Spinner color={foreground} />
      ) : (
        icon && !isLargeText && <Icon name={icon} size={isCompact ? 18 : 20} color={foreground} />
      )}
      <Text
        variant={isCompact ? 'small' : 'label'}
        font="semibold"
        color={foreground}
        {...(isCompact && { maxFontSizeMultiplier: 1.5 })}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'variant' | 'disabled'> {
  icon: IconName;
  iconSize?: number;
  color?: ColorName;
}

export function IconButton({
  label,
  onPress,
  icon,
  iconSize = 22,
  variant = 'ghost',
  color,
  disabled,
}: IconButtonProps): ReactElement {
  const { fill, foreground } = useVariantColors(variant);
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.iconTarget}
    >
      <View style={[styles.iconCircle, fill]}>
        <Icon name={icon} size={iconSize} color={color ?? foreground} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md, gap: 6 },
  label: { flexShrink: 1 },
  iconTarget: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  iconCircle: {
    width: 40,
    height: 40,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
