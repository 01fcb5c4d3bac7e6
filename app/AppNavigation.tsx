import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '@/hooks/useTheme';

import { BackgroundTasks } from './BackgroundTasks';
import { RootNavigator } from './RootNavigator';

export function AppNavigation() {
  const { colors, isDark } = useTheme();
  // The navigator's own background shows between two screens during a transition.
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors.background, isDark],
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      <RootNavigator />
      <BackgroundTasks />
    </NavigationContainer>
  );
}
