import { useWindowDimensions } from 'react-native';

const MIN_ROW_WIDTH = 360;

/** Whether the screen, at the user's text size, is too narrow for text beside a second element. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
