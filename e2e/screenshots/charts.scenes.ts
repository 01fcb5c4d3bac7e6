import type { Device } from '../support/device';
import { removeObservedDays } from '../support/observations';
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
import { openAtStation } from './sceneSetup';

async function runPeriod(app: Device, startDate: string, endDate: string) {
  await choosePattern(app, 1);
  await pickDates(app, { startDate, endDate });
  await runSetup(app);
}

defineScene(
  'result charts: harvest window with comparisons and filled days',
  async (app, capture) => {
    await removeObservedDays(app, (dayIndex) => [212, 220, 221].includes(dayIndex));
    await app.open({ now: NOW });
    await openSetup(app);
    await choosePreset(app, 'koshihikariHaenuki');
    await runSetup(app);
    await app.press(app.translate('charts.cumulative.compareLastYear'), 'checkbox');
    await app.press(app.translate('charts.cumulative.compareNormal'), 'checkbox');
    await capture('charts-harvest-window', { isFullHeight: true });
    await app.press(app.translate('common.table'), 'tab');
    await app.page.getByTestId('table-row').first().hover();
    await app.page.mouse.wheel(0, 2000);
    await capture('charts-table');
  },
);

defineScene('result charts: period lengths', async (app, capture) => {
  await app.open({ now: NOW });
  await openSetup(app);
  await runPeriod(app, '2025-04-01', '2027-04-01');
  await app.page.getByTestId('likely-range-note').waitFor();
  await capture('charts-731-days', { isFullHeight: true });
  await app.press(app.translate('common.table'), 'tab');
  await app.page.getByTestId('table-row').first().hover();
  await app.page.mouse.wheel(0, 100_000);
  await capture('charts-731-days-table');
  await app.press(app.translate('results.edit'));
  await runPeriod(app, '2026-08-25', '2026-08-25');
  await capture('charts-1-day', { isFullHeight: true });
});

defineScene('result charts: sub-zero winter', async (app, capture) => {
  await openAtStation(app, 'demo-sapporo', NOW);
  await openSetup(app);
  await pickDates(app, { referenceDate: '2026-02-10' });
  await runPeriod(app, '2025-11-15', '2026-04-20');
  await capture('charts-sub-zero', { isFullHeight: true });
  await app.press(app.translate('results.edit'));
  await runPeriod(app, '2025-12-20', '2026-02-05');
  await capture('charts-negative-total', { isFullHeight: true });
});

defineScene('result charts: counting backward', async (app, capture) => {
  await app.open({ now: NOW });
  await openSetup(app);
  await choosePattern(app, 3);
  await pickDates(app, { endDate: '2026-12-10' });
  await runSetup(app);
  await app.page.getByTestId('likely-range-note').waitFor();
  await capture('charts-start-date', { isFullHeight: true });
  await app.press(app.translate('results.edit'));
  await fillFields(app, { target: '20000', base: '30' });
  await runSetup(app);
  await capture('charts-not-reached', { isFullHeight: true });
});
