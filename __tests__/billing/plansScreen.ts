import { TEST_EMAILS } from '@/dev/fakeApi';

import { pressControl, renderApp } from '../support/renderApp';

export const EMAIL = TEST_EMAILS.noPlan;
export const BUY_PREFECTURE_PLAN = 'Buy for ¥1,200 a year';
export const VERIFY_ROUTE = 'POST /purchases/verify';

/** Opens Plans from the top bar, signed in without a plan unless `options` say otherwise. */
export async function openPlans(options = {}) {
  const app = await renderApp({ email: EMAIL, ...options });
  await pressControl(/^Plan: /);
  return app;
}

/** Opens Plans by tapping the locked station Osaka. */
export async function openPlansForOsaka(options = {}) {
  const app = await renderApp({ email: EMAIL, ...options });
  await pressControl(/^Station: /);
  await pressControl(/^Osaka/);
  await pressControl(/^Osaka/);
  return app;
}

/** An `arrange` step: the account subscribes to Tokyo in `store`. */
export function subscribeToTokyo(store = 'apple') {
  return ({ api }) => {
    api.findAccount(EMAIL).prefectureChoice = { prefectureCode: 13, lockedUntil: null };
    api.setEntitlement(EMAIL, {
      scope: 'prefecture',
      prefectureCodes: [13],
      expiresAt: '2027-03-31T15:00:00Z',
      source: store,
      subscription: { store, scope: 'prefecture' },
    });
  };
}

export function getServerEntitlement(app) {
  return app.api.findAccount(EMAIL).entitlement;
}
