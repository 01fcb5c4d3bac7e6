import type { Request } from '@playwright/test';

import { API_URL } from './support/addresses';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { ignoreLiveUpdates } from './support/observations';
import { openSetup, runSetup } from './support/simulator';

/** Launches the app, runs the default simulation, and counts the API's response headers and bodies. */
async function measureSimulationBytes(app: Device, launch: () => Promise<unknown>) {
  const requests: Request[] = [];
  app.page.on('request', (request) => {
    if (request.url().startsWith(API_URL)) requests.push(request);
  });
  await launch();
  await openSetup(app);
  await runSetup(app);
  await expect(app.page.getByTestId('likely-range')).toContainText('About 8 years in 10');
  const sizes = await Promise.all(requests.map((request) => request.sizes()));
  return sizes.reduce((total, size) => total + size.responseHeadersSize + size.responseBodySize, 0);
}

test.beforeEach(({ app }) => ignoreLiveUpdates(app));

test('a first launch and simulation, with its history, downloads under 100 kB', async ({ app }) => {
  const byteCount = await measureSimulationBytes(app, () => app.open());
  console.log(`First launch and simulation: ${byteCount} bytes`);
  expect(byteCount).toBeLessThan(100_000);
});

test('a repeat on the same day downloads under 5 kB', async ({ app, page }) => {
  await measureSimulationBytes(app, () => app.open());
  const byteCount = await measureSimulationBytes(app, () => page.reload());
  console.log(`Repeat on the same day: ${byteCount} bytes`);
  expect(byteCount).toBeLessThan(5_000);
});
