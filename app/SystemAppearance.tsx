import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance as NativeAppearance } from 'react-native';

import type { Appearance } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** Applies the theme to what the system draws: status bar, window, dialogs and share sheet. */
export function SystemAppearance({ appearance }: { appearance: Appearance }) {
  const { colors, isDark } = useTheme();

  useEffect(() => {
    // React Native Web has no setColorScheme.
    NativeAppearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
