import fastCheck from 'fast-check';

import { normalizeEmail, validateEmail, validatePassword } from '@/domain/credentials';

test.each([' Grower@Example.com ', 'ｇｒｏｗｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ　'])(
  '%j is another spelling of grower@example.com',
  (text) => {
    expect(normalizeEmail(text)).toBe('grower@example.com');
  },
);

test.each([
  ['  ', 'emailRequired'],
  ['grower', 'emailInvalid'],
  ['grower@example', 'emailInvalid'],
  ['grower@example,com', 'emailInvalid'],
  ['grower@example..com', 'emailInvalid'],
  ['gro wer@example.com', 'emailInvalid'],
  ['grower@@example.com', 'emailInvalid'],
  [`${'a'.repeat(250)}@example.com`, 'emailInvalid'],
])('the address %j gives %s', (text, expected) => {
  expect(validateEmail(text)).toBe(expected);
});

test('every well-formed address is accepted', () => {
  fastCheck.assert(
    fastCheck.property(fastCheck.emailAddress(), (email) => {
      fastCheck.pre(email.length <= 254);
      return validateEmail(email) === null;
    }),
    { seed: 1 },
  );
});

test.each([
  [0, 'passwordRequired'],
  [7, 'passwordTooShort'],
  [8, null],
  [128, null],
  [129, 'passwordTooLong'],
])('a password of %i emoji gives %s', (length, expected) => {
  expect(validatePassword('🌱'.repeat(length))).toBe(expected);
});
