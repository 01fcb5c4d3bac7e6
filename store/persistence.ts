import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  type MigrationManifest,
  type PersistedState,
  persistReducer,
  type Storage,
} from 'redux-persist';
import * as valibot from 'valibot';

import type { ResponseCache } from '@/services/cache/responseCache';

const EVICTION_STEP_BYTES = 500_000;

/** How one slice is stored. Each slice has its own row, so damage to one leaves the others. */
export interface PersistedFormat<State> {
  key: string;
  version: number;
  /** The migration under version N turns a state of version N - 1 into one of version N. */
  migrations?: MigrationManifest;
  /** Its entries are the stored fields. A state that fails it is replaced by the initial state. */
  schema: valibot.GenericSchema<unknown, Partial<State>> & { entries: valibot.ObjectEntries };
}

/** AsyncStorage that gives up cached responses when there is no room for the user's data. */
export function createUserDataStorage(responseCache: ResponseCache): Storage {
  async function setItem(key: string, value: string): Promise<void> {
    try {
      await AsyncStorage.setItem(key, value);
    } catch (error) {
      if (!(await responseCache.evictBytes(EVICTION_STEP_BYTES))) throw error;
      await setItem(key, value);
    }
  }
  return {
    getItem: (key: string) => AsyncStorage.getItem(key),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
    setItem,
  };
}

export function persistSlice<State>(
  reducer: Reducer<State>,
  { key, version, migrations = {}, schema }: PersistedFormat<State>,
  storage: Storage,
  onWriteError: (error: Error) => void,
): Reducer<State> {
  const runMigrations = createMigrate(migrations);

  async function migrate(storedState: PersistedState): Promise<PersistedState> {
    const migratedState = await runMigrations(storedState, version);
    const result = valibot.safeParse(schema, migratedState);
    return migratedState && result.success
      ? { ...result.output, _persist: migratedState._persist }
      : undefined;
  }

  const config = {
    key,
    version,
    storage,
    migrate,
    whitelist: Object.keys(schema.entries),
    writeFailHandler: onWriteError,
    // After the default timeout of 5 s, a slow read would be overwritten by the initial state.
    timeout: 0,
  };
  // The cast hides redux-persist's private `_persist` field from the state type.
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}
