import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Adapters } from '@/services/adapters';

import { App } from './App';

/** Starts the app. The splash screen stays until the stored state and the fonts are ready. */
export function registerApp(adapters: Adapters): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App adapters={adapters} />);
}
