import { randomInt } from 'node:crypto';

import { addDays, getJapanDate } from '@/domain/calendar';

import { API_URL, DATABASE_URL } from './support/addresses';
import type { Device } from './support/device';
import { expect, test as baseTest } from './support/fixtures';
import { importObservations } from './support/observations';
import {
  findFreePort,
  PYTHON_PATH,
  startProcess,
  stopProcess,
  waitForApi,
} from './support/serverProcess';

/** No other test reads this station. */
const STATION_ID = 'demo-wakkanai';

const test = baseTest.extend<{ secondApiUrl: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
  secondApiUrl: async ({}, provide) => {
    const port = String(await findFreePort());
    const uvicornArguments = [
      '-m',
      'uvicorn',
      'dev.main:app',
      '--port',
      port,
      '--log-level',
      'warning',
    ];
    const apiProcess = startProcess(PYTHON_PATH, uvicornArguments, { DATABASE_URL });
    try {
      const apiUrl = `http://127.0.0.1:${port}`;
      await waitForApi(apiUrl);
      await provide(apiUrl);
    } finally {
      await stopProcess(apiProcess);
    }
  },
});

async function openHomeWithLiveUpdates(device: Device, apiUrl: string) {
  const isSubscribed = new Promise((resolve) =>
    device.page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => payload === '{"type":"ready"}' && resolve(true)),
    ),
  );
  const station = { currentStationId: STATION_ID, recentStationIds: [], isChoiceUnsent: false };
  await device.open({ email: 'all@example.com', apiUrl, storedState: { station } });
  await isSubscribed;
  await expect(device.getText(/vs normal/)).toBeVisible();
}

test('a command-line import refreshes the open apps of two API processes', async ({
  app,
  createDevice,
  secondApiUrl,
}) => {
  const secondDevice = await createDevice();
  await openHomeWithLiveUpdates(app, API_URL);
  await openHomeWithLiveUpdates(secondDevice, secondApiUrl);
  const yesterday = addDays(getJapanDate(Date.now()), -1);
  const precipitation = `${randomInt(300, 900)}.5`;

  await importObservations([
    'station_id,date,precip_mm',
    `${STATION_ID},${yesterday},${precipitation}`,
  ]);

  await expect(app.getText(precipitation)).toBeVisible();
  await expect(secondDevice.getText(precipitation)).toBeVisible();
});
