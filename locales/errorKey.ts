import type { TranslationKey } from './index';
import { errors } from './ja/errors';

function isGeneralErrorCode(code: string): code is keyof typeof errors.codes {
  return Object.keys(errors.codes).includes(code);
}

/** Returns the text key for an API error `code`; an unknown code reads as a server error. */
export function getErrorKey(code: string): TranslationKey {
  return `errors.codes.${isGeneralErrorCode(code) ? code : 'server_error'}`;
}
