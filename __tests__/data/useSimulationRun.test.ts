import { STATION_IDS, TEST_EMAILS } from '@/dev/fakeApi';
import { DEFAULT_OPTIONS } from '@/domain/simulationSettings';
import { useObservations } from '@/hooks/useObservations';
import { useSimulationRun } from '@/hooks/useSimulationRun';

import { renderDataHook } from '../support/renderDataHook';
import { createTestDevice } from '../support/testDevice';

const stationId = STATION_IDS.yokohama;
const NEXT_WEEK = new Date('2026-09-02T03:00:00Z');

function createRequest(fields = {}) {
  const input = {
    pattern: 2,
    startDate: '2026-08-04',
    endDate: null,
    targetCD: 1000,
    baseC: null,
    referenceToday: '2026-08-26',
  };
  return { stationId, input: { ...DEFAULT_OPTIONS, ...input, ...fields } };
}

function renderRun(device, fields) {
  return renderDataHook(device, () => useSimulationRun(createRequest(fields)));
}

async function createOfflineDevice(cachedFields) {
  const device = createTestDevice();
  (await renderRun(device, cachedFields)).unmount();
  device.api.setOffline(true);
  return device;
}

test('offline, a run works when the years that its result uses are cached', async () => {
  const device = await createOfflineDevice();
  const { result } = await renderRun(device, {
    pattern: 3,
    startDate: null,
    endDate: '2026-08-01',
  });
  expect(result.current.status).toBe('ready');
});

test('offline, a run that reaches into an uncached year has no result and no fallback', async () => {
  const device = await createOfflineDevice();
  const { result } = await renderRun(device, {
    pattern: 3,
    startDate: null,
    endDate: '2026-08-01',
    targetCD: 9000,
  });
  expect(result.current).toMatchObject({ status: 'offline', fallbackRun: null });
});

test('offline, a run without cached normals has no result', async () => {
  const device = createTestDevice();
  const range = { startDate: '2026-08-01', endDate: '2026-08-25' };
  (await renderDataHook(device, () => useObservations(stationId, range))).unmount();
  device.api.setOffline(true);
  expect((await renderRun(device)).result.current.status).toBe('offline');
});

test('days that were never downloaded move the reference date instead of being filled', async () => {
  const device = await createOfflineDevice();
  jest.setSystemTime(NEXT_WEEK);
  const { result } = await renderRun(device, { referenceToday: '2026-09-02' });
  expect(result.current.status).toBe('offline');
  expect(result.current.fallbackRun.input.referenceToday).toBe('2026-08-26');
});

test('a period that began while the phone was offline has a fallback', async () => {
  const device = await createOfflineDevice({ startDate: '2026-08-28' });
  jest.setSystemTime(NEXT_WEEK);
  const { result } = await renderRun(device, {
    startDate: '2026-08-28',
    referenceToday: '2026-09-02',
  });
  expect(result.current.fallbackRun.result.resultStart).toBe('2026-08-28');
});

test('a reference date in the future needs no observation from today on', async () => {
  const { result } = await renderRun(createTestDevice(), { referenceToday: '2027-03-01' });
  expect(result.current.status).toBe('ready');
});

test('a station without normals is its own error', async () => {
  const request = { ...createRequest(), stationId: STATION_IDS.hachioji };
  const { result } = await renderDataHook(createTestDevice(), () => useSimulationRun(request), {
    email: TEST_EMAILS.all,
  });
  expect(result.current.error.code).toBe('normals_missing');
});

test('runs on one station share their requests', async () => {
  const device = createTestDevice();
  await renderDataHook(device, () => [
    useSimulationRun(createRequest({ targetCD: 500 })),
    useSimulationRun(createRequest({ targetCD: 600 })),
  ]);
  expect(
    device.api
      .getRequests()
      .map(({ route }) => route)
      .sort(),
  ).toEqual(['GET /normals', 'GET /observations', 'GET /stations']);
});
