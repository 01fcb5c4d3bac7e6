import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';
import * as valibot from 'valibot';

export interface ApiError {
  /** The server's code, or `offline`, `timeout` or `server_error` when it sent none. */
  code: string;
  /** The HTTP status, or null when no response arrived. */
  status: number | null;
  /** The Retry-After header of a 429 response. */
  retryAfterSeconds: number | null;
}

export const UNEXPECTED_ERROR: ApiError = {
  code: 'server_error',
  status: null,
  retryAfterSeconds: null,
};

const errorBodySchema = valibot.object({ code: valibot.string() });

export function createApiError(
  error: FetchBaseQueryError,
  request: Request | undefined,
  response: Response | undefined,
): ApiError {
  // The phone's fetch reports an abort as a plain network error, so the signal tells them apart.
  if (error.status === 'TIMEOUT_ERROR' || request?.signal.aborted) {
    return { ...UNEXPECTED_ERROR, code: 'timeout' };
  }
  if (!response) return { ...UNEXPECTED_ERROR, code: 'offline' };
  return {
    code: valibot.is(errorBodySchema, error.data) ? error.data.code : UNEXPECTED_ERROR.code,
    status: response.status,
    retryAfterSeconds: Number(response.headers.get('Retry-After')) || null,
  };
}

function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === 'object' && error !== null && 'code' in error && 'retryAfterSeconds' in error
  );
}

/** Narrows what `unwrap()` threw, or a query's `error`, to an ApiError. */
export function toApiError(error: unknown): ApiError {
  return isApiError(error) ? error : UNEXPECTED_ERROR;
}
