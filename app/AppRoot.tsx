import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary } from '@/components/crash/ErrorBoundary';
import { ToastProvider } from '@/components/ui/ToastProvider';
import { AdaptersContext } from '@/contexts/AdaptersContext';
import type { Adapters } from '@/services/adapters';
import type { AppStore } from '@/store/createAppStore';

import { AppNavigation } from './AppNavigation';
import { SettingsProvider } from './SettingsProvider';

interface AppRootProps {
  adapters: Adapters;
  store: AppStore;
}

export function AppRoot({ adapters, store }: AppRootProps) {
  return (
    <AdaptersContext value={adapters}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <SettingsProvider>
                <ErrorBoundary>
                  <ToastProvider>
                    <AppNavigation />
                  </ToastProvider>
                </ErrorBoundary>
              </SettingsProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </AdaptersContext>
  );
}
