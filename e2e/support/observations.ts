import type { Device } from './device';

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
