import { createContext, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { type Appearance, DARK_THEME, LIGHT_THEME, type Theme } from '@/constants/theme';

const NARROW_WIDTH_LIMIT = 370;

export const ThemeContext = createContext<Theme>(LIGHT_THEME);
/** A context, so that each text does not subscribe to the window's dimensions. */
export const NarrowLayoutContext = createContext(false);

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const { width, fontScale } = useWindowDimensions();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      <NarrowLayoutContext value={width / fontScale < NARROW_WIDTH_LIMIT}>
        {children}
      </NarrowLayoutContext>
    </ThemeContext>
  );
}
