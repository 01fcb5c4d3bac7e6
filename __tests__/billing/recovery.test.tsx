import { screen } from '@testing-library/react-native';

import { TEST_EMAILS } from '@/dev/fakeApi';
import { createFakeBilling } from '@/dev/fakes/billing';
import { CONFIRMATION_RETRY_INTERVAL_MS } from '@/hooks/usePurchaseRecovery';

import { pressControl, renderApp, waitForIdle } from '../support/renderApp';
import {
  BUY_PREFECTURE_PLAN,
  EMAIL,
  getServerEntitlement,
  openPlans,
  VERIFY_ROUTE,
} from './plansScreen';

function getUserId(api, email = EMAIL) {
  return api.findAccount(email).profile.userId;
}

describe('a payment that the server has not confirmed', () => {
  async function buyDuringOutage() {
    const app = await openPlans();
    app.api.failRoute(VERIFY_ROUTE, { status: 503, code: 'store_unavailable' });
    await pressControl(BUY_PREFECTURE_PLAN);
    app.api.restoreRoute(VERIFY_ROUTE);
    return app;
  }

  test('stays unfinished', async () => {
    const app = await buyDuringOutage();

    expect(app.adapters.billing.getUnfinishedPurchases()).toHaveLength(1);
  });

  test('cannot be bought again', async () => {
    await buyDuringOutage();

    expect(screen.getByText('Purchase not confirmed yet')).toBeVisible();
    expect(screen.queryByRole('button', { name: BUY_PREFECTURE_PLAN })).toBeNull();
  });

  test('is confirmed by Check again', async () => {
    await buyDuringOutage();

    await pressControl('Check again');

    expect(screen.getByText('Thank you. Your plan is now active.')).toBeVisible();
  });

  test('is delivered at the next launch', async () => {
    const app = await buyDuringOutage();

    await app.restart();

    expect(screen.getByRole('button', { name: 'Plan: Paid' })).toBeVisible();
    expect(app.adapters.billing.getUnfinishedPurchases()).toEqual([]);
  });

  test('is retried while the app stays open', async () => {
    const app = await buyDuringOutage();

    await app.advanceTime(CONFIRMATION_RETRY_INTERVAL_MS);

    expect(screen.getByText('Thank you. Your plan is now active.')).toBeVisible();
  });

  test('is delivered when the connection returns', async () => {
    const app = await buyDuringOutage();

    await app.setOffline(true);
    await app.setOffline(false);

    expect(getServerEntitlement(app).status).toBe('active');
  });

  test('shows the refusal when the server later rejects it', async () => {
    const app = await buyDuringOutage();
    app.api.failRoute(VERIFY_ROUTE, { status: 422, code: 'invalid_receipt' });

    await pressControl('Check again');

    expect(screen.getByText(/^This purchase couldn’t be verified/)).toBeVisible();
  });
});

describe('a pending purchase', () => {
  async function startPendingPurchase() {
    const app = await openPlans();
    app.adapters.billing.setPurchaseOutcome('pending');
    await pressControl(BUY_PREFECTURE_PLAN);
    return app;
  }

  test('starts the plan once it is approved', async () => {
    const app = await startPendingPurchase();

    app.adapters.billing.approvePendingPurchase();
    await waitForIdle();

    expect(screen.getByText('Thank you. Your plan is now active.')).toBeVisible();
  });

  test('can be left for another purchase', async () => {
    await startPendingPurchase();

    await pressControl('Back to plans');

    expect(screen.getByRole('button', { name: BUY_PREFECTURE_PLAN })).toBeEnabled();
  });
});

describe('background verification', () => {
  test('sends a finished purchase once per launch', async () => {
    const app = await openPlans();
    await pressControl(BUY_PREFECTURE_PLAN);
    app.api.clearRequests();

    await app.restart();
    await app.setAppState('background');
    await app.setAppState('active');

    expect(app.api.getRequests(VERIFY_ROUTE)).toHaveLength(1);
  });

  test('sends nothing for a trial visitor', async () => {
    const app = await renderApp({
      arrange: ({ api, adapters }) => adapters.billing.buy('all', getUserId(api)),
    });

    expect(app.api.getRequests(VERIFY_ROUTE)).toEqual([]);
  });

  test("leaves another account's purchase unfinished for its owner", async () => {
    const app = await renderApp({
      email: EMAIL,
      arrange: ({ api, adapters }) =>
        adapters.billing.buy('all', getUserId(api, TEST_EMAILS.tokyo)),
    });

    expect(app.adapters.billing.getUnfinishedPurchases()).toHaveLength(1);
  });
});

describe('Restore purchases', () => {
  function buyOnAnotherDevice(email) {
    return async ({ api, adapters }) => {
      const { purchase } = await createFakeBilling().buy('all', getUserId(api, email));
      adapters.billing.addRestorablePurchase(purchase);
    };
  }

  test("delivers another device's purchase", async () => {
    await openPlans({ arrange: buyOnAnotherDevice(EMAIL) });

    await pressControl('Restore purchases');

    expect(screen.getByText('Your purchase has been restored.')).toBeVisible();
    expect(screen.getByText('Paid')).toBeVisible();
  });

  test('explains a purchase of another account', async () => {
    await openPlans({ arrange: buyOnAnotherDevice(TEST_EMAILS.tokyo) });

    await pressControl('Restore purchases');

    expect(screen.getByText(/belongs to another Minoribi account/)).toBeVisible();
  });

  test('says when there is nothing to restore', async () => {
    await openPlans();

    await pressControl('Restore purchases');

    expect(screen.getByText('This App Store account has no active purchase.')).toBeVisible();
  });

  test('says when the store cannot be reached', async () => {
    const app = await openPlans();
    app.adapters.billing.setStoreAvailable(false);

    await pressControl('Restore purchases');

    expect(screen.getByText(/App Store account couldn’t be reached/)).toBeVisible();
  });
});
