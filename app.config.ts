import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Minoribi',
  slug: 'minoribi',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  extra: { apiBaseUrl: process.env.API_BASE_URL },
};

export default config;
