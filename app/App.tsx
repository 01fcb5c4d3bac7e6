import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { FONT_SOURCES } from '@/constants/fonts';
import type { Adapters } from '@/services/adapters';
import { type AppStore, createAppStore } from '@/store/createAppStore';

import { AppRoot } from './AppRoot';

export function App({ adapters }: { adapters: Adapters }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [store, setStore] = useState<AppStore | null>(null);
  // Without its own fonts the app is still usable in the system's.
  const isReady = store !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void createAppStore(adapters).then(setStore);
  }, [adapters]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady ? <AppRoot adapters={adapters} store={store} /> : null;
}
