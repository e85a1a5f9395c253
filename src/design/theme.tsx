import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './tokens';

const ColorsContext = createContext<Colors>(darkColors);

interface ThemeProviderProps {
  preference?: 'system' | 'light' | 'dark';
  children: ReactNode;
}

export function ThemeProvider({
  preference = 'system',
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <ColorsContext value={isDark ? darkColors : lightColors}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ColorsContext>
  );
}

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** Returns a hook that gives the style sheet of the current theme, created once per theme. */
export function createThemedStyles<Styles>(createStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByColors = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    const styles = stylesByColors.get(colors) ?? createStyles(colors);
    stylesByColors.set(colors, styles);
    return styles;
  };
}
