import { screen } from '@testing-library/react-native';

import { STATION_IDS } from '@/dev/fakeApi';

import { pressControl } from '../support/renderApp';
import {
  arrangeSteadyWeather,
  choosePeriod,
  openSetup,
  runFrom,
  typeInto,
} from './simulatorActions';

const HISTORY_ROUTE = 'GET /observations/means';
const arrange = arrangeSteadyWeather({ observed: 25, normal: 20 });

const getRange = () => screen.getByTestId('likely-range');
const getNote = () => screen.getByTestId('likely-range-note');

test('the date from normals stays the headline, with the range beside it', async () => {
  await openSetup({ arrange });
  await runFrom('2026-09-01', '500');
  expect(screen.getByTestId('result-figure')).toHaveTextContent('25 Sep');
  expect(getRange()).toHaveTextContent(/20 Sep/);
});

test('a headline outside the range is explained', async () => {
  await openSetup({ arrange });
  await runFrom('2026-09-01', '500');
  expect(getNote()).toHaveTextContent(/outside this range because recent years add up heat faster/);
});

test('a headline inside the range needs no explanation', async () => {
  await openSetup({ arrange: arrangeSteadyWeather({ observed: 20, normal: 20 }) });
  await runFrom('2026-09-01', '500');
  expect(getNote()).toHaveTextContent(
    'The last 15 years, adjusted for recent temperatures, point to about 25 Sep.',
  );
});

test('a period gets a likely total', async () => {
  await openSetup({ arrange });
  await choosePeriod('2026-09-01', '2026-09-10');
  await pressControl('Run');
  expect(getNote()).toHaveTextContent(/about 250 °C·days/);
});

test('the note says that the offset for days to come is left out', async () => {
  await openSetup({ arrange });
  await pressControl(/^Advanced settings/);
  typeInto('Offset for days to come', '2');
  await runFrom('2026-09-01', '500');
  expect(getNote()).toHaveTextContent(/leaves out your offset/);
});

test('a date more than a year ahead carries a caveat', async () => {
  await openSetup({ arrange });
  await runFrom('2028-04-01', '500');
  expect(getNote()).toHaveTextContent(/more than a year ahead/);
});

test('a target that recent years miss says so', async () => {
  await openSetup({ arrange: arrangeSteadyWeather({ observed: 15, normal: 20 }) });
  typeInto('Base (optional)', '18');
  await runFrom('2026-09-01', '500');
  expect(getRange()).toHaveTextContent(/Not reached/);
});

test('a run that lies in the past has no range', async () => {
  await openSetup({ arrange });
  await runFrom('2026-04-01', '500');
  expect(screen.getByTestId('last-year-comparison')).toHaveTextContent(/Same/);
  expect(screen.queryByTestId('likely-range')).toBeNull();
});

test('a station with a short record says how many years are needed', async () => {
  await openSetup({
    arrange: ({ api }) => api.setStoredRange(STATION_IDS.yokohama, { startDate: '2023-01-01' }),
  });
  await pressControl('Run');
  expect(getRange()).toHaveTextContent(/Needs 8 recent years of records/);
});

test('the result does not wait for the history', async () => {
  const app = await openSetup({ arrange });
  app.api.hangRoute(HISTORY_ROUTE);
  await runFrom('2026-09-01', '500');
  expect(screen.getByTestId('result-figure')).toHaveTextContent('25 Sep');
  expect(getRange()).toHaveTextContent(/Loading recent years/);
});

test('a history that failed to load can be retried', async () => {
  const app = await openSetup({ arrange });
  app.api.failRoute(HISTORY_ROUTE);
  await runFrom('2026-09-01', '500');
  app.api.restoreRoute(HISTORY_ROUTE);
  await pressControl('Retry');
  expect(getRange()).toHaveTextContent(/20 Sep/);
});
