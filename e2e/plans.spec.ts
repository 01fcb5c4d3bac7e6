import type { FakeBilling } from '@/dev/fakes/billing';

import { expect, test } from './support/fixtures';
import { ALL_PRICE, buyPrefecturePlan, openPlans, pressOsakaStation } from './support/plans';
import { Grower } from './support/savedSimulations';
import { submitSignIn } from './support/signIn';

test('a locked station opens after signing in and buying', async ({ app }) => {
  const { translate } = app;
  const { email } = await Grower.signUp(app);
  await app.open();
  await pressOsakaStation(app);
  await app.press(translate('plans.signInToBuy'));
  await submitSignIn(app, email);

  await buyPrefecturePlan(app);
  const observations = app.page.waitForResponse(/\/observations\?stationId=demo-osaka/);
  await app.press(translate('plans.openStation', { station: 'Osaka' }));
  await app.press(translate('home.search.title'));
  await app.press(translate('search.fetch'));

  expect((await observations).status()).toBe(200);
  await expect(app.getControl(translate('common.table'), 'tab')).toBeVisible();
});

for (const [outcome, messageKey] of [
  ['cancel', 'plans.outcomes.cancelled'],
  ['fail', 'plans.errors.purchase_failed'],
  ['pending', 'plans.awaiting.pendingTitle'],
] as const) {
  test(`the outcome "${outcome}" leaves the entitlement unchanged`, async ({ app }) => {
    const grower = await Grower.signUp(app);
    await app.open({ email: grower.email });
    await openPlans(app);

    await buyPrefecturePlan(app, outcome);

    await expect(app.getText(app.translate(messageKey))).toBeVisible();
    expect(await grower.fetchEntitlement()).toBeNull();
  });
}

test('an approved pending purchase starts the plan', async ({ app }) => {
  const grower = await Grower.signUp(app);
  await app.open({ email: grower.email });
  await openPlans(app);
  await buyPrefecturePlan(app, 'pending');
  await expect(app.getText(app.translate('plans.awaiting.pendingTitle'))).toBeVisible();

  await app.page.evaluate(() => (devAdapters.billing as FakeBilling).approvePendingPurchase());

  await expect(app.getText(app.translate('plans.outcomes.purchased'))).toBeVisible();
  expect(await grower.fetchEntitlement()).toMatchObject({ prefectureCodes: [14] });
});

test('an upgrade replaces the prefecture plan', async ({ app }) => {
  const grower = await Grower.signUp(app);
  await app.open({ email: grower.email });
  await openPlans(app);
  await buyPrefecturePlan(app);
  await app.press(app.translate('common.done'));
  await openPlans(app);

  await app.press(app.translate('plans.upgrade', ALL_PRICE));

  await expect
    .poll(() => grower.fetchEntitlement())
    .toMatchObject({ scope: 'all', status: 'active' });
});

test('a second device restores a purchase that the first never delivered', async ({
  app,
  createDevice,
}) => {
  const grower = await Grower.signUp(app);
  await app.open({ email: grower.email });
  await app.page.route('**/purchases/verify', (route) => route.abort());
  await openPlans(app);
  await buyPrefecturePlan(app);
  await expect(app.getText(app.translate('plans.awaiting.unconfirmedTitle'))).toBeVisible();
  const purchases = await app.page.evaluate(() => devAdapters.billing.getPurchases());
  const secondDevice = await createDevice();
  await secondDevice.open({ email: grower.email });
  await openPlans(secondDevice);
  await secondDevice.page.evaluate(
    (storePurchases) =>
      storePurchases.forEach((devAdapters.billing as FakeBilling).addRestorablePurchase),
    purchases,
  );

  await secondDevice.press(app.translate('plans.restore'));

  await expect(secondDevice.getText(app.translate('plans.outcomes.restored'))).toBeVisible();
  expect(await grower.fetchEntitlement()).toMatchObject({ status: 'active' });
});
