import { getApps } from '@react-native-firebase/app';
import * as Crashlytics from '@react-native-firebase/crashlytics';
import * as Location from 'expo-location';
import { shareAsync } from 'expo-sharing';

import { createCrashlyticsReporter } from '@/services/device/crashlyticsReporter';
import { deviceLocation } from '@/services/device/deviceLocation';
import { secureTokenStore } from '@/services/device/secureTokenStore';
import { shareSheet } from '@/services/device/shareSheet';

const mockContentByUri = new Map();

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => [{}]) }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'instance',
  setUserId: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('expo-location');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(directory, name) {
    const uri = `${directory}/${name}`;
    return { uri, create: jest.fn(), write: (content) => mockContentByUri.set(uri, content) };
  },
}));
jest.mock('expo-secure-store', () => {
  const valueByKey = new Map();
  return {
    getItemAsync: async (key) => valueByKey.get(key) ?? null,
    setItemAsync: async (key, value) => valueByKey.set(key, value),
    deleteItemAsync: async (key) => valueByKey.delete(key),
  };
});

beforeEach(() => jest.clearAllMocks());

describe('the secure token store', () => {
  test('returns the written token', async () => {
    await secureTokenStore.writeToken('token');
    expect(await secureTokenStore.readToken()).toBe('token');
  });

  test('returns null after deletion', async () => {
    await secureTokenStore.writeToken('token');
    await secureTokenStore.deleteToken();
    expect(await secureTokenStore.readToken()).toBeNull();
  });
});

describe('the share sheet', () => {
  test('shares a file that holds the content', async () => {
    await shareSheet.shareCsv({ fileName: '横浜.csv', content: 'date' });
    expect(mockContentByUri.get(shareAsync.mock.calls[0][0])).toBe('date');
  });

  test('keeps a file name with separators inside the cache directory', async () => {
    await shareSheet.shareCsv({ fileName: '../Plot A/2.csv', content: '' });
    expect(shareAsync.mock.calls[0][0]).toBe('file:///cache/.._Plot_A_2.csv');
  });
});

describe('the location', () => {
  beforeEach(() => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
  });

  test('is the current position', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 35, longitude: 139 },
    });
    expect(await deviceLocation.getPosition()).toEqual({ status: 'granted', lat: 35, lon: 139 });
  });

  test('is denied without permission', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await deviceLocation.getPosition()).toEqual({ status: 'denied' });
  });

  test('is unavailable when location services are off', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
    expect(await deviceLocation.getPosition()).toEqual({ status: 'unavailable' });
  });
});

describe('the crash reporter', () => {
  const error = new Error('render failed');

  test('records a non-fatal error', () => {
    createCrashlyticsReporter().recordError(error);
    expect(Crashlytics.recordError).toHaveBeenCalledWith('instance', error);
  });

  test('clears the user id with an empty string', () => {
    createCrashlyticsReporter().setUserId(null);
    expect(Crashlytics.setUserId).toHaveBeenCalledWith('instance', '');
  });

  test('reports nothing in a build without a Firebase app', () => {
    getApps.mockReturnValueOnce([]);
    createCrashlyticsReporter().recordError(error);
    expect(Crashlytics.recordError).not.toHaveBeenCalled();
  });
});
