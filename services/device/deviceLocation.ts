import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Location } from '../adapters';

/** Stations are about 20 km apart, so a recent, coarse fix is enough and saves the wait for GPS. */
const LAST_KNOWN_LIMITS = { maxAge: 300_000, requiredAccuracy: 3_000 };

export const deviceLocation: Location = {
  async getPosition() {
    try {
      const { granted } = await requestForegroundPermissionsAsync();
      if (!granted) return { status: 'denied' };
      const { coords } =
        (await getLastKnownPositionAsync(LAST_KNOWN_LIMITS)) ??
        (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
      return { status: 'granted', lat: coords.latitude, lon: coords.longitude };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
