import type { Device } from './device';
import { expect } from './fixtures';

export async function openStationPicker(app: Device) {
  await app.press(app.translate('common.topBar.stationLabel', { station: '' }));
  await expect(app.getControl(app.translate('stations.title'), 'heading')).toBeVisible();
}

export async function searchStation(app: Device, query: string) {
  await app.getControl(app.translate('stations.searchPlaceholder'), 'searchbox').fill(query);
}

/** The list is virtualised, so a region's row exists only once it is near the viewport. */
export async function openRegion(app: Device, regionId: string) {
  const row = app.page.getByTestId(`region-${regionId}`);
  await app.page.mouse.move(160, 400);
  await expect(async () => {
    await app.page.mouse.wheel(0, 200);
    await expect(row).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });
  await row.click();
}
