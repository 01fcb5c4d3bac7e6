import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import '@/index';

import { waitForIdle } from '../support/waitForIdle';
import { createTestDevice } from '../support/testDevice';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
  requireNativeModule: () => ({ addListener: () => ({ remove: jest.fn() }) }),
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: { apiBaseUrl: 'https://api.example.com' } } },
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: () => null,
  dismissAllNotificationsAsync: async () => undefined,
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getAllScheduledNotificationsAsync: async () => [],
  getPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-firebase/app', () => ({ getApps: () => [] }));
jest.mock('@react-native-firebase/crashlytics', () => ({}));

function renderRegisteredApp() {
  globalThis.fetch = jest.fn(createTestDevice().api.fetch);
  globalThis.WebSocket = jest.fn(() => ({ close: jest.fn() }));
  const [[RootComponent]] = registerRootComponent.mock.calls;
  SplashScreen.hide.mockClear();
  render(<RootComponent />);
}

test('a fresh install opens Welcome', async () => {
  renderRegisteredApp();
  await waitForIdle();
  expect(screen.getByRole('button', { name: 'Try without an account' })).toBeOnTheScreen();
});

test('requests go to the configured address', async () => {
  renderRegisteredApp();
  await waitForIdle();
  expect(fetch.mock.calls[0][0].url).toBe('https://api.example.com/stations');
});

test('the splash screen stays until the stored state has been read', async () => {
  renderRegisteredApp();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  await waitForIdle();
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
