import { screen } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

import { pressControl } from '../support/renderApp';
import {
  EMAIL,
  getServerEntitlement,
  openPlans,
  openPlansForOsaka,
  subscribeToTokyo,
} from './plansScreen';

// Jest's default font scale is 2, at which the plan's details take a line each.
beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } }));

async function changeToOsaka() {
  await pressControl('Change to Osaka');
  await pressControl('Change');
}

test('shows the prefecture and the expiry date in Japan', async () => {
  await openPlans({ arrange: subscribeToTokyo() });

  expect(screen.getByText('Tokyo · until 1 Apr 2027')).toBeVisible();
});

test('loads the prefecture on Retry after a failure', async () => {
  const app = await openPlans({
    arrange(device) {
      subscribeToTokyo()(device);
      device.api.failRoute('GET /prefecture-choice');
    },
  });
  expect(screen.getByText('Couldn’t load prefectures')).toBeVisible();
  app.api.restoreRoute('GET /prefecture-choice');

  await pressControl('Retry');

  expect(screen.getByRole('button', { name: /^Prefecture, Tokyo/ })).toBeVisible();
});

test("opens the store's subscription settings", async () => {
  await openPlans({ arrange: subscribeToTokyo() });
  Linking.openURL.mockResolvedValue(true);

  await pressControl(/^Manage or cancel/);

  expect(Linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});

test('changes the prefecture to that of the locked station', async () => {
  await openPlansForOsaka({ arrange: subscribeToTokyo() });

  await changeToOsaka();

  expect(screen.getByRole('button', { name: 'Use Osaka' })).toBeVisible();
});

test('keeps the prefecture when the change is not confirmed', async () => {
  const app = await openPlansForOsaka({ arrange: subscribeToTokyo() });

  await pressControl('Change to Osaka');
  await pressControl('Cancel');

  expect(getServerEntitlement(app).prefectureCodes).toEqual([13]);
});

test('locks the prefecture until the renewal after a change', async () => {
  await openPlansForOsaka({ arrange: subscribeToTokyo() });

  await changeToOsaka();

  expect(screen.getByRole('button', { name: /^Prefecture, Osaka/ })).toBeDisabled();
  expect(screen.getByText(/change it again from 1 Apr 2027/)).toBeVisible();
});

test('explains a refused change', async () => {
  const app = await openPlansForOsaka({ arrange: subscribeToTokyo() });
  app.api.failRoute('PUT /prefecture-choice', { status: 409, code: 'prefecture_change_limit' });

  await changeToOsaka();

  expect(screen.getByText('You have already changed the prefecture in this period.')).toBeVisible();
});

test('lets a subscriber without a prefecture choose one', async () => {
  const app = await openPlansForOsaka({
    arrange: ({ api }) =>
      api.setEntitlement(EMAIL, {
        scope: 'prefecture',
        prefectureCodes: [],
        source: 'apple',
        subscription: { store: 'apple', scope: 'prefecture' },
      }),
  });

  await pressControl('Choose Osaka');

  expect(getServerEntitlement(app).prefectureCodes).toEqual([27]);
});
