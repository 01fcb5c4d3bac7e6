import type { Route } from '@playwright/test';

import { expect } from '../support/fixtures';
import { openPlans } from '../support/plans';
import { openRegion, openStationPicker, searchStation } from '../support/stationPicker';
import { defineScene } from './scene';
import { fulfillWithError, LONGEST_NAME_STATION_ID } from './sceneSetup';

const STATIONS_URL = '**/stations';

defineScene('station picker in the trial', async (app, capture) => {
  await app.open();
  await openStationPicker(app);
  await capture('stations-regions');
  await searchStation(app, 'ふ');
  await capture('stations-search');
  await searchStation(app, 'zzz');
  await capture('stations-no-matches');
  await searchStation(app, '');
  await app.page.evaluate(() => {
    globalThis.devAdapters.location.getPosition = () => new Promise(() => undefined);
  });
  await app.press(app.translate('stations.findNearest'));
  await capture('stations-locating');
  await app.press(app.translate('stations.allRegions'));
  await app.page.evaluate(() => {
    globalThis.devAdapters.location.getPosition = async () => ({ status: 'unavailable' });
  });
  await app.press(app.translate('stations.findNearest'));
  await capture('stations-location-unavailable');
  await app.page.evaluate(() => {
    globalThis.devAdapters.location.getPosition = async () => ({ status: 'denied' });
  });
  await app.press(app.translate('common.retry'));
  await capture('stations-location-denied');
  await app.page.evaluate(() => {
    globalThis.devAdapters.location.getPosition = async () => ({
      status: 'granted',
      lat: 35.45,
      lon: 139.2,
    });
  });
  await app.press(app.translate('common.retry'));
  await capture('stations-nearest');
  await app.press(app.translate('stations.allRegions'));
  await openRegion(app, 'kanagawa');
  await capture('stations-region', { isFullHeight: true });
});

defineScene('station picker with a plan', async (app, capture) => {
  await app.open({ email: 'all@example.com' });
  await openStationPicker(app);
  await searchStation(app, 'fujikawaguchiko');
  await app.page.getByTestId(`station-${LONGEST_NAME_STATION_ID}`).click();
  await openStationPicker(app);
  await capture('stations-longest-name');
});

defineScene('station picker outside the plan, and from the cache', async (app, capture) => {
  await app.open({ email: 'tokyo@example.com' });
  await openStationPicker(app);
  await searchStation(app, 'osaka');
  await capture('stations-upgrade', { isFullHeight: true });
  await app.setOffline(true);
  await searchStation(app, '');
  await capture('stations-cached');
});

defineScene('station picker without its list', async (app, capture) => {
  const pendingRoute = new Promise<Route>((resolve) => void app.page.route(STATIONS_URL, resolve));
  await app.open();
  await openStationPicker(app);
  await capture('stations-loading');
  await app.page.route(STATIONS_URL, (route) => fulfillWithError(route));
  await fulfillWithError(await pendingRoute);
  await expect(app.getText(app.translate('errors.loadFailedTitle'))).toBeVisible();
  await capture('stations-error');
  await app.page.route(STATIONS_URL, (route) => route.abort());
  await app.press(app.translate('common.retry'));
  await expect(app.getText(app.translate('errors.offlineTitle'))).toBeVisible();
  await capture('stations-offline');
  await openPlans(app);
  await capture('plans-offline', { isFullHeight: true });
});
