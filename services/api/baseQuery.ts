import { createAction } from '@reduxjs/toolkit';
import {
  type BaseQueryFn,
  type FetchArgs,
  fetchBaseQuery,
  type FetchBaseQueryMeta,
} from '@reduxjs/toolkit/query';

import type { Services } from '../services';
import { type ApiError, createApiError } from './apiError';

export const REQUEST_TIMEOUT_MS = 15_000;

/** The server answered 401 to the session token that is still in use. */
export const tokenRejected = createAction('api/tokenRejected');

interface StateWithToken {
  session: { token: string | null };
}

export const baseQuery: BaseQueryFn<
  FetchArgs,
  unknown,
  ApiError,
  object,
  FetchBaseQueryMeta
> = async (fetchArgs, queryApi) => {
  const { adapters } = queryApi.extra as Services;
  const getToken = (): string | null => (queryApi.getState() as StateWithToken).session.token;
  const token = getToken();
  const sendRequest = fetchBaseQuery({
    baseUrl: adapters.apiBaseUrl,
    fetchFn: adapters.fetch,
    timeout: REQUEST_TIMEOUT_MS,
    prepareHeaders: (headers) => {
      if (token) headers.set('Authorization', `Bearer ${token}`);
    },
    validateStatus: (response) => response.ok || response.status === 304,
  });

  const { data, error, meta } = await sendRequest(fetchArgs, queryApi, {});
  if (!error) return { data, meta };

  const apiError = createApiError(error, meta?.request, meta?.response);
  const isTokenRejected = apiError.status === 401 && apiError.code !== 'invalid_credentials';
  if (isTokenRejected && token && token === getToken()) queryApi.dispatch(tokenRejected());
  return { error: apiError, meta };
};
