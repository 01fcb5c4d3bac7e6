import { expect, test } from './support/fixtures';
import { openRegion, openStationPicker, searchStation } from './support/stationPicker';

test('a trial visitor sees a lock on another station, and tapping it opens Plans', async ({
  app,
  page,
}) => {
  await app.open();
  await openStationPicker(app);
  await openRegion(app, 'kanagawa');
  const ebina = page.getByTestId('station-demo-ebina');

  await expect(ebina.getByTestId('lock-icon')).toBeVisible();
  await ebina.click();

  await expect(app.getControl(app.translate('plans.title'), 'heading').first()).toBeVisible();
});

test('a plan for prefecture 13 opens Tokyo and leaves Osaka locked', async ({ app, page }) => {
  await app.open({ email: 'tokyo@example.com' });
  await openStationPicker(app);

  await searchStation(app, '大阪');
  await expect(page.getByTestId('station-demo-osaka').getByTestId('lock-icon')).toBeVisible();

  await searchStation(app, 'ﾄｳｷｮｳ');
  await expect(page.getByTestId('station-demo-tokyo')).toBeVisible();
  await expect(page.getByTestId('station-demo-tokyo').getByTestId('lock-icon')).toHaveCount(0);
});

test('a plan for prefecture 13 loads the weather of a station in Tokyo', async ({ app, page }) => {
  const station = {
    currentStationId: 'demo-hachioji',
    recentStationIds: [],
    isChoiceUnsent: false,
  };
  await app.open({ email: 'tokyo@example.com', storedState: { station } });

  await expect(page.getByTestId('latest-day')).toContainText(/Hachioji.*Mean−?\d+\.\d/);
});

test("the browser's position lists the nearest station first", async ({ app, page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 43.06, longitude: 141.33 });
  await app.open();
  await openStationPicker(app);

  await app.press('Nearest to me');

  await expect(page.getByTestId('station-demo-sapporo')).toContainText(/\d\.\d km/);
});

test('a search that matches most stations renders only a screenful of rows', async ({
  app,
  page,
}) => {
  await app.open();
  await openStationPicker(app);

  await searchStation(app, 'a');

  await expect(app.getText(/^\d{3} matches$/)).toBeVisible();
  expect(await page.getByTestId(/^station-/).count()).toBeLessThan(60);
});
