import type { FakeBilling, FakePurchaseOutcome } from '@/dev/fakes/billing';

import type { Device } from './device';
import { openStationPicker, searchStation } from './stationPicker';

const PREFECTURE_PRICE = { price: '¥1,200' };
export const ALL_PRICE = { price: '¥3,600' };

export async function openPlans(app: Device) {
  await app.press(app.translate('common.topBar.planLabel', { plan: '' }));
}

export async function pressOsakaStation(app: Device) {
  await openStationPicker(app);
  await searchStation(app, 'osaka');
  await app.page.getByTestId('station-demo-osaka').click();
}

export async function buyPrefecturePlan(app: Device, outcome: FakePurchaseOutcome = 'succeed') {
  await app.page.evaluate(
    (nextOutcome) => (devAdapters.billing as FakeBilling).setPurchaseOutcome(nextOutcome),
    outcome,
  );
  await app.press(app.translate('plans.buy', PREFECTURE_PRICE));
}
