import type { Route } from '@playwright/test';

import type { Device } from '../support/device';

export const LONGEST_NAME_STATION_ID = 'demo-fujikawaguchiko-fujigane-highlands';

/** Opens Home of an account with the all-prefecture plan, with `stationId` as the current station. */
export async function openAtStation(app: Device, stationId: string, now?: string) {
  const station = { currentStationId: stationId, recentStationIds: [], isChoiceUnsent: true };
  await app.open({ email: 'all@example.com', now, storedState: { station } });
}

export function fulfillWithError(route: Route, status = 500, code = 'server_error') {
  return route.fulfill({
    status,
    headers: { 'Access-Control-Allow-Origin': '*' },
    json: { code, message: '' },
  });
}
