import { randomUUID } from 'node:crypto';

import type { FakeBilling, FakePurchaseOutcome } from '@/dev/fakes/billing';
import type { Entitlement } from '@/services/api/generated';

import { API_URL } from './addresses';
import { createClientHeaders, type Device, TEST_PASSWORD } from './device';
import { expect } from './fixtures';
import { openStationPicker, searchStation } from './stationPicker';

const PREFECTURE_PRICE = { price: '¥1,200' };
export const ALL_PRICE = { price: '¥3,600' };

export interface Customer {
  email: string;
  fetchEntitlement(): Promise<Entitlement | null>;
}

export async function createCustomer({ page }: Device): Promise<Customer> {
  const email = `grower-${randomUUID().slice(0, 8)}@example.com`;
  const response = await page.request.post(`${API_URL}/auth/signup`, {
    headers: createClientHeaders(),
    data: { email, password: TEST_PASSWORD },
  });
  await expect(response).toBeOK();
  const headers = { Authorization: `Bearer ${(await response.json()).token}` };
  return {
    email,
    fetchEntitlement: async () =>
      (await page.request.get(`${API_URL}/entitlement`, { headers })).json(),
  };
}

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
