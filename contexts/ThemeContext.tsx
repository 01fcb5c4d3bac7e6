import { createContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { type Appearance, DARK_THEME, LIGHT_THEME, type Theme } from '@/constants/theme';

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
  );
}
