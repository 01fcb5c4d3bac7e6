import { act } from '@testing-library/react-native';

import { STATION_IDS, TEST_EMAILS } from '@/dev/fakeApi';
import { useObservations } from '@/hooks/useObservations';
import { refreshWeather } from '@/services/weather/weatherApi';

import { renderDataHook } from '../support/renderDataHook';
import { waitForIdle } from '../support/waitForIdle';
import { createTestDevice, DEFAULT_NOW } from '../support/testDevice';

const ROUTE = 'GET /observations';
const JULY = { startDate: '2026-07-01', endDate: '2026-07-31' };
const NEW_YEAR = { startDate: '2025-12-31', endDate: '2026-01-02' };

function renderObservations(
  device,
  range = JULY,
  { stationId = STATION_IDS.yokohama, email } = {},
) {
  return renderDataHook(device, () => useObservations(stationId, range), { email });
}

async function createDeviceWithCachedJuly(options) {
  const device = createTestDevice();
  (await renderObservations(device, JULY, options)).unmount();
  device.api.clearRequests();
  return device;
}

test('a range is requested by calendar year, up to yesterday', async () => {
  const device = createTestDevice();
  await renderObservations(device, NEW_YEAR);
  expect(device.api.getRequests(ROUTE).map(({ query }) => [query.from, query.to])).toEqual([
    ['2025-01-01', '2025-12-31'],
    ['2026-01-01', '2026-08-25'],
  ]);
});

test('two years are joined into one entry per day', async () => {
  const device = createTestDevice();
  device.api.setObservations(STATION_IDS.yokohama, NEW_YEAR.startDate, { meanC: [1, null, 3] });
  const { result } = await renderObservations(device, NEW_YEAR);
  expect(result.current.data.meanC).toEqual([1, null, 3]);
});

test('cached data shows before the server answers', async () => {
  const device = await createDeviceWithCachedJuly();
  device.api.hangRoute(ROUTE);
  const { result } = await renderObservations(device);
  expect(result.current).toMatchObject({ status: 'ready', isFetching: true, stale: null });
});

test('unchanged data is revalidated without a body', async () => {
  const device = await createDeviceWithCachedJuly();
  await renderObservations(device);
  expect(device.api.getRequests(ROUTE).map(({ status }) => status)).toEqual([304]);
});

test('a revalidation that changes nothing keeps the identity of the data', async () => {
  const { result, store } = await renderObservations(createTestDevice());
  const { data } = result.current;
  act(() => void store.dispatch(refreshWeather()));
  await waitForIdle();
  expect(result.current.data).toBe(data);
});

test('a correction on the server replaces cached data', async () => {
  const device = await createDeviceWithCachedJuly();
  device.api.setObservations(STATION_IDS.yokohama, JULY.startDate, { meanC: [-5] });
  const { result } = await renderObservations(device);
  expect(result.current.data.meanC[0]).toBe(-5);
});

test('offline, cached data is labelled with its fetch time', async () => {
  const device = await createDeviceWithCachedJuly();
  jest.setSystemTime(new Date('2026-08-27T03:00:00Z'));
  device.api.setOffline(true);
  const { result } = await renderObservations(device);
  expect(result.current.stale.reason).toBe('offline');
  expect(result.current.stale.cachedAt - Date.parse(DEFAULT_NOW)).toBeLessThan(1000);
});

test('offline, a range that is only partly cached is not shown', async () => {
  const device = await createDeviceWithCachedJuly();
  device.api.setOffline(true);
  const { result } = await renderObservations(device, NEW_YEAR);
  expect(result.current.status).toBe('offline');
});

describe('a request without an answer', () => {
  async function renderAfterDelay(delayMs) {
    const device = createTestDevice();
    device.api.hangRoute(ROUTE);
    const { result } = await renderObservations(device);
    await act(() => jest.advanceTimersByTimeAsync(delayMs));
    return result.current;
  }

  test('is still loading just before 15 s', async () => {
    expect((await renderAfterDelay(14_000)).status).toBe('loading');
  });

  test('times out at 15 s', async () => {
    expect((await renderAfterDelay(15_000)).error.code).toBe('timeout');
  });
});

test('retry recovers from a server error', async () => {
  const device = createTestDevice();
  device.api.failRoute(ROUTE);
  const { result } = await renderObservations(device);
  expect(result.current.status).toBe('error');
  device.api.restoreRoute(ROUTE);
  act(() => void result.current.retry());
  await waitForIdle();
  expect(result.current.status).toBe('ready');
});

test('a page from a captive portal is an error, not data', async () => {
  const device = createTestDevice({
    fetch: async () => new Response('<html>Sign in to Wi-Fi</html>'),
  });
  const { result } = await renderObservations(device);
  expect(result.current.status).toBe('error');
});

test('cached data of a station that has since locked is not shown', async () => {
  const options = { stationId: STATION_IDS.osaka, email: TEST_EMAILS.all };
  const device = await createDeviceWithCachedJuly(options);
  const { result } = await renderObservations(device, JULY, {
    ...options,
    email: TEST_EMAILS.noPlan,
  });
  expect(result.current).toEqual(expect.not.objectContaining({ data: expect.anything() }));
  expect(result.current.status).toBe('locked');
});

test('a 403 makes the app ask for the entitlement again', async () => {
  const device = createTestDevice();
  const { result, store } = await renderObservations(device, JULY, {
    stationId: STATION_IDS.osaka,
    email: TEST_EMAILS.all,
  });
  device.api.setEntitlement(TEST_EMAILS.all, null);
  act(() => void result.current.retry());
  await waitForIdle();
  expect(store.getState().session.entitlement).toBeNull();
});
