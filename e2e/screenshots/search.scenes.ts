import type { Route } from '@playwright/test';

import type { Device } from '../support/device';
import { OBSERVATIONS_URL, removeObservedDays } from '../support/observations';
import { defineScene } from './scene';
import { fulfillWithError, openAtStation } from './sceneSetup';

async function openSearch(app: Device, stationId?: string) {
  await (stationId ? openAtStation(app, stationId) : app.open());
  // At large text, this card moves the tiles when it replaces its skeleton.
  await app.page.getByTestId('latest-day').waitFor();
  await app.press(new RegExp(`^${app.translate('home.search.title')}`));
}

async function pickRange(app: Device, startDate: string, endDate: string) {
  await app.pickDate(app.translate('search.startDate'), startDate);
  await app.pickDate(app.translate('search.endDate'), endDate);
}

async function fetchRange(app: Device, startDate: string, endDate: string) {
  await pickRange(app, startDate, endDate);
  await app.press(app.translate('search.fetch'));
}

async function chooseDataType(
  app: Device,
  dataType: 'mean' | 'maxMin' | 'precipitation' | 'sunshine',
) {
  await app.press(app.translate(`search.dataTypeChips.${dataType}`), 'radio');
}

defineScene('search: data types', async (app, capture) => {
  await openSearch(app);
  await capture('search-initial');
  await fetchRange(app, '2025-07-01', '2025-07-31');
  await app.page.getByTestId('search-chart').waitFor();
  await capture('search-mean', { isFullHeight: true });
  await chooseDataType(app, 'maxMin');
  await app.press(app.translate('search.compareLastYear'), 'checkbox');
  await app.page.getByTestId('line-thin').first().waitFor();
  await app.page.getByTestId('search-chart').click();
  await capture('search-max-min-last-year', { isFullHeight: true });
  await chooseDataType(app, 'precipitation');
  await capture('search-precipitation-last-year', { isFullHeight: true });
});

defineScene('search: period lengths', async (app, capture) => {
  await openSearch(app, 'demo-sapporo');
  await fetchRange(app, '2025-01-20', '2025-01-20');
  await app.page.getByTestId('search-chart').waitFor();
  await capture('search-1-day', { isFullHeight: true });
  await chooseDataType(app, 'maxMin');
  await fetchRange(app, '2025-01-01', '2025-02-28');
  await capture('search-sub-zero', { isFullHeight: true });
  await fetchRange(app, '2024-04-01', '2025-04-01');
  await app.page.getByTestId('search-chart').waitFor();
  await capture('search-366-days', { isFullHeight: true });
  await chooseDataType(app, 'sunshine');
  await capture('search-366-days-bars', { isFullHeight: true });
  await app.press(app.translate('search.compareLastYear'), 'checkbox');
  await app.page.getByTestId('line-thin').waitFor();
  await capture('search-366-days-bars-last-year', { isFullHeight: true });
  await chooseDataType(app, 'maxMin');
  await app.press(app.translate('common.table'), 'tab');
  await app.page.getByTestId('table-row').first().hover();
  await app.page.mouse.wheel(0, 3000);
  await capture('search-table-scrolled');
});

defineScene('search: gaps', async (app, capture) => {
  await removeObservedDays(
    app,
    (dayIndex) => [2, 4, 5, 12, 13, 14].includes(dayIndex) || dayIndex > 30,
  );
  await openSearch(app);
  await fetchRange(app, '2025-01-01', '2025-01-20');
  await app.page.getByTestId('search-chart').waitFor();
  await capture('search-gaps', { isFullHeight: true });
  await fetchRange(app, '2025-03-01', '2025-03-20');
  await capture('search-empty', { isFullHeight: true });
  await chooseDataType(app, 'precipitation');
  await fetchRange(app, '2025-01-01', '2025-01-05');
  await app.press(app.translate('common.table'), 'tab');
  await app.setOffline(true);
  await app.press(app.translate('search.fetch'));
  await capture('search-table-cached', { isFullHeight: true });
});

defineScene('search: load states', async (app, capture) => {
  await openSearch(app, 'demo-hakone');
  await pickRange(app, '2023-07-10', '2023-07-01');
  await capture('search-invalid');
  const pendingRoute = new Promise<Route>(
    (resolve) => void app.page.route(OBSERVATIONS_URL, resolve),
  );
  await fetchRange(app, '2023-07-01', '2023-07-10');
  await capture('search-loading');
  await fulfillWithError(await pendingRoute);
  await capture('search-error');
  await app.page.unroute(OBSERVATIONS_URL);
  await app.setOffline(true);
  await app.press(app.translate('common.retry'));
  await capture('search-offline');
  await chooseDataType(app, 'sunshine');
  await capture('search-not-observed');
});

defineScene('search: locked station', async (app, capture) => {
  await openSearch(app, 'demo-osaka');
  await app.page.route(OBSERVATIONS_URL, (route) => fulfillWithError(route, 403, 'station_locked'));
  await fetchRange(app, '2023-07-01', '2023-07-10');
  await app.getControl(app.translate('plans.title'), 'heading').first().waitFor();
  await app.press(app.translate('common.back'));
  await capture('search-locked');
});
