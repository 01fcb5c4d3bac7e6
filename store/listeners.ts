import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';

import { toApiError } from '@/services/api/apiError';
import { baseApi } from '@/services/api/baseApi';
import { tokenRejected } from '@/services/api/baseQuery';
import { refreshWeather, weatherApi } from '@/services/weather/weatherApi';

import { endSession, refreshEntitlement, syncAccount } from './sessionThunks';
import { selectLanguage } from './settingsSlice';
import type { AppDispatch, RootState } from './types';

function isReachable({ device }: RootState): boolean {
  return device.isOnline && device.isInForeground;
}

/** Requests that follow from a change of state, whichever screen is open. */
export function createListeners(): Middleware {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>();

  function onChange(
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

  onChange(isReachable, (dispatch, state) => {
    if (!isReachable(state)) return;
    dispatch(baseApi.internalActions.onOnline());
    dispatch(refreshWeather());
    void dispatch(refreshEntitlement());
    void dispatch(syncAccount());
  });
  onChange(
    ({ device }) => device.today,
    (dispatch) => dispatch(refreshWeather()),
  );
  // Requests that were refused under the previous plan or token are sent again.
  onChange(
    ({ session }) => JSON.stringify(session.entitlement),
    (dispatch) => dispatch(refreshWeather()),
  );
  onChange(
    ({ session }) => session.token,
    (dispatch) => dispatch(refreshWeather()),
  );
  onChange(selectLanguage, (dispatch) => dispatch(syncAccount()));

  return middleware;
}
