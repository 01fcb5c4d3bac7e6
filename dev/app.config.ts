import type { ExpoConfig } from 'expo/config';

/** Runs in Expo Go and in a browser, neither of which applies the release's native settings. */
const config: ExpoConfig = {
  name: 'Minoribi (dev)',
  slug: 'minoribi',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};

export default config;
