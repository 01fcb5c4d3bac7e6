import { screen } from '@testing-library/react-native';

import { STATION_IDS, TEST_EMAILS } from '@/dev/fakeApi';
import { stationChosen } from '@/store/stationSlice';

import { pressControl } from '../support/renderApp';
import { openSetup, runFrom } from './simulatorActions';

test('a run that is loading shows a skeleton and cannot be saved', async () => {
  await openSetup({ arrange: ({ api }) => api.hangRoute('GET /normals') });
  await pressControl('Run');
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('Retry after a server error shows the result', async () => {
  const app = await openSetup({ arrange: ({ api }) => api.failRoute('GET /normals') });
  await pressControl('Run');
  app.api.restoreRoute('GET /normals');
  await pressControl('Retry');
  expect(screen.getByTestId('result-hero')).toBeOnTheScreen();
});

test('a station without normals has its own message', async () => {
  await openSetup({ arrange: ({ api }) => api.setNormals(STATION_IDS.yokohama, null) });
  await pressControl('Run');
  expect(screen.getByText(/no normal/i)).toBeOnTheScreen();
  expect(screen.queryByText('Target not reached')).toBeNull();
});

test('offline, a run on days that were never downloaded shows the offline state', async () => {
  const app = await openSetup();
  await app.setOffline(true);
  await runFrom('2019-04-01', '1000');
  expect(screen.getByText('Offline — connect to load data')).toBeOnTheScreen();
});

test('offline, a repeated run is shown with the time at which it was cached', async () => {
  const app = await openSetup();
  await pressControl('Run');
  await pressControl('Edit');
  await app.setOffline(true);
  await pressControl('Run');
  expect(screen.getByTestId('result-hero')).toBeOnTheScreen();
  expect(screen.getByText(/cached at/i)).toBeOnTheScreen();
});

test('offline two days later, the run is offered on the cached days without filling the rest', async () => {
  const app = await openSetup();
  await pressControl('Run');
  await app.setOffline(true);
  await app.restart({ now: '2026-08-28T03:00:00Z' });
  await pressControl(/^Accumulation simulator/);
  await runFrom('2026-08-20', '1000');
  await pressControl('Run on data through 25 Aug');
  expect(screen.getByText(/^Observed through 25 Aug/)).toBeOnTheScreen();
  expect(screen.queryByText(/without an observation/)).toBeNull();
});

test('a run that the server refuses as locked opens Plans', async () => {
  const app = await openSetup({
    email: TEST_EMAILS.all,
    arrangeStore: (store) => store.dispatch(stationChosen(STATION_IDS.osaka)),
  });
  app.api.setEntitlement(TEST_EMAILS.all, null);
  await runFrom('2019-04-01', '1000');
  expect(screen.getByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
});
