import { screen } from '@testing-library/react-native';

import { STATION_IDS } from '@/dev/fakeApi';

import { layOutChart, listPlotLabels } from '../charts/renderChart';
import { pickDate, pressControl } from '../support/renderApp';
import {
  arrangeSteadyWeather,
  choosePeriod,
  exportCsvLines,
  openSetup,
  runFrom,
  typeInto,
} from './simulatorActions';

const arrange = arrangeSteadyWeather({ observed: 25, normal: 20 });
const arrangeMeans =
  (startDate, meanC) =>
  ({ api }) =>
    api.setObservations(STATION_IDS.yokohama, startDate, { meanC });

test('means of 8, 10 and 12 over base 10 total 12.0', async () => {
  await openSetup({ arrange: arrangeMeans('2026-03-01', [8, 10, 12]) });
  await choosePeriod('2026-03-01', '2026-03-03');
  typeInto('Base (optional)', '10');
  await pressControl('Run');
  expect(screen.getByTestId('result-figure')).toHaveTextContent('12.0');
});

describe('a reference date inside the period', () => {
  async function runAcrossReferenceDate() {
    await openSetup({ arrange });
    await choosePeriod('2026-07-10', '2026-07-20');
    await pickDate('Reference date', '2026-07-15');
    await pressControl('Run');
  }

  test('marks the days before it observed and the rest normal', async () => {
    await runAcrossReferenceDate();
    await pressControl('Table', 'tab');
    expect(screen.getAllByLabelText(/^1[0-4] Jul, .*Observed/)).toHaveLength(5);
    expect(screen.getAllByLabelText(/^(1[5-9]|20) Jul, .*Normal/)).toHaveLength(6);
  });

  test('starts the shading of the chart', async () => {
    await runAcrossReferenceDate();
    expect(listPlotLabels(layOutChart('cumulative-chart'))).toContain('From 15 Jul');
  });
});

test('the end date is the first day on which the total reaches the target', async () => {
  await openSetup({ arrange: arrangeSteadyWeather({ observed: 15, normal: 20 }) });
  await runFrom('2026-04-01', '1000');
  expect(screen.getByTestId('result-figure')).toHaveTextContent('6 Jun');
  expect(screen.getByTestId('result-total')).toHaveTextContent(/1,005\.0/);
});

test('back-planning gives the start date', async () => {
  await openSetup({ arrange });
  await pressControl(/^When to start/, 'radio');
  await pickDate('End date', '2026-10-31');
  await pressControl('Run');
  expect(screen.getByTestId('result-figure')).toHaveTextContent('12 Sep');
});

test('a target that is not reached shows the partial total', async () => {
  await openSetup({
    arrange: (device) => {
      arrange(device);
      arrangeMeans('2026-08-01', [31, 32])(device);
    },
  });
  await pressControl(/^When to start/, 'radio');
  typeInto('Target (°C·days)', '20,000');
  typeInto('Base (optional)', '30');
  await pressControl('Run');
  expect(screen.getByText('Target not reached')).toBeOnTheScreen();
  expect(screen.getByTestId('result-total')).toHaveTextContent(/Partial total63\.0/);
});

test('a second target shows both dates of the harvest window', async () => {
  await openSetup({ arrange });
  await pressControl(/^Advanced settings/);
  typeInto('Second target (optional)', '300');
  await runFrom('2026-09-01', '200');
  expect(screen.getByText('Harvest window 10 – 15 Sep')).toBeOnTheScreen();
});

test('the result compares with normal and with last year', async () => {
  await openSetup({ arrange });
  await runFrom('2026-08-06', '1000');
  expect(screen.getByTestId('normal-comparison')).toHaveTextContent(
    /5 days early5 days behind last year/,
  );
});

test('a result made of normals alone is compared with last year instead of normal', async () => {
  await openSetup({ arrange });
  await runFrom('2026-09-01', '500');
  expect(screen.queryByTestId('normal-comparison')).toBeNull();
  expect(screen.getByTestId('last-year-comparison')).toHaveTextContent(/5 days late/);
});

test('a period across a new year shows the year of both dates', async () => {
  await openSetup({ arrange });
  await choosePeriod('2025-12-20', '2026-04-10');
  await pressControl('Run');
  expect(screen.getByTestId('result-end')).toHaveTextContent(/10 Apr 2026/);
});

test('a fully observed period says that it rests on observations alone', async () => {
  await openSetup({ arrange });
  await choosePeriod('2026-03-01', '2026-03-03');
  await pressControl('Run');
  expect(screen.getByText('Observations only')).toBeOnTheScreen();
});

test('a target that is not reached says from which date normals are used', async () => {
  await openSetup({ arrange });
  await runFrom('2026-08-01', '20,000');
  expect(screen.getByText('Days from 26 Aug use normals.')).toBeOnTheScreen();
});

test('a gap between observations is reported without an end of observations', async () => {
  await openSetup({ arrange: arrangeMeans('2026-08-20', [null]) });
  await runFrom('2026-08-15', '1000');
  expect(screen.getByText('1 day without an observation uses its normal.')).toBeOnTheScreen();
});

describe('observations that stopped five days ago', () => {
  const arrangeStaleData = ({ api }) =>
    api.setStoredRange(STATION_IDS.yokohama, { endDate: '2026-08-21' });

  test('are reported on the result', async () => {
    await openSetup({ arrange: arrangeStaleData });
    await runFrom('2026-08-15', '1000');
    expect(screen.getByText(/^4 days without an observation.*21 Aug/)).toBeOnTheScreen();
  });

  test('leave a result that starts after them without a comparison with normal', async () => {
    await openSetup({ arrange: arrangeStaleData });
    await runFrom('2026-08-23', '1000');
    expect(screen.queryByTestId('normal-comparison')).toBeNull();
  });

  test('are reported in the CSV', async () => {
    const app = await openSetup({ arrange: arrangeStaleData });
    await runFrom('2026-08-15', '1000');
    expect(await exportCsvLines(app)).toEqual(
      expect.arrayContaining(['Last observed date,2026-08-21', 'Days filled with normals,4']),
    );
  });
});

describe('CSV', () => {
  test('names the station, the period and the method', async () => {
    const app = await openSetup({ arrange });
    typeInto('Base (optional)', '10');
    await runFrom('2026-08-01', '50');
    expect(await exportCsvLines(app)).toEqual(
      expect.arrayContaining([
        'Station,"Yokohama, Kanagawa"',
        'Start date,2026-08-01',
        'End date,2026-08-02',
        'Method,Add the whole mean of days above the base',
      ]),
    );
  });

  test('has one row per day with its source, mean, contribution and running total', async () => {
    const app = await openSetup({ arrange });
    await runFrom('2026-08-25', '45');
    const dayLines = (await exportCsvLines(app)).filter((line) => line.startsWith('2026-'));
    expect(dayLines).toEqual([
      expect.stringMatching(/^2026-08-25,Observed,25,25,25,/),
      expect.stringMatching(/^2026-08-26,Normal,20,20,45,/),
    ]);
  });
});
