import {
  type EmailError,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  type PasswordError,
} from '@/domain/credentials';
import type { Translate } from '@/locales';
import { getErrorKey } from '@/locales/errorKey';
import type { ApiError } from '@/services/api/apiError';

export type CredentialError = EmailError | PasswordError | 'emailTaken' | 'invalidCredentials';

interface ServerFieldError {
  field: 'email' | 'password';
  error: CredentialError;
}

/** The app checks the password's length itself, so a failed validation concerns the address. */
const SERVER_FIELD_ERRORS = new Map<string, ServerFieldError>([
  ['validation_failed', { field: 'email', error: 'emailInvalid' }],
  ['email_taken', { field: 'email', error: 'emailTaken' }],
  ['invalid_credentials', { field: 'password', error: 'invalidCredentials' }],
]);

/** Returns undefined for an error that belongs to no field, such as a timeout. */
export function findServerFieldError(error: ApiError | null): ServerFieldError | undefined {
  return error ? SERVER_FIELD_ERRORS.get(error.code) : undefined;
}

export function describeCredentialError(
  translate: Translate,
  error: CredentialError | null | undefined,
): string | undefined {
  const limits = { minimum: MIN_PASSWORD_LENGTH, maximum: MAX_PASSWORD_LENGTH };
  return error ? translate(`account.errors.${error}`, limits) : undefined;
}

export function describeRequestError(translate: Translate, error: ApiError): string {
  if (error.code === 'sign_in_restricted') return translate('account.errors.signInRestricted');
  return error.code === 'rate_limited' && error.retryAfterSeconds !== null
    ? translate('account.errors.rateLimited', { count: Math.ceil(error.retryAfterSeconds / 60) })
    : translate(getErrorKey(error.code));
}
