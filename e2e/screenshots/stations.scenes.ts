import { expect } from '../support/fixtures';
import { openRegion, openStationPicker, searchStation } from '../support/stationPicker';
import { defineScene } from './scene';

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
    globalThis.devAdapters.location.getPosition = async () => ({ status: 'denied' });
  });
  await app.press(app.translate('stations.findNearest'));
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
  await app.page.getByTestId('station-demo-fujikawaguchiko-fujigane-highlands').click();
  await openStationPicker(app);
  await capture('stations-longest-name');
});

defineScene('station picker without its list', async (app, capture) => {
  await app.page.route('**/stations', (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await app.open();
  await openStationPicker(app);
  await expect(app.getText(app.translate('errors.loadFailedTitle'))).toBeVisible();
  await capture('stations-error');
});
