import { randomUUID } from 'node:crypto';

import { parse } from 'csv-parse/sync';

import { API_URL } from './support/addresses';
import { createClientHeaders, TEST_PASSWORD } from './support/device';
import { expect, test } from './support/fixtures';
import {
  choosePattern,
  choosePreset,
  fillFields,
  openSetup,
  pickDates,
  runSetup,
} from './support/simulator';

test.use({ locale: 'en-US' });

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

test.describe('in the trial', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await openSetup(app);
  });

  test('a base counts only the days above it', async ({ app, request }) => {
    const means = await fetchMeans(request, '2025-03-01', '2025-03-20');
    const countedMeans = means.filter((mean) => mean > 10);
    expect([0, means.length]).not.toContain(countedMeans.length);
    await choosePattern(app, 1);
    await pickDates(app, { startDate: '2025-03-01', endDate: '2025-03-20' });
    await fillFields(app, { base: '10' });
    await runSetup(app);
    const expectedTotal = countedMeans.reduce((total, mean) => total + mean).toFixed(1);
    await expect(app.page.getByTestId('result-figure')).toHaveText(expectedTotal);
  });

  test('a base below zero shows the minimum and disables Run', async ({ app }) => {
    await fillFields(app, { base: '−2' });
    await expect(app.getText('minimum 0')).toBeVisible();
    await expect(app.getControl('Run')).toBeDisabled();
  });

  test('the reference date splits observed days from normal days', async ({ app }) => {
    await choosePattern(app, 1);
    await pickDates(app, {
      startDate: '2025-07-10',
      endDate: '2025-07-20',
      referenceDate: '2025-07-15',
    });
    await runSetup(app);
    await expect(app.page.getByTestId('cumulative-chart')).toContainText('From 15 Jul');
    await app.press('Table', 'tab');
    await app.page.mouse.move(160, 400);
    await app.page.mouse.wheel(0, 600);
    await expect(app.page.getByLabel(/^1[0-4] Jul.*Observed/)).toHaveCount(5);
    await expect(app.page.getByLabel(/^(1[5-9]|20) Jul.*Normal/)).toHaveCount(6);
  });

  test('the end date is the first day on which the total reaches the target', async ({ app }) => {
    await pickDates(app, { startDate: '2025-04-01' });
    await fillFields(app, { target: '1000' });
    await runSetup(app);
    const totals = (await exportRows(app)).filter(isDayRow).map((row) => Number(row[4]));
    expect(totals.at(-2)).toBeLessThan(1000);
    expect(totals.at(-1)).toBeGreaterThanOrEqual(1000);
    await expect(app.page.getByTestId('result-total')).toContainText(/1,0\d\d\.\d/);
  });

  test('a target that is not reached shows the partial total', async ({ app }) => {
    await choosePattern(app, 3);
    await fillFields(app, { target: '20000', base: '30' });
    await runSetup(app);
    await expect(app.getText('Target not reached')).toBeVisible();
    await expect(app.page.getByTestId('result-total')).toContainText(/Partial total[\d,]+\.\d/);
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
  request,
}) => {
  const email = `${randomUUID()}@example.com`;
  await request.post(`${API_URL}/auth/signup`, {
    headers: createClientHeaders(),
    data: { email, password: TEST_PASSWORD },
  });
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
