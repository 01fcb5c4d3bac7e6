import { writeFile } from 'node:fs/promises';

import { test } from '@playwright/test';

import { DATABASE_URL } from './addresses';
import type { Device } from './device';
import { runPythonModule } from './serverProcess';

export const OBSERVATIONS_URL = /\/observations\?/;

/** Blanks the days of each year's response for which `isMissing` is true. */
export async function removeObservedDays(
  { page }: Device,
  isMissing: (dayIndex: number) => boolean,
) {
  await page.route(OBSERVATIONS_URL, async (route) => {
    const { 'if-none-match': _validator, ...headers } = route.request().headers();
    const response = await route.fetch({ headers });
    const entries = Object.entries(await response.json()).map(([name, column]) => [
      name,
      Array.isArray(column)
        ? column.map((value, dayIndex) => (isMissing(dayIndex) ? null : value))
        : column,
    ]);
    await route.fulfill({ response, json: Object.fromEntries(entries) });
  });
}

/** Imports the lines of a CSV file through the operator's command. */
export async function importObservations(lines: string[]) {
  const filePath = test.info().outputPath('observations.csv');
  await writeFile(filePath, lines.join('\n'));
  await runPythonModule(['minoribi', 'import-observations', filePath], { DATABASE_URL });
}

/** For tests that count requests: an import by a parallel test refreshes every connected app. */
export async function ignoreLiveUpdates({ page }: Device) {
  await page.routeWebSocket(/\/updates$/, () => undefined);
}
