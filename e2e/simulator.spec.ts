import { parse } from 'csv-parse/sync';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { addDays, getJapanDate, getYear } from '@/domain/calendar';

import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import { importObservations } from './support/observations';
import { Grower } from './support/savedSimulations';
import {
  choosePattern,
  choosePreset,
  fillFields,
  openSetup,
  pickDates,
  runSetup,
} from './support/simulator';

test.use({ locale: 'en-US' });

/** The demo record's first year, which no other test reads. */
const FIRST_YEAR = getYear(getJapanDate(Date.now())) - 17;

async function fetchMeans(request, from, to) {
  const response = await request.get(`${API_URL}/observations`, {
    params: { stationId: 'demo-yokohama', from, to },
  });
  return (await response.json()).meanC;
}

async function exportRows(app) {
  return parse(await app.exportCsv('Export CSV'), { bom: true, relax_column_count: true });
}

const isDayRow = ([firstCell]) => /^\d{4}-/.test(firstCell);

function formatSum(values) {
  const total = values.reduce((sum, value) => sum + value, 0);
  return total.toLocaleString('en-US', { minimumFractionDigits: 1, maximumFractionDigits: 1 });
}

test.describe('in the trial', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await openSetup(app);
  });

  test('means of 8, 10 and 12 over a base of 10 total 12.0', async ({ app }) => {
    await importObservations([
      'station_id,date,mean_c,max_c,min_c',
      `demo-yokohama,${FIRST_YEAR}-03-01,8,16,4`,
      `demo-yokohama,${FIRST_YEAR}-03-02,10,16,4`,
      `demo-yokohama,${FIRST_YEAR}-03-03,12,16,4`,
    ]);
    await choosePattern(app, 1);
    await pickDates(app, { startDate: `${FIRST_YEAR}-03-01`, endDate: `${FIRST_YEAR}-03-03` });
    await fillFields(app, { base: '10' });
    await runSetup(app);
    await expect(app.page.getByTestId('result-figure')).toHaveText('12.0');
  });

  test('a base counts only the days above it', async ({ app, request }) => {
    const means = await fetchMeans(request, '2025-03-01', '2025-03-20');
    const countedMeans = means.filter((mean) => mean > 10);
    expect([0, means.length]).not.toContain(countedMeans.length);
    await choosePattern(app, 1);
    await pickDates(app, { startDate: '2025-03-01', endDate: '2025-03-20' });
    await fillFields(app, { base: '10' });
    await runSetup(app);
    await expect(app.page.getByTestId('result-figure')).toHaveText(formatSum(countedMeans));
  });

  test('a base below zero shows the minimum and disables Run', async ({ app }) => {
    await fillFields(app, { base: '−2' });
    await expect(app.getText('minimum 0')).toBeVisible();
    await expect(app.getControl('Run')).toBeDisabled();
  });

  test.describe('from the 10th to the 20th with the reference date on the 15th', () => {
    test.beforeEach(async ({ app }) => {
      await choosePattern(app, 1);
      await pickDates(app, {
        startDate: '2025-07-10',
        endDate: '2025-07-20',
        referenceDate: '2025-07-15',
      });
      await runSetup(app);
    });

    test('the table marks five days observed and six days normal', async ({ app }) => {
      await app.press('Table', 'tab');
      await app.page.mouse.move(160, 400);
      await app.page.mouse.wheel(0, 600);
      await expect(app.page.getByLabel(/^1[0-4] Jul.*Observed/)).toHaveCount(5);
      await expect(app.page.getByLabel(/^(1[5-9]|20) Jul.*Normal/)).toHaveCount(6);
    });

    test('the shading of the chart starts at the 15th', async ({ app }) => {
      const chart = app.page.getByTestId('cumulative-chart');
      await expect(chart).toContainText('From 15 Jul');
      const region = chart.getByTestId('shaded-region');
      const unshadedWidth = Number(await region.getAttribute('x'));
      const shadedWidth = Number(await region.getAttribute('width'));
      expect(unshadedWidth / shadedWidth).toBeCloseTo(5 / 6);
    });
  });

  test('the end date is the first day on which the total reaches the target', async ({
    app,
    request,
  }) => {
    const means = await fetchMeans(request, '2025-04-01', '2025-06-30');
    let totalTenths = 0;
    const endIndex = means.findIndex((mean) => (totalTenths += Math.round(mean * 10)) >= 10_000);
    const countedMeans = means.slice(0, endIndex + 1);
    expect(countedMeans).not.toContain(null);
    await pickDates(app, { startDate: '2025-04-01' });
    await fillFields(app, { target: '1000' });
    await runSetup(app);
    await expect(app.page.getByTestId('result-figure')).toHaveText(
      format(parseISO(addDays('2025-04-01', endIndex)), 'd MMM yyyy'),
    );
    await expect(app.page.getByTestId('result-total')).toContainText(formatSum(countedMeans));
  });

  test('the exported days end with the first total that reaches the target', async ({ app }) => {
    await pickDates(app, { startDate: '2025-04-01' });
    await fillFields(app, { target: '1000' });
    await runSetup(app);
    const totals = (await exportRows(app)).filter(isDayRow).map((row) => Number(row[4]));
    expect(totals.at(-2)).toBeLessThan(1000);
    expect(totals.at(-1)).toBeGreaterThanOrEqual(1000);
  });

  test('a target that is not reached shows the total of 731 days', async ({ app, request }) => {
    const means = await fetchMeans(request, '2023-10-01', '2025-09-30');
    const countedMeans = means.filter((mean) => mean > 30);
    expect(countedMeans).not.toHaveLength(0);
    await choosePattern(app, 3);
    await pickDates(app, { endDate: '2025-09-30' });
    await fillFields(app, { target: '20000', base: '30' });
    await runSetup(app);
    await expect(app.getText('Target not reached')).toBeVisible();
    await expect(app.page.getByTestId('result-total')).toContainText(
      `Partial total${formatSum(countedMeans)}`,
    );
  });

  test('the defaults give a date with its likely range', async ({ app }) => {
    await runSetup(app);
    await expect(app.page.getByTestId('likely-range')).toContainText('About 8 years in 10');
  });
});

test('from Home, a preset gives a harvest date in four taps plus the date', async ({ app }) => {
  await app.open();
  await app.press(/^Accumulation simulator/);
  await app.press('Choose a crop');
  await app.press('Koshihikari (Niigata)');
  await app.pickDate('Heading date', '2025-08-04');
  await app.press('Run');
  await expect(app.page.getByTestId('result-figure')).toHaveText(/^\d+ Sep 2025$/);
});

test('every setting survives save, sync, reopening on another phone and export', async ({
  app,
  createDevice,
}) => {
  const { email } = await Grower.signUp(app);
  await app.open({ email });
  await openSetup(app);
  await choosePreset(app, 'broadBean');
  await app.pickDate('Flowering date', '2025-03-01');
  await pickDates(app, { referenceDate: '2025-03-20' });
  await app.press('Advanced settings');
  await fillFields(app, {
    secondTarget: '700',
    upperCutoff: '25',
    fieldOffset: '-1.2',
    forecastOffset: '2',
  });
  await runSetup(app);
  await expect(app.page.getByTestId('likely-range-note')).toBeVisible();
  const originalRows = await exportRows(app);

  await app.press('Save');
  await app.fill('Name', 'Plot A');
  const upload = app.page.waitForResponse(
    (response) => response.url().endsWith('/simulations') && response.status() === 201,
  );
  await app.page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await upload;

  const otherPhone = await createDevice();
  await otherPhone.open({ email });
  await otherPhone.press(/^Plot A/);
  await expect(otherPhone.page.getByTestId('likely-range-note')).toBeVisible();
  const reopenedRows = await exportRows(otherPhone);
  expect(reopenedRows).toEqual([['Name', 'Plot A'], ...originalRows]);
  expect(Object.fromEntries(reopenedRows)).toMatchObject({
    Crop: 'Broad bean (Kagoshima)',
    'Target (°C·days)': '635',
    'Second target (°C·days)': '700',
    'Base temperature (°C)': '2.9',
    Method: 'Add only the part above the base',
    'Upper cutoff (°C)': '25',
    'Field offset (°C)': '-1.2',
    'Offset for days to come (°C)': '2',
    'Reference date': '2025-03-20',
  });
});
