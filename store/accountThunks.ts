/** Each thunk but signOut rejects with an ApiError. */
import { type Credentials, normalizeEmail } from '@/domain/credentials';
import { api } from '@/services/api/generated';
import { UNTRACKED_REQUEST } from '@/services/api/requestOptions';

import { endSession, startSession } from './sessionThunks';
import { selectLanguage } from './settingsSlice';
import type { AppThunk } from './types';
import { trackEvent } from './usageEventThunks';

export const SIGN_OUT_TIMEOUT_MS = 3000;

export function signUp({ email, password }: Credentials): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const language = selectLanguage(getState());
    const signUpRequest = { email: normalizeEmail(email), password, language };
    const request = dispatch(api.endpoints.signUp.initiate({ signUpRequest }, UNTRACKED_REQUEST));
    await dispatch(startSession(await request.unwrap()));
    dispatch(trackEvent('signed_up'));
  };
}

export function signIn({ email, password }: Credentials): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const signInRequest = { email: normalizeEmail(email), password };
    const request = dispatch(api.endpoints.signIn.initiate({ signInRequest }, UNTRACKED_REQUEST));
    await dispatch(startSession(await request.unwrap()));
    dispatch(trackEvent('signed_in'));
  };
}

/** Ends the session on this phone even if the server cannot be reached to revoke its token. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = getState().session.user?.userId;
    const request = dispatch(api.endpoints.signOut.initiate(undefined, UNTRACKED_REQUEST));
    const timer = setTimeout(() => request.abort(), SIGN_OUT_TIMEOUT_MS);
    await request;
    clearTimeout(timer);
    await dispatch(endSession('signedOut', userId));
  };
}

export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(api.endpoints.deleteAccount.initiate(undefined, UNTRACKED_REQUEST)).unwrap();
    await dispatch(endSession('accountDeleted'));
  };
}

export function resendConfirmation(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(
      api.endpoints.resendConfirmation.initiate(undefined, UNTRACKED_REQUEST),
    ).unwrap();
  };
}

export function requestPasswordReset(email: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const language = selectLanguage(getState());
    const passwordResetRequest = { email: normalizeEmail(email), language };
    await dispatch(
      api.endpoints.requestPasswordReset.initiate({ passwordResetRequest }, UNTRACKED_REQUEST),
    ).unwrap();
  };
}
