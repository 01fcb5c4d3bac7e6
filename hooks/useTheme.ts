import { useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from '@/constants/theme';
import { ThemeContext } from '@/contexts/ThemeContext';

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one stylesheet per theme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
