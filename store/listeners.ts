import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';

import { toApiError } from '@/services/api/apiError';
import { baseApi } from '@/services/api/baseApi';
import { tokenRejected } from '@/services/api/baseQuery';
import { refreshWeather, weatherApi } from '@/services/weather/weatherApi';

import { selectIsReachable } from './deviceSlice';
import { endSession, refreshEntitlement, syncAccount } from './sessionThunks';
import { selectLanguage } from './settingsSlice';
import type { AppDispatch, RootState } from './types';

/** Requests that follow from a change of state, whichever screen is open. */
export function createListeners(): Middleware {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>();

  function listenForChange(
    select: (state: RootState) => unknown,
    effect: (dispatch: AppDispatch, state: RootState) => unknown,
  ): void {
    startListening({
      predicate: (_action, state, previousState) => select(state) !== select(previousState),
      effect: (_action, { dispatch, getState }) => void effect(dispatch, getState()),
    });
  }

  startListening({
    actionCreator: tokenRejected,
    effect: (_action, { dispatch }) => dispatch(endSession('tokenRejected')),
  });

  startListening({
    matcher: weatherApi.endpoints.revalidateEntry.matchRejected,
    async effect(action, { dispatch }) {
      if (toApiError(action.payload).code === 'station_locked')
        await dispatch(refreshEntitlement());
    },
  });

  listenForChange(selectIsReachable, (dispatch, state) => {
    if (!selectIsReachable(state)) return;
    dispatch(baseApi.internalActions.onOnline());
    dispatch(refreshWeather());
    void dispatch(refreshEntitlement());
    void dispatch(syncAccount());
  });
  listenForChange(
    ({ device }) => device.today,
    (dispatch) => dispatch(refreshWeather()),
  );
  // Requests that were refused under the previous plan or token are sent again.
  listenForChange(
    ({ session }) => JSON.stringify(session.entitlement),
    (dispatch) => dispatch(refreshWeather()),
  );
  listenForChange(
    ({ session }) => session.token,
    (dispatch) => dispatch(refreshWeather()),
  );
  listenForChange(selectLanguage, (dispatch) => dispatch(syncAccount()));

  return middleware;
}
