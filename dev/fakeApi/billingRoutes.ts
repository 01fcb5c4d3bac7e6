import * as valibot from 'valibot';

import { type FakeReceipt, parseFakeReceipt } from '../fakes/billing';
import type { AccountStore } from './accountStore';
import { HttpError, parseInput, type Routes } from './http';

const purchaseSchema = valibot.object({
  store: valibot.picklist(['apple', 'google']),
  receipt: valibot.string(),
});
const choiceSchema = valibot.object({
  prefectureCode: valibot.pipe(
    valibot.number(),
    valibot.integer(),
    valibot.minValue(1),
    valibot.maxValue(47),
  ),
});

function readReceipt(receipt: string): FakeReceipt {
  try {
    return parseFakeReceipt(receipt);
  } catch {
    throw new HttpError(422, 'invalid_receipt');
  }
}

export function createBillingRoutes(accounts: AccountStore): Routes {
  return {
    'GET /entitlement': ({ token }) => ({
      body: accounts.getEntitlement(accounts.authenticate(token)),
    }),

    'POST /purchases/verify': ({ token, body }) => {
      const account = accounts.authenticate(token);
      const { store, receipt } = parseInput(purchaseSchema, body);
      const { planId: scope, userId, expiresAt } = readReceipt(receipt);
      const owner = accounts.listAccounts().find(({ profile }) => profile.userId === userId);
      if (owner && owner !== account) throw new HttpError(409, 'purchase_owned_by_another_account');
      const { prefectureCode } = account.prefectureChoice;
      accounts.setEntitlement(account.profile.email, {
        scope,
        prefectureCodes: scope === 'prefecture' && prefectureCode !== null ? [prefectureCode] : [],
        expiresAt,
        source: store,
        subscription: { store, scope },
      });
      return { body: accounts.getEntitlement(account) };
    },

    'GET /prefecture-choice': ({ token }) => ({
      body: accounts.authenticate(token).prefectureChoice,
    }),

    'PUT /prefecture-choice': ({ token, body }) => {
      const account = accounts.authenticate(token);
      const { prefectureCode } = parseInput(choiceSchema, body);
      const previousChoice = account.prefectureChoice;
      if (prefectureCode === previousChoice.prefectureCode) return { body: previousChoice };
      if (
        previousChoice.lockedUntil !== null &&
        previousChoice.lockedUntil > accounts.getTimestamp()
      ) {
        throw new HttpError(409, 'prefecture_change_limit');
      }
      account.prefectureChoice = { prefectureCode, lockedUntil: null };
      const entitlement = accounts.getEntitlement(account);
      if (entitlement?.subscription?.scope === 'prefecture') {
        account.entitlement = { ...entitlement, prefectureCodes: [prefectureCode] };
        if (previousChoice.prefectureCode !== null)
          account.prefectureChoice.lockedUntil = entitlement.expiresAt;
      }
      return { body: account.prefectureChoice };
    },
  };
}
