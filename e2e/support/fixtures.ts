import { type BrowserContext, expect, test as baseTest } from '@playwright/test';

import { Device } from './device';

interface Fixtures {
  /** A test fails if the app logs an error or a warning on this device. */
  app: Device;
  /** Another phone, with its own storage. */
  createDevice: () => Promise<Device>;
}

export const test = baseTest.extend<Fixtures>({
  app: async ({ page, locale }, provide) => {
    const device = new Device(page, locale?.startsWith('ja') ? 'ja' : 'en');
    await provide(device);
    expect(device.consoleProblems).toEqual([]);
  },
  createDevice: async ({ browser, app }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return new Device(await context.newPage(), app.language);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
