import type { Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  type MigrationManifest,
  type PersistedState,
  persistReducer,
  type Storage,
} from 'redux-persist';
import * as valibot from 'valibot';

/** How one slice is stored. Each slice has its own row, so damage to one leaves the others. */
export interface PersistedFormat<State> {
  key: string;
  version: number;
  /** The migration under version N turns a state of version N - 1 into one of version N. */
  migrations?: MigrationManifest;
  /** Its entries are the stored fields. A state that fails it is replaced by the initial state. */
  schema: valibot.GenericSchema<unknown, Partial<State>> & { entries: valibot.ObjectEntries };
}

export function persistSlice<State>(
  reducer: Reducer<State>,
  { key, version, migrations = {}, schema }: PersistedFormat<State>,
  storage: Storage,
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
    // After the default timeout of 5 s, a slow read would be overwritten by the initial state.
    timeout: 0,
  };
  // The cast hides redux-persist's private `_persist` field from the state type.
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}
