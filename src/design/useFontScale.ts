import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './tokens';

const MIN_ROW_WIDTH = 360;
const MIN_DECORATED_WIDTH = 260;

/** Lowers the limit for the text inside it, where the layout cannot scroll. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

export function useMaxFontScale(): number {
  return useContext(MaxFontScaleContext);
}

/** The factor by which the system's text size enlarges Atoll's text. */
export function useFontScale(): number {
  return Math.min(useMaxFontScale(), useWindowDimensions().fontScale);
}

/** Whether the screen, at the user's text size, is too narrow for text beside a second element. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_ROW_WIDTH;
}

/** Whether text is so large for the screen that it needs the room of decorative icons too. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_DECORATED_WIDTH;
}
