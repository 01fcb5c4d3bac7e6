import { compareWithLastYear, compareWithNormal } from '@/domain/comparison';
import { runSimulation } from '@/domain/simulation';

import {
  createBackwardInput,
  createForwardInput,
  createHistory,
  createPeriodInput,
} from './weatherFixtures';

const TODAY = '2027-01-01';
/** 2026 averages 20, 2025 averages 25, and the normal is 10. */
const weather = createHistory(TODAY, (yearsAgo) => (yearsAgo === 1 ? 20 : 25));

const getNormalComparison = (input) =>
  compareWithNormal(input, runSimulation(input, weather), weather.normals);
const getLastYearComparison = (input, history = weather) =>
  compareWithLastYear(input, runSimulation(input, history), history);

test.each([
  ['a period', createPeriodInput('2026-04-01', '2026-04-05')],
  ['a forward run', createForwardInput('2026-04-01', 100)],
  ['a backward run', createBackwardInput('2026-04-05', 100)],
])('%s at twice the normal pace is five days ahead after five days', (_description, input) => {
  expect(getNormalComparison(input)).toEqual({
    leadDayCount: 5,
    totalDifference: 50,
    runningTotals: [10, 20, 30, 40, 50],
  });
});

test('a year cooler than the last is behind it', () => {
  expect(getLastYearComparison(createForwardInput('2026-04-01', 100)).leadDayCount).toBe(-1);
});

test('a total slightly above normal is level with it, not a day ahead', () => {
  const input = createPeriodInput(TODAY, '2027-01-05', { forecastOffsetC: 0.1 });
  expect(getNormalComparison(input).leadDayCount).toBe(0);
});

test('the reference uses the same base and field offset', () => {
  const options = { baseC: 5, baseMethod: 'subtract', fieldOffsetC: -1 };
  expect(
    getNormalComparison(createPeriodInput('2026-04-01', '2026-04-02', options)).runningTotals,
  ).toEqual([4, 8]);
});

test('there is no day count when the reference never reaches the target', () => {
  const comparison = getNormalComparison(createForwardInput('2026-04-01', 100, { baseC: 15 }));
  expect(comparison).toMatchObject({ leadDayCount: null, totalDifference: 100 });
});

test('a total of zero has no day count', () => {
  const input = createPeriodInput('2026-04-01', '2026-04-05', { baseC: 30 });
  expect(getNormalComparison(input).leadDayCount).toBeNull();
});

test('there is no comparison with a year that was not observed', () => {
  const history = createHistory(TODAY, (yearsAgo) => (yearsAgo === 1 ? 20 : null));
  expect(getLastYearComparison(createForwardInput('2026-04-01', 100), history)).toBeNull();
});

test('there is no comparison when the same days of last year follow the reference date', () => {
  const input = createForwardInput('2027-04-01', 100, { referenceToday: '2026-03-01' });
  expect(getLastYearComparison(input)).toBeNull();
});
