import AsyncStorage from '@react-native-async-storage/async-storage';

import { TEST_EMAILS } from '@/dev/fakeApi';
import { ResponseCache } from '@/services/cache/responseCache';
import { createAppStore } from '@/store/createAppStore';
import { selectTrialSimulations } from '@/store/savedSimulations/selectors';
import { trialSimulationChanged } from '@/store/savedSimulations/slice';
import { trialStarted } from '@/store/sessionSlice';
import { endSession, startSession } from '@/store/sessionThunks';
import { appearanceChanged } from '@/store/settingsSlice';
import { createUserDataStorage } from '@/store/userDataStorage';

import { createChange } from '../saved/fixtures';
import { createTestDevice, flushPendingWork } from '../support/testDevice';

const STORAGE_ERROR = new Error('disk I/O error');
const getItem = AsyncStorage.getItem.getMockImplementation();
const setItem = AsyncStorage.setItem.getMockImplementation();

function failReads(failingKey) {
  AsyncStorage.getItem.mockImplementation((key) =>
    key === failingKey ? Promise.reject(STORAGE_ERROR) : getItem(key),
  );
}

function failWrites() {
  AsyncStorage.setItem.mockRejectedValue(STORAGE_ERROR);
}

function restoreStorage() {
  AsyncStorage.getItem.mockImplementation(getItem);
  AsyncStorage.setItem.mockImplementation(setItem);
}

afterEach(restoreStorage);

async function launchStore(adapters) {
  const store = await createAppStore(adapters);
  await flushPendingWork();
  return store;
}

async function dispatchAndFlush(store, action) {
  await store.dispatch(action);
  await flushPendingWork();
}

describe('a row that cannot be read at launch', () => {
  async function launchWithUnreadableSimulations() {
    const { adapters } = createTestDevice();
    const firstStore = await launchStore(adapters);
    await dispatchAndFlush(firstStore, trialSimulationChanged(createChange('create')));
    failReads('persist:savedSimulations');
    const store = await launchStore(adapters);
    restoreStorage();
    return { adapters, store };
  }

  test('is intact at the next launch', async () => {
    const { adapters } = await launchWithUnreadableSimulations();
    expect(selectTrialSimulations((await launchStore(adapters)).getState())).toHaveLength(1);
  });

  test('marks the storage as unreadable', async () => {
    const { store } = await launchWithUnreadableSimulations();
    expect(store.getState().device.isStorageUnreadable).toBe(true);
  });
});

describe('a failed write', () => {
  async function createStorageWithCache() {
    const cache = new ResponseCache(() => false);
    await cache.writeEntry({ key: 'stations', fetchedAt: 1, etag: null, payload: [] });
    const listener = { onReadError: jest.fn(), onWriteSettled: jest.fn() };
    AsyncStorage.setItem.mockRejectedValueOnce(STORAGE_ERROR);
    return { cache, storage: createUserDataStorage(cache, listener) };
  }

  test('evicts the cache and is retried', async () => {
    const { cache, storage } = await createStorageWithCache();
    await storage.setItem('persist:plot', 'saved');
    expect(await AsyncStorage.getItem('persist:plot')).toBe('saved');
    expect(await cache.readEntry('stations')).toBeNull();
  });

  test('does not overwrite a later value when it is retried', async () => {
    const { storage } = await createStorageWithCache();
    await Promise.all([
      storage.setItem('persist:plot', 'old'),
      storage.setItem('persist:plot', 'new'),
    ]);
    expect(await AsyncStorage.getItem('persist:plot')).toBe('new');
  });
});

describe('a full device', () => {
  async function saveOnFullDevice() {
    const { adapters } = createTestDevice();
    const store = await launchStore(adapters);
    failWrites();
    await dispatchAndFlush(store, trialSimulationChanged(createChange('create')));
    return { adapters, store };
  }

  test('marks the storage as full', async () => {
    const { store } = await saveOnFullDevice();
    expect(store.getState().device.isStorageFull).toBe(true);
  });

  test('is no longer marked once a write succeeds', async () => {
    const { store } = await saveOnFullDevice();
    restoreStorage();
    await dispatchAndFlush(store, appearanceChanged('dark'));
    expect(store.getState().device.isStorageFull).toBe(false);
  });

  test('stores the failed row with the next write of any row', async () => {
    const { adapters, store } = await saveOnFullDevice();
    restoreStorage();
    await dispatchAndFlush(store, trialStarted());
    expect(selectTrialSimulations((await launchStore(adapters)).getState())).toHaveLength(1);
  });

  test("does not pair the previous account's state with the next account's token", async () => {
    const { adapters, api } = createTestDevice();
    const store = await launchStore(adapters);
    await dispatchAndFlush(store, startSession(api.createSession(TEST_EMAILS.all)));
    failWrites();
    await dispatchAndFlush(store, endSession('signedOut'));
    await dispatchAndFlush(store, startSession(api.createSession(TEST_EMAILS.tokyo)));
    expect((await createAppStore(adapters)).getState().session.user).toBeNull();
  });
});
