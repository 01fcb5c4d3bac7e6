import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import { WelcomeContent } from '@/components/welcome/WelcomeContent';
import { ThemeProvider } from '@/contexts/ThemeContext';

/** Dark in both appearances, as the continuation of the splash screen. */
export function WelcomeScreen() {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider appearance="dark">
      {isFocused && <StatusBar style="light" />}
      <WelcomeContent />
    </ThemeProvider>
  );
}
