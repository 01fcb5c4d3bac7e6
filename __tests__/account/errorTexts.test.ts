import { describeRequestError } from '@/components/account/errorTexts';
import { createTranslate } from '@/locales';

test('a restricted sign-in points to the password reset', () => {
  const error = { code: 'sign_in_restricted', status: 429, retryAfterSeconds: 3600 };

  expect(describeRequestError(createTranslate('en'), error)).toMatch(/Reset your password/);
});
