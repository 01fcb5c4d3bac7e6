import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { STATION_IDS, TEST_EMAILS } from '@/dev/fakeApi';
import { STATIONS_RESOURCE } from '@/services/weather/resources';
import { weatherApi } from '@/services/weather/weatherApi';
import { createAppStore } from '@/store/createAppStore';
import { deviceChanged } from '@/store/deviceSlice';
import {
  checkEntitlementExpiry,
  chooseStation,
  refreshEntitlement,
  startSession,
} from '@/store/sessionThunks';
import { languageChanged, selectLanguage } from '@/store/settingsSlice';
import { selectCurrentStation } from '@/store/stationSelectors';

import { createTestDevice, flushPendingWork } from '../support/testDevice';

const EMAIL = TEST_EMAILS.all;
const EXPIRES_AT = '2026-09-01T00:00:00Z';

async function signInAtOsaka() {
  const { api, adapters } = createTestDevice();
  api.setEntitlement(EMAIL, { scope: 'all', expiresAt: EXPIRES_AT });
  const store = await createAppStore(adapters);
  await store.dispatch(startSession(api.createSession(EMAIL)));
  store.dispatch(chooseStation(STATION_IDS.osaka));
  await flushPendingWork();
  return { api, adapters, store };
}

describe('launch', () => {
  test('restores the session without a connection', async () => {
    const { api, adapters, store } = await signInAtOsaka();
    api.setOffline(true);
    expect((await createAppStore(adapters)).getState().session).toEqual(store.getState().session);
  });

  test('knows the current station before the first render', async () => {
    const { adapters, store } = await signInAtOsaka();
    await store.dispatch(weatherApi.endpoints.revalidateEntry.initiate(STATIONS_RESOURCE));
    await flushPendingWork();
    const state = (await createAppStore(adapters)).getState();
    expect(selectCurrentStation(state).id).toBe(STATION_IDS.osaka);
  });

  test('deletes a keychain token that outlived a reinstall', async () => {
    const { adapters } = await signInAtOsaka();
    await AsyncStorage.clear();
    await createAppStore(adapters);
    expect(await adapters.tokenStore.readToken()).toBeNull();
  });

  test('signs out a restored backup that has no token', async () => {
    const { adapters } = await signInAtOsaka();
    await adapters.tokenStore.deleteToken();
    expect((await createAppStore(adapters)).getState().session.user).toBeNull();
  });

  test("takes the first supported language of the system's list", async () => {
    getLocales.mockReturnValueOnce([{ languageCode: 'vi' }, { languageCode: 'ja' }]);
    expect(selectLanguage((await createAppStore(createTestDevice().adapters)).getState())).toBe(
      'ja',
    );
  });
});

describe('a 401', () => {
  test('ends the session', async () => {
    const { api, store } = await signInAtOsaka();
    api.revokeSessions(EMAIL);
    void store.dispatch(refreshEntitlement());
    await flushPendingWork();
    expect(store.getState().session).toMatchObject({ token: null, user: null, hasStarted: false });
  });

  test('to an earlier token leaves the current session', async () => {
    const { api, store } = await signInAtOsaka();
    api.revokeSessions(EMAIL);
    api.hangRoute('GET /entitlement');
    void store.dispatch(refreshEntitlement());
    await flushPendingWork();
    void store.dispatch(startSession(api.createSession(TEST_EMAILS.tokyo)));
    await flushPendingWork();
    api.restoreRoute('GET /entitlement');
    await flushPendingWork();
    expect(store.getState().session.user.email).toBe(TEST_EMAILS.tokyo);
  });
});

describe('at expiresAt', () => {
  test('a renewed plan keeps the station', async () => {
    const { api, store } = await signInAtOsaka();
    api.setEntitlement(EMAIL, { scope: 'all', expiresAt: '2027-09-01T00:00:00Z' });
    jest.setSystemTime(new Date(EXPIRES_AT));
    await store.dispatch(checkEntitlementExpiry());
    expect(store.getState().station.currentStationId).toBe(STATION_IDS.osaka);
  });

  test('offline, the plan expires', async () => {
    const { api, store } = await signInAtOsaka();
    api.setOffline(true);
    jest.setSystemTime(new Date(EXPIRES_AT));
    await store.dispatch(checkEntitlementExpiry());
    expect(store.getState().session.entitlement.status).toBe('expired');
  });

  test('a plan that the server calls expired resets the station', async () => {
    const { store } = await signInAtOsaka();
    jest.setSystemTime(new Date(EXPIRES_AT));
    await store.dispatch(checkEntitlementExpiry());
    expect(store.getState().station.currentStationId).toBeNull();
  });
});

describe('the account', () => {
  test('carries the chosen station to another phone', async () => {
    const { api } = await signInAtOsaka();
    await AsyncStorage.clear();
    const otherStore = await createAppStore(createTestDevice({ fetch: api.fetch }).adapters);
    await otherStore.dispatch(startSession(api.createSession(EMAIL)));
    expect(otherStore.getState().station.currentStationId).toBe(STATION_IDS.osaka);
  });

  test('receives a station chosen offline once the connection returns', async () => {
    const { api, store } = await signInAtOsaka();
    api.setOffline(true);
    store.dispatch(deviceChanged({ isOnline: false }));
    store.dispatch(chooseStation(STATION_IDS.sapporo));
    await flushPendingWork();
    api.setOffline(false);
    store.dispatch(deviceChanged({ isOnline: true }));
    await flushPendingWork();
    expect(api.findAccount(EMAIL).profile.lastStationId).toBe(STATION_IDS.sapporo);
  });

  test('receives a change of language, for its mail', async () => {
    const { api, store } = await signInAtOsaka();
    store.dispatch(languageChanged('ja'));
    await flushPendingWork();
    expect(api.findAccount(EMAIL).profile.language).toBe('ja');
  });
});
