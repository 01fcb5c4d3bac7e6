import { configureStore, type Store } from '@reduxjs/toolkit';
import { type Persistor, persistStore } from 'redux-persist';

import type { Adapters } from '@/services/adapters';
import { baseApi } from '@/services/api/baseApi';
import { ResponseCache } from '@/services/cache/responseCache';
import type { Services } from '@/services/services';
import { getKeyStationId, STATIONS_RESOURCE } from '@/services/weather/resources';
import { weatherApi } from '@/services/weather/weatherApi';

import { createCrashReporting } from './crashReporting';
import { deviceChanged } from './deviceSlice';
import { readDeviceSettings } from './deviceThunks';
import { createListeners } from './listeners';
import { createRootReducer } from './rootReducer';
import { selectSavedStationIds } from './savedSimulations/selectors';
import { refreshEntitlement, restoreSession, syncAccount } from './sessionThunks';
import type { AppDispatch, RootState } from './types';
import { createUserDataStorage } from './userDataStorage';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

function waitForRehydration(store: Store): Promise<Persistor> {
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}

/** Resolves once the stored state, token and station list have been read, without the network. */
export async function createAppStore(adapters: Adapters): Promise<AppStore> {
  const responseCache = new ResponseCache((key) => {
    const stationId = getKeyStationId(key);
    return stationId === null || selectSavedStationIds(store.getState()).includes(stationId);
  });
  const services: Services = { adapters, responseCache };

  const storage = createUserDataStorage(responseCache, {
    onReadError(error) {
      adapters.crashReporter.recordError(error);
      store.dispatch(deviceChanged({ isStorageUnreadable: true }));
    },
    onWriteSettled(error) {
      const isStorageFull = error !== null;
      if (isStorageFull === store.getState().device.isStorageFull) return;
      if (error) adapters.crashReporter.recordError(error);
      store.dispatch(deviceChanged({ isStorageFull }));
    },
  });

  const store: AppStore = configureStore({
    reducer: createRootReducer(storage),
    middleware: (getDefaultMiddleware) =>
      // Both checks walk years of daily values on every action, and redux-persist fails one.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListeners(), createCrashReporting(adapters.crashReporter))
        .concat(baseApi.middleware, weatherApi.middleware),
  });

  store.dispatch(readDeviceSettings());
  await waitForRehydration(store);
  await Promise.all([
    store.dispatch(restoreSession()),
    // The first frame names the current station.
    store.dispatch(weatherApi.endpoints.getEntry.initiate(STATIONS_RESOURCE)),
  ]);
  void store.dispatch(refreshEntitlement());
  void store.dispatch(syncAccount());
  return store;
}
