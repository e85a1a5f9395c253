export const darkColors = {
  background: '#101418',
  surface: '#171E25',
  surfaceRaised: '#202A33',
  border: '#26313A',
  textPrimary: '#F7FAFC',
  textSecondary: '#B8C4CC',
  textMuted: '#8E9BA6',
  accent: '#7DD3FC',
  onAccent: '#0A1117',
  success: '#34D399',
  warning: '#FBBF4D',
  danger: '#F87171',
  premium: '#C4B5FD',
  scrim: '#000000',
  onScrim: '#FFFFFF',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  background: '#F5F8FA',
  surface: '#FFFFFF',
  surfaceRaised: '#E9EFF3',
  border: '#DAE3E9',
  textPrimary: '#101820',
  textSecondary: '#3F4E5A',
  textMuted: '#5A6975',
  accent: '#0369A1',
  onAccent: '#FFFFFF',
  success: '#047152',
  warning: '#92560A',
  danger: '#BE2424',
  premium: '#6D28D9',
  scrim: '#000000',
  onScrim: '#FFFFFF',
};

/** The colors that carry a meaning, and have a tint. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'premium' | 'textSecondary';

/** Returns `color`, a six-digit hex value, at 14% opacity. */
export function getTint(color: string): string {
  return `${color}24`;
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const radius = { tile: 12, button: 14, card: 18, composer: 24, full: 999 } as const;
export const durationsMs = { fast: 120, normal: 200, slow: 320 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;
export const MAX_FONT_SCALE = 2;
/** For text that stays in place while the content beside it scrolls. */
export const MAX_PINNED_FONT_SCALE = 1.5;

/** Each name is both the PostScript name (iOS) and the file name (Android) of a bundled font. */
export const fonts = {
  regular: 'Inter-Regular',
  italic: 'Inter-Italic',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'JetBrainsMono-Regular',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  label: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24, letterSpacing: -0.1 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  code: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 20 },
} as const;
