import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import { ignoreLiveUpdates } from './support/observations';
import {
  deleteSimulation,
  getCard,
  Grower,
  NEXT_MORNING,
  NOW,
  renameSimulation,
  restartOffline,
  saveResult,
  waitForStoredResult,
} from './support/savedSimulations';
import { choosePreset, fillFields, openSetup, runSetup } from './support/simulator';

test('saving Plot A and deleting it returns Home to its empty state', async ({ app }) => {
  await app.open({ now: NOW });
  await openSetup(app);
  await runSetup(app);
  await saveResult(app, 'Plot A');

  await deleteSimulation(app, 'Plot A');

  await expect(app.getText('No saved simulations yet')).toBeVisible();
});

test('an expired plan opens in Trial on the trial station', async ({ app }) => {
  const station = { currentStationId: 'demo-osaka', recentStationIds: [], isChoiceUnsent: false };
  await app.open({ email: 'expired@example.com', storedState: { station } });

  await expect(app.getControl('Plan: Trial')).toBeVisible();
  await expect(app.getControl('Station: Yokohama, Kanagawa')).toBeVisible();
});

test('a plan that expires offline leaves its simulations read-only', async ({ app }) => {
  const grower = await Grower.signUp(app, [{ stationId: 'demo-osaka' }]);
  await grower.grantPlan('2099-12-31');
  await app.open({ email: grower.email, now: NOW });
  await waitForStoredResult(app);

  await restartOffline(app, '2100-01-02T00:00:00Z');
  await getCard(app, 'Plot A').click();

  await expect(app.page.getByTestId('last-result')).toContainText('Result as of 26 Aug 2026');
  await expect(app.getControl('Re-run')).toBeHidden();
});

test('every setting survives save, sync, reopening and export', async ({ app, createDevice }) => {
  const { email } = await Grower.signUp(app);
  await app.open({ email, now: NOW });
  await openSetup(app);
  await choosePreset(app, 'broadBean');
  await app.press('Advanced settings');
  await fillFields(app, {
    secondTarget: '700',
    upperCutoff: '28',
    fieldOffset: '-1.2',
    forecastOffset: '2',
  });
  await runSetup(app);
  const settingsText = await app.page.getByTestId('result-settings').textContent();
  await saveResult(app, 'Plot A');

  const secondPhone = await createDevice();
  await secondPhone.open({ email, now: NOW });
  await expect(getCard(secondPhone, 'Plot A')).toBeVisible();
  const csvText = await secondPhone.exportCsv('Export all as CSV');
  await getCard(secondPhone, 'Plot A').click();

  await expect(secondPhone.page.getByTestId('result-settings')).toHaveText(settingsText);
  expect(csvText).toContain(',635,700,2.9,Add only the part above the base,28,-1.2,2,');
});

test('a save, a rename and a deletion made offline reach the server once', async ({ app }) => {
  const grower = await Grower.signUp(app, [{ name: 'Plot A' }, { name: 'Plot B' }]);
  await app.open({ email: grower.email, now: NOW });
  await waitForStoredResult(app);
  await app.setOffline(true);
  await renameSimulation(app, 'Plot A', 'East paddy');
  await deleteSimulation(app, 'Plot B');
  await openSetup(app);
  await runSetup(app);
  await saveResult(app, 'Plot C');
  await expect(app.getText('3 changes not sent yet')).toBeVisible();
  const sentMethods: string[] = [];
  app.page.on('response', (response) => {
    const method = response.request().method();
    if (response.url().startsWith(`${API_URL}/simulations`) && method !== 'GET')
      sentMethods.push(method);
  });

  await app.setOffline(false);

  await expect(app.getText(/not sent yet/i)).toHaveCount(0);
  expect(await grower.listNames()).toEqual(['East paddy', 'Plot C']);
  expect(sentMethods).toEqual(['PATCH', 'DELETE', 'POST']);
});

test('a simulation deleted on another phone stays deleted', async ({ app, createDevice }) => {
  const grower = await Grower.signUp(app, [{}]);
  const secondPhone = await createDevice();
  await app.open({ email: grower.email, now: NOW });
  await secondPhone.open({ email: grower.email, now: NOW });
  await waitForStoredResult(app);
  await app.setOffline(true);
  await renameSimulation(app, 'Plot A', 'East paddy');
  await deleteSimulation(secondPhone, 'Plot A');
  await expect.poll(() => grower.listNames()).toEqual([]);

  await app.setOffline(false);

  await expect(app.getText('No saved simulations yet')).toBeVisible();
  expect(await grower.listNames()).toEqual([]);
});

test('a saved simulation answers after a cold start offline the next morning', async ({ app }) => {
  const { email } = await Grower.signUp(app, [{}]);
  await app.open({ email, now: NOW });
  await waitForStoredResult(app);

  await restartOffline(app, NEXT_MORNING);
  await expect(getCard(app, 'Plot A')).toContainText('Observed through 25 Aug');
  await getCard(app, 'Plot A').click();

  await expect(app.page.getByTestId('result-hero')).toContainText('through 25 Aug');
});

test.describe('Home with 50 simulations on 10 stations', () => {
  const stationIds = [
    'yokohama',
    'ebina',
    'odawara',
    'miura',
    'fujisawa',
    'sagamihara',
    'hadano',
    'hakone',
    'tokyo',
    'osaka',
  ].map((name) => `demo-${name}`);
  const simulations = Array.from({ length: 50 }, (_, index) => ({
    name: `Plot ${index}`,
    stationId: stationIds[index % stationIds.length],
    targetCD: 800 + 10 * index,
  }));

  test('makes three weather requests per station', async ({ app }) => {
    const grower = await Grower.signUp(app, simulations);
    await grower.grantPlan();
    await ignoreLiveUpdates(app);
    const weatherUrls: string[] = [];
    app.page.on('request', (request) => {
      if (request.url().includes('stationId=')) weatherUrls.push(request.url());
    });

    await app.open({ email: grower.email, now: NOW });
    await app.page.waitForFunction(
      () => localStorage.getItem('persist:savedResults')?.match(/median/g)?.length === 50,
    );

    expect(weatherUrls).toHaveLength(3 * stationIds.length);
  });

  test('shows stored results while the server does not answer', async ({ app }) => {
    const grower = await Grower.signUp(app, simulations);
    await grower.grantPlan();
    await app.open({ email: grower.email, now: NOW });
    await expect(getCard(app, 'Plot 0')).toContainText('Likely');
    await waitForStoredResult(app);

    await app.page.route(`${API_URL}/**`, () => undefined);
    await app.page.reload();

    await expect(getCard(app, 'Plot 0')).toContainText('Likely', { timeout: 10_000 });
  });
});
