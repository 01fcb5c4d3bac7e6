import type { FakeBilling } from '@/dev/fakes/billing';

import type { Device } from '../support/device';
import { expect } from '../support/fixtures';
import { ALL_PRICE, buyPrefecturePlan, openPlans, pressOsakaStation } from '../support/plans';
import { Grower } from '../support/savedSimulations';
import { defineScene } from './scene';
import { fulfillWithError } from './sceneSetup';

async function openAsNewGrower(app: Device) {
  await app.open({ email: (await Grower.signUp(app)).email });
}

async function waitForText(app: Device, text: string) {
  await expect(app.getText(text)).toBeVisible();
}

/** Opens Plans and waits for the station list, which its prefecture field needs. */
async function openLoadedPlans(app: Device) {
  await openPlans(app);
  await app.getControl(new RegExp(`^${app.translate('plans.prefecture.label')}`)).waitFor();
}

defineScene('plans for a trial visitor', async (app, capture) => {
  await app.open();
  await openLoadedPlans(app);
  await capture('plans-trial');
  await app.press(new RegExp(`^${app.translate('plans.prefecture.label')}`));
  await capture('plans-prefecture-sheet');
});

defineScene('plans without prices', async (app, capture) => {
  await app.open({ email: 'no-plan@example.com' });
  await expect(app.getControl(app.translate('home.search.title'))).toBeVisible();
  await app.page.evaluate(() => (devAdapters.billing as FakeBilling).setStoreAvailable(false));
  await openLoadedPlans(app);
  await capture('plans-prices-failed', { isFullHeight: true });
  await app.page.evaluate(() => {
    devAdapters.billing.getPrices = () => new Promise(() => undefined);
  });
  await app.press(app.translate('common.retry'));
  await capture('plans-loading');
});

defineScene('plans after expiry', async (app, capture) => {
  await app.open({ email: 'expired@example.com' });
  await openLoadedPlans(app);
  await app.press(app.translate('plans.restore'));
  await capture('plans-expired', { isFullHeight: true });
});

defineScene('unsuccessful purchases', async (app, capture) => {
  const { translate } = app;
  await openAsNewGrower(app);
  await pressOsakaStation(app);
  await capture('plans-locked-station', { isFullHeight: true });
  await buyPrefecturePlan(app, 'cancel');
  await waitForText(app, translate('plans.outcomes.cancelled'));
  await capture('plans-cancelled');
  await buyPrefecturePlan(app, 'fail');
  await waitForText(app, translate('plans.errors.purchase_failed'));
  await capture('plans-failed');
  await buyPrefecturePlan(app, 'pending');
  await waitForText(app, translate('plans.awaiting.pendingTitle'));
  await capture('plans-pending');
  await app.press(translate('plans.awaiting.dismiss'));
  await app.page.route('**/purchases/verify', (route) => route.abort());
  await buyPrefecturePlan(app);
  await waitForText(app, translate('plans.awaiting.unconfirmedTitle'));
  await capture('plans-unconfirmed');
});

defineScene('a subscription', async (app, capture) => {
  const { translate } = app;
  const osaka = { prefecture: app.language === 'ja' ? '大阪府' : 'Osaka' };
  await openAsNewGrower(app);
  await openPlans(app);
  await buyPrefecturePlan(app);
  await waitForText(app, translate('plans.outcomes.purchased'));
  await capture('plans-purchased', { isFullHeight: true });
  await app.press(translate('common.done'));
  await pressOsakaStation(app);
  await capture('plans-upgrade', { isFullHeight: true });
  await app.press(translate('plans.prefecture.change', osaka));
  await capture('plans-change-sheet');
  await app.press(new RegExp(`^${translate('plans.prefecture.confirm')}$`));
  await waitForText(app, translate('plans.outcomes.prefectureSaved'));
  await capture('plans-changed');
  await app.page.reload();
  await openPlans(app);
  await app.press(translate('plans.upgrade', ALL_PRICE));
  await waitForText(app, translate('plans.outcomes.purchased'));
  await capture('plans-all');
});

defineScene("the other store's subscription without a prefecture", async (app, capture) => {
  await app.page.route('**/entitlement', (route) =>
    route.fulfill({
      json: {
        scope: 'prefecture',
        prefectureCodes: [],
        status: 'active',
        expiresAt: '2099-03-31T15:00:00Z',
        source: 'google',
        subscription: { store: 'google', scope: 'prefecture' },
      },
    }),
  );
  await app.open({ email: 'no-plan@example.com' });
  await pressOsakaStation(app);
  await capture('plans-other-store');
});

defineScene('a subscription whose prefecture fails to load', async (app, capture) => {
  await openAsNewGrower(app);
  await openPlans(app);
  await buyPrefecturePlan(app);
  await app.press(app.translate('common.done'));
  await app.page.route('**/prefecture-choice', (route) => fulfillWithError(route));
  await app.page.reload();
  await openPlans(app);
  await app.getControl(app.translate('common.retry')).waitFor();
  await capture('plans-prefecture-failed');
});
