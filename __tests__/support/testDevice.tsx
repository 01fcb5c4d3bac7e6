import AsyncStorage from '@react-native-async-storage/async-storage';
import { View } from 'react-native';

import { createFakeApi } from '@/dev/fakeApi';
import { createFakeBilling } from '@/dev/fakes/billing';
import { createFakeReminders } from '@/dev/fakes/reminders';
import { createMemoryTokenStore } from '@/dev/fakes/tokenStore';

/** Noon on 26 August 2026 in Japan. */
export const DEFAULT_NOW = '2026-08-26T03:00:00Z';

beforeEach(async () => {
  jest.useFakeTimers({
    now: new Date(DEFAULT_NOW),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Lets responses, storage writes and the store's batched notifications complete. */
export async function flushPendingWork() {
  for (let round = 0; round < 5; round += 1) {
    await new Promise((resolve) => setImmediate(resolve));
    await jest.advanceTimersByTimeAsync(20);
  }
}

/** Exposes the picker's props, so that a test can confirm a date or read its limits. */
function DatePickerStub(props) {
  return <View testID="date-picker" {...props} />;
}

/** A phone's adapters, connected to a fake API. */
export function createTestDevice(adapterOverrides = {}) {
  const clock = { now: () => Date.now() };
  const api = createFakeApi({ clock });
  const adapters = {
    apiBaseUrl: 'https://api.example.com',
    fetch: api.fetch,
    createWebSocket: jest.fn(() => ({ send: jest.fn(), close: jest.fn() })),
    clock,
    tokenStore: createMemoryTokenStore(),
    billing: createFakeBilling(),
    crashReporter: { setUserId: jest.fn(), recordError: jest.fn() },
    fileSharing: { shareCsv: jest.fn(async () => undefined) },
    DatePicker: DatePickerStub,
    location: { getPosition: jest.fn(async () => ({ status: 'denied' })) },
    reminders: createFakeReminders(),
    ...adapterOverrides,
  };
  return { api, adapters };
}
