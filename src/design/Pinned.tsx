import type { ReactElement, ReactNode } from 'react';
import { MAX_PINNED_FONT_SCALE } from './tokens';
import { MaxFontScaleContext } from './useFontScale';

/** Limits the text size of controls that stay in place, so that content keeps room to scroll. */
export function Pinned({ children }: { children: ReactNode }): ReactElement {
  return <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
