import { isEntitlementActive } from '@/domain/access';
import { api, type AuthSession } from '@/services/api/generated';
import { FRESH_REQUEST, UNTRACKED_REQUEST } from '@/services/api/requestOptions';

import {
  accountLoaded,
  entitlementChanged,
  entitlementExpiryAssumed,
  selectUserId,
  type SessionEndReason,
  sessionEnded,
  sessionStarted,
  tokenRestored,
} from './sessionSlice';
import { selectLanguage } from './settingsSlice';
import { stationChosen } from './stationSlice';
import type { AppThunk } from './types';

/** Asks the server for the entitlement. Resolves to false when no answer arrived. */
export function refreshEntitlement(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    // A request in flight may have been answered before the change that prompted this call.
    await dispatch(api.util.getRunningQueryThunk('getEntitlement', undefined));
    const { token } = getState().session;
    if (!token) return false;
    const result = await dispatch(api.endpoints.getEntitlement.initiate(undefined, FRESH_REQUEST));
    if (!result.isSuccess || getState().session.token !== token) return false;
    dispatch(entitlementChanged(result.data ?? null));
    return true;
  };
}

/** Once expiresAt has passed, takes the server's word, or expires the plan if it gives none. */
export function checkEntitlementExpiry(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { adapters }) => {
    const { entitlement } = getState().session;
    if (!entitlement || !isEntitlementActive(entitlement)) return;
    if (adapters.clock.now() < Date.parse(entitlement.expiresAt)) return;
    const isRefreshed = getState().device.isOnline && (await dispatch(refreshEntitlement()));
    if (isRefreshed || getState().session.entitlement !== entitlement) return;
    dispatch(entitlementExpiryAssumed());
  };
}

/** Sends this phone's station and language if they differ from the account's, and loads it. */
export function syncAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { session, station } = getState();
    if (!session.token || !session.user) return;
    const language = selectLanguage(getState());
    const changes = {
      ...(station.isChoiceUnsent && { lastStationId: station.currentStationId }),
      ...(language !== session.user.language && { language }),
    };
    const { data: user, error } = await (Object.keys(changes).length > 0
      ? dispatch(
          api.endpoints.updateAccount.initiate({ accountUpdate: changes }, UNTRACKED_REQUEST),
        )
      : dispatch(api.endpoints.getAccount.initiate(undefined, FRESH_REQUEST)));
    if (user && !error && getState().session.token === session.token) dispatch(accountLoaded(user));
  };
}

export function chooseStation(stationId: string): AppThunk {
  return (dispatch) => {
    dispatch(stationChosen(stationId));
    void dispatch(syncAccount());
  };
}

/** Takes the answer to a sign-in or sign-up. Resolves once the entitlement has been asked for. */
export function startSession(authSession: AuthSession): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters }) => {
    await adapters.tokenStore.writeToken(authSession.token);
    dispatch(sessionStarted(authSession));
    await dispatch(refreshEntitlement());
  };
}

/**
 * Forgets the session on this phone, which returns the app to Welcome. `userId` names the account
 * when a 401 may already have ended its session.
 */
export function endSession(reason: SessionEndReason, userId?: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { adapters }) => {
    const endedUserId = userId ?? selectUserId(getState());
    if (endedUserId) dispatch(sessionEnded({ reason, userId: endedUserId }));
    dispatch(api.util.resetApiState());
    // A token that stays behind is deleted by restoreSession at the next launch.
    await adapters.tokenStore.deleteToken().catch(adapters.crashReporter.recordError);
  };
}

/** Pairs the persisted user with the stored token, at launch. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { adapters }) => {
    const token = await adapters.tokenStore.readToken().catch((error: Error) => {
      adapters.crashReporter.recordError(error);
      return null;
    });
    const { user, tokenSuffix } = getState().session;
    if (user && token?.endsWith(tokenSuffix)) dispatch(tokenRestored(token));
    // The iOS keychain outlives a reinstall, and a restored backup has the user without the token.
    else if (token || user) await dispatch(endSession('tokenRejected'));
  };
}
