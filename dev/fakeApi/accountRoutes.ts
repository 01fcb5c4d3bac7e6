import * as valibot from 'valibot';

import { MIN_PASSWORD_LENGTH } from '@/domain/credentials';

import type { AccountStore } from './accountStore';
import { HttpError, parseInput, type Routes } from './http';

const emailSchema = valibot.pipe(
  valibot.string(),
  valibot.trim(),
  valibot.toLowerCase(),
  valibot.rfcEmail(),
);
const languageSchema = valibot.picklist(['ja', 'en']);

const signInSchema = valibot.object({ email: emailSchema, password: valibot.string() });
const signUpSchema = valibot.object({
  email: emailSchema,
  password: valibot.pipe(valibot.string(), valibot.minLength(MIN_PASSWORD_LENGTH)),
  language: valibot.optional(languageSchema, 'ja'),
});
const accountUpdateSchema = valibot.object({
  lastStationId: valibot.exactOptional(valibot.nullable(valibot.string())),
  language: valibot.exactOptional(languageSchema),
});

export function createAccountRoutes(accounts: AccountStore): Routes {
  return {
    'POST /auth/signup': ({ body }) => {
      const { email, password, language } = parseInput(signUpSchema, body);
      accounts.createAccount(email, password, language);
      return { status: 201, body: accounts.createSession(email) };
    },
    'POST /auth/signin': ({ body }) => {
      const { email, password } = parseInput(signInSchema, body);
      if (accounts.findAccount(email)?.password !== password)
        throw new HttpError(401, 'invalid_credentials');
      return { body: accounts.createSession(email) };
    },
    'POST /auth/signout': ({ token }) => {
      accounts.authenticate(token);
      accounts.revokeSession(token);
      return {};
    },
    'POST /auth/confirmation-mail': ({ token }) => {
      accounts.authenticate(token);
      return {};
    },
    'POST /auth/password-reset': ({ body }) => {
      parseInput(valibot.object({ email: emailSchema }), body);
      return {};
    },
    'GET /account': ({ token }) => ({ body: accounts.authenticate(token).profile }),
    'PATCH /account': ({ token, body }) => {
      const account = accounts.authenticate(token);
      account.profile = { ...account.profile, ...parseInput(accountUpdateSchema, body) };
      return { body: account.profile };
    },
    'DELETE /account': ({ token }) => {
      accounts.deleteAccount(accounts.authenticate(token).profile.email);
      return {};
    },
    'POST /events': ({ token, body }) => {
      if (token !== null) accounts.authenticate(token);
      parseInput(
        valibot.object({ events: valibot.array(valibot.object({ name: valibot.string() })) }),
        body,
      );
      return {};
    },
  };
}
