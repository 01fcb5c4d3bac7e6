import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import * as valibot from 'valibot';

import { createAppStore } from '@/store/createAppStore';
import { persistSlice } from '@/store/persistence';
import { trialStarted } from '@/store/sessionSlice';
import { startSession } from '@/store/sessionThunks';
import { appearanceChanged } from '@/store/settingsSlice';

import { createTestDevice, flushPendingWork } from '../support/testDevice';

async function launchWithDarkTrial() {
  const { adapters } = createTestDevice();
  const store = await createAppStore(adapters);
  store.dispatch(trialStarted());
  store.dispatch(appearanceChanged('dark'));
  await flushPendingWork();
  return { adapters, store };
}

test('settings survive a restart', async () => {
  const { adapters } = await launchWithDarkTrial();
  expect((await createAppStore(adapters)).getState().settings.appearance).toBe('dark');
});

test('a slice with an invalid value is reset and the others are kept', async () => {
  const { adapters } = await launchWithDarkTrial();
  const storedText = await AsyncStorage.getItem('persist:settings');
  await AsyncStorage.setItem('persist:settings', storedText.replace('dark', 'sepia'));
  const { settings, session } = (await createAppStore(adapters)).getState();
  expect([settings.appearance, session.hasStarted]).toEqual(['system', true]);
});

test('the session token is never written to AsyncStorage', async () => {
  const { adapters, api } = createTestDevice();
  const authSession = api.createSession('all@example.com');
  await (await createAppStore(adapters)).dispatch(startSession(authSession));
  await flushPendingWork();
  const storedText = await AsyncStorage.getItem('persist:session');
  expect(storedText).toContain('all@example.com');
  expect(storedText).not.toContain(authSession.token);
});

test('an older version is migrated before it is validated', async () => {
  await AsyncStorage.setItem(
    'persist:plot',
    JSON.stringify({ title: '"East"', _persist: '{"version":1}' }),
  );
  const format = {
    key: 'plot',
    version: 2,
    migrations: { 2: ({ title, ...rest }) => ({ ...rest, name: title }) },
    schema: valibot.object({ name: valibot.string() }),
  };
  const reducer = persistSlice((state = { name: '' }) => state, format, AsyncStorage);
  const store = configureStore({ reducer, middleware: () => [] });
  await new Promise((resolve) => persistStore(store, null, resolve));
  expect(store.getState().name).toBe('East');
});
