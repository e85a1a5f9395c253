import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from './theme';
import { fonts, typography, type ColorName } from './tokens';
import { useMaxFontScale } from './useFontScale';

/** As in the systems' own type scales, large styles grow less, so that a word still fits a line. */
const MAX_SCALE_BY_VARIANT: Partial<Record<keyof typeof typography, number>> = {
  display: 1.35,
  title: 1.7,
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  font?: keyof typeof fonts;
  align?: 'center' | 'right';
}

/** Sets a whole text style. Use Span for a run inside it. */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  font,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const maxFontScale = useMaxFontScale();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontScale, MAX_SCALE_BY_VARIANT[variant] ?? Infinity)}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        font && { fontFamily: fonts[font] },
        style,
      ]}
    />
  );
}

/** Inherits from the enclosing Text whatever it does not set. */
export function Span({
  color,
  font,
  style,
  ...props
}: Omit<TextProps, 'variant' | 'align'>): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[color && { color: colors[color] }, font && { fontFamily: fonts[font] }, style]}
    />
  );
}
