import { countCodePoints, toHalfWidthAscii } from './text';

/** The server enforces the same limits, which it also counts in code points. */
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

/** Catches typing slips only. The server decides whether an address is valid. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/;

export type EmailError = 'emailRequired' | 'emailInvalid';
export type PasswordError = 'passwordRequired' | 'passwordTooShort' | 'passwordTooLong';

export interface Credentials {
  email: string;
  password: string;
}

export function normalizeEmail(text: string): string {
  return toHalfWidthAscii(text).trim().toLowerCase();
}

export function validateEmail(text: string): EmailError | null {
  const email = normalizeEmail(text);
  if (email === '') return 'emailRequired';
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email) ? null : 'emailInvalid';
}

export function validatePassword(password: string): PasswordError | null {
  const codePointCount = countCodePoints(password);
  if (codePointCount === 0) return 'passwordRequired';
  if (codePointCount < MIN_PASSWORD_LENGTH) return 'passwordTooShort';
  return codePointCount > MAX_PASSWORD_LENGTH ? 'passwordTooLong' : null;
}
