import type { Route } from '@playwright/test';

import { NOW } from '../support/savedSimulations';
import { fillFields, openSetup, pickDates, runSetup } from '../support/simulator';
import { defineScene } from './scene';
import { fulfillWithError, openAtStation } from './sceneSetup';

const MEAN_HISTORY_URL = /\/observations\/means\?/;

defineScene('likely range: too little history', async (app, capture) => {
  await openAtStation(app, 'demo-otaru', NOW);
  await openSetup(app);
  await runSetup(app);
  await app.getText(app.translate('results.range.shortHistory', { count: 8 })).waitFor();
  await capture('range-short-history', { isFullHeight: true });
});

defineScene('likely range: members that never reach the target', async (app, capture) => {
  await app.open({ now: NOW });
  await openSetup(app);
  await pickDates(app, { startDate: '2026-08-26' });
  await fillFields(app, { target: '1500', base: '27' });
  await runSetup(app);
  await app.page.getByTestId('likely-range-note').waitFor();
  await capture('range-partly-reached', { isFullHeight: true });
});

defineScene('likely range: history loading and failed', async (app, capture) => {
  const pendingRoute = new Promise<Route>(
    (resolve) => void app.page.route(MEAN_HISTORY_URL, resolve),
  );
  await app.open({ now: NOW });
  await openSetup(app);
  await runSetup(app);
  await capture('range-loading');
  await fulfillWithError(await pendingRoute);
  await app.getText(app.translate('results.range.loadFailed')).waitFor();
  await capture('range-error');
});
