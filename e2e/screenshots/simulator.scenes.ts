import { expect } from '../support/fixtures';
import { OBSERVATIONS_URL } from '../support/observations';
import { NOW } from '../support/savedSimulations';
import {
  choosePattern,
  choosePreset,
  fillFields,
  openSetup,
  pickDates,
  runSetup,
} from '../support/simulator';
import { defineScene } from './scene';
import { fulfillWithError, LONGEST_NAME_STATION_ID, openAtStation } from './sceneSetup';

defineScene('simulator setup', async (app, capture) => {
  await app.open({ now: NOW });
  await openSetup(app);
  await capture('setup');
  await fillFields(app, { base: '-2' });
  await capture('setup-error', { isFullHeight: true });
  await app.press(app.translate('simulator.presets.choose'));
  await capture('setup-presets');
  await app.press(app.translate('simulator.presets.crops.broadBean'));
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await app.press(app.translate('simulator.advanced.title'));
  await capture('setup-advanced', { isFullHeight: true });
  await app.press(app.translate('simulator.elevation.title'));
  await app.fill(app.translate('simulator.fields.elevation'), '240');
  await capture('setup-elevation');
});

defineScene('simulator results', async (app, capture) => {
  await app.open({ now: NOW });
  await openSetup(app);
  await runSetup(app);
  await expect(app.page.getByTestId('likely-range-note')).toBeVisible();
  await capture('results', { isFullHeight: true });

  await app.press(app.translate('results.edit'));
  await choosePreset(app, 'sasanishiki');
  await app.press(app.translate('simulator.advanced.title'));
  await fillFields(app, {
    base: '10',
    upperCutoff: '30',
    fieldOffset: '-1.2',
    forecastOffset: '2',
  });
  await runSetup(app);
  await capture('results-preset', { isFullHeight: true });
});

defineScene('simulator results of the other patterns', async (app, capture) => {
  await app.open({ now: NOW });
  await openSetup(app);
  await choosePattern(app, 1);
  await pickDates(app, { startDate: '2025-12-20', endDate: '2026-04-10' });
  await runSetup(app);
  await capture('results-period');

  await app.press(app.translate('results.edit'));
  await choosePattern(app, 3);
  await pickDates(app, { endDate: '2027-02-20' });
  await runSetup(app);
  await capture('results-start-date');

  await app.press(app.translate('results.edit'));
  await fillFields(app, { target: '20000', base: '30' });
  await runSetup(app);
  await capture('results-not-reached');
});

defineScene('simulator results without data', async (app, capture) => {
  await app.open({ now: NOW });
  await openSetup(app);
  const pendingRoutes = [];
  await app.page.route('**/observations?*from=2019*', (route) => pendingRoutes.push(route));
  await pickDates(app, { startDate: '2019-04-01' });
  await app.press(app.translate('simulator.run'));
  await capture('results-loading');
  await fulfillWithError(pendingRoutes[0]);
  await expect(app.getText(app.translate('errors.loadFailedTitle'))).toBeVisible();
  await capture('results-error');

  await app.press(app.translate('results.edit'));
  await pickDates(app, { startDate: '2026-08-04' });
  await runSetup(app);
  await app.press(app.translate('results.edit'));
  await app.setOffline(true);
  await pickDates(app, { referenceDate: '2026-08-29' });
  await runSetup(app);
  await capture('results-cached-with-filled-days');
});

defineScene('simulator results offline two days later', async (app, capture) => {
  await app.open({ now: NOW });
  await openSetup(app);
  await runSetup(app);
  await expect(app.page.getByTestId('likely-range-note')).toBeVisible();
  await app.page.route(/\/(observations|normals)/, (route) => route.abort('internetdisconnected'));
  await app.page.clock.setSystemTime('2026-08-28T03:00:00Z');
  await app.page.reload();
  await openSetup(app);
  await app.press(app.translate('simulator.run'));
  await expect(app.getText(app.translate('errors.offlineTitle'))).toBeVisible();
  await capture('results-offline');
  await app.page.getByTestId('run-on-cached-days').click();
  await capture('results-offline-fallback');
});

defineScene('simulator results at a station without normals', async (app, capture) => {
  await app.page.route(/\/normals\?/, (route) => fulfillWithError(route, 404, 'normals_missing'));
  await openAtStation(app, LONGEST_NAME_STATION_ID, NOW);
  await openSetup(app);
  await app.press(app.translate('simulator.run'));
  await app.getText(app.translate('errors.codes.normals_missing')).waitFor();
  await capture('results-no-normals');
});

defineScene('simulator results at a locked station', async (app, capture) => {
  await openAtStation(app, 'demo-osaka', NOW);
  await openSetup(app);
  await app.page.route(OBSERVATIONS_URL, (route) => fulfillWithError(route, 403, 'station_locked'));
  await pickDates(app, { startDate: '2019-04-01' });
  await app.press(app.translate('simulator.run'));
  await app.getControl(app.translate('plans.title'), 'heading').first().waitFor();
  await app.press(app.translate('common.back'));
  await capture('results-locked');
});
