import { screen } from '@testing-library/react-native';

import { TEST_EMAILS } from '@/dev/fakeApi';

import { pressControl } from '../support/renderApp';
import {
  BUY_PREFECTURE_PLAN,
  EMAIL,
  getServerEntitlement,
  openPlans,
  openPlansForOsaka,
  subscribeToTokyo,
} from './plansScreen';

describe('offer', () => {
  test("shows both plans with the store's prices", async () => {
    await openPlans();

    expect(screen.getByRole('radio', { name: /^Prefecture plan.*¥1,200/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /^All-prefecture plan.*¥3,600/ })).not.toBeChecked();
  });

  test('preselects the prefecture of the locked station', async () => {
    await openPlansForOsaka();

    expect(screen.getByRole('button', { name: 'Prefecture, Osaka (1 station)' })).toBeVisible();
  });

  test('keeps that prefecture when the plan badge leads back from sign-in', async () => {
    await openPlansForOsaka({ email: undefined });
    await pressControl('Sign in to buy');

    await pressControl(/^Plan: /);

    expect(screen.getByRole('button', { name: 'Prefecture, Osaka (1 station)' })).toBeVisible();
  });

  test('disables buying without prices', async () => {
    await openPlans({ arrange: ({ adapters }) => adapters.billing.setStoreAvailable(false) });

    expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
  });

  test('loads the prices on Retry', async () => {
    const app = await openPlans({
      arrange: ({ adapters }) => adapters.billing.setStoreAvailable(false),
    });
    app.adapters.billing.setStoreAvailable(true);

    await pressControl('Retry');

    expect(screen.getByRole('button', { name: BUY_PREFECTURE_PLAN })).toBeEnabled();
  });

  test('asks a trial visitor to sign in first', async () => {
    await openPlans({ email: undefined });

    await pressControl('Sign in to buy');

    expect(screen.getByLabelText('Password')).toBeVisible();
  });

  test('says that an expired plan has ended', async () => {
    await openPlans({ email: TEST_EMAILS.expired });

    expect(screen.getByText(/plan ended on/)).toBeVisible();
  });

  test('offers both plans once a subscription has expired offline', async () => {
    const app = await openPlans({ now: '2027-03-31T14:59:00Z', arrange: subscribeToTokyo() });
    await app.setOffline(true);

    await app.advanceTime(120_000);

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  test("offers nothing beside the other store's subscription", async () => {
    await openPlans({ arrange: subscribeToTokyo('google') });

    expect(screen.getByText(/billed to your Google Play account/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /a year$/ })).toBeNull();
  });
});

describe('successful purchase', () => {
  test('subscribes to the chosen prefecture', async () => {
    const app = await openPlans();
    await pressControl(/^Prefecture, /);
    await pressControl(/^Tokyo/, 'radio');

    await pressControl(BUY_PREFECTURE_PLAN);

    expect(getServerEntitlement(app)).toMatchObject({ scope: 'prefecture', prefectureCodes: [13] });
  });

  test('shows the new plan', async () => {
    await openPlans();
    await pressControl(/^All-prefecture plan/, 'radio');

    await pressControl('Buy for ¥3,600 a year');

    expect(screen.getByText('Thank you. Your plan is now active.')).toBeVisible();
    expect(screen.getByText('Paid')).toBeVisible();
  });

  test('returns past the picker with the station that was locked', async () => {
    await openPlansForOsaka();
    await pressControl(BUY_PREFECTURE_PLAN);

    await pressControl('Use Osaka');

    expect(screen.getByRole('button', { name: /^Station: Osaka/ })).toBeVisible();
    expect(screen.getByText('No saved simulations yet')).toBeVisible();
  });

  test('finishes the transaction', async () => {
    const app = await openPlans();

    await pressControl(BUY_PREFECTURE_PLAN);

    expect(app.adapters.billing.getUnfinishedPurchases()).toEqual([]);
  });

  test('upgrades a prefecture subscription', async () => {
    const app = await openPlans({ arrange: subscribeToTokyo() });

    await pressControl('Upgrade for ¥3,600 a year');

    expect(getServerEntitlement(app).scope).toBe('all');
  });
});

describe('unsuccessful purchase', () => {
  test.each([
    ['cancel', 'Purchase cancelled. You were not charged.'],
    ['fail', /^The purchase didn’t go through/],
    ['pending', 'Waiting for your payment'],
  ])('"%s" is explained and leaves the entitlement unchanged', async (outcome, message) => {
    const app = await openPlans();
    app.adapters.billing.setPurchaseOutcome(outcome);

    await pressControl(BUY_PREFECTURE_PLAN);

    expect(screen.getByText(message)).toBeVisible();
    expect(getServerEntitlement(app)).toBeNull();
  });

  test('forgets a failure once Plans is closed', async () => {
    const app = await openPlans();
    app.adapters.billing.setPurchaseOutcome('fail');
    await pressControl(BUY_PREFECTURE_PLAN);

    await pressControl('Back');
    await pressControl(/^Plan: /);

    expect(screen.queryByText(/^The purchase didn’t go through/)).toBeNull();
  });

  test.each([
    ['the phone is offline', (app) => app.setOffline(true)],
    ['the prefecture cannot be saved', (app) => app.api.failRoute('PUT /prefecture-choice')],
    ['another phone has just subscribed', subscribeToTokyo('google')],
    ['the session has been revoked', (app) => app.api.revokeSessions(EMAIL)],
  ])('starts no payment when %s', async (_title, arrangeFault) => {
    const app = await openPlans();
    const buy = jest.spyOn(app.adapters.billing, 'buy');
    await arrangeFault(app);

    await pressControl(BUY_PREFECTURE_PLAN);

    expect(buy).not.toHaveBeenCalled();
  });
});
