import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import type { Storage } from 'redux-persist';

import { baseApi } from '@/services/api/baseApi';
import { weatherApi } from '@/services/weather/weatherApi';

import { deviceReducer } from './deviceSlice';
import { type PersistedFormat, persistSlice } from './persistence';
import { purchaseReducer } from './purchaseSlice';
import { savedResultsFormat, savedResultsReducer } from './savedSimulations/resultsSlice';
import { savedSimulationsFormat, savedSimulationsReducer } from './savedSimulations/slice';
import { searchReducer } from './searchSlice';
import { sessionFormat, sessionReducer } from './sessionSlice';
import { settingsFormat, settingsReducer } from './settingsSlice';
import { signInReducer } from './signInSlice';
import { simulatorReducer } from './simulatorSlice';
import { stationFormat, stationReducer } from './stationSlice';
import { usageEventsFormat, usageEventsReducer } from './usageEventsSlice';

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- RootState is inferred from it.
export function createRootReducer(storage: Storage) {
  function persist<State>(reducer: Reducer<State>, format: PersistedFormat<State>): Reducer<State> {
    return persistSlice(reducer, format, storage);
  }

  return combineReducers({
    settings: persist(settingsReducer, settingsFormat),
    session: persist(sessionReducer, sessionFormat),
    station: persist(stationReducer, stationFormat),
    savedSimulations: persist(savedSimulationsReducer, savedSimulationsFormat),
    savedResults: persist(savedResultsReducer, savedResultsFormat),
    usageEvents: persist(usageEventsReducer, usageEventsFormat),
    device: deviceReducer,
    search: searchReducer,
    simulator: simulatorReducer,
    signIn: signInReducer,
    purchase: purchaseReducer,
    [baseApi.reducerPath]: baseApi.reducer,
    [weatherApi.reducerPath]: weatherApi.reducer,
  });
}
