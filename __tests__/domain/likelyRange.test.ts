import { runEnsemble } from '@/domain/ensemble';
import { findRangeSide, getLikelyRange } from '@/domain/likelyRange';
import { runSimulation } from '@/domain/simulation';

import {
  createBackwardInput,
  createForwardInput,
  createHistory,
  createPeriodInput,
} from './weatherFixtures';

const TODAY = '2027-01-01';
const INPUTS = [
  createPeriodInput(TODAY, '2027-01-10'),
  createForwardInput(TODAY, 100),
  createBackwardInput('2027-03-01', 100),
];

describe.each(INPUTS)('pattern $pattern with a normal of 10', (input) => {
  test.each([
    [20, 'warmer'],
    [10, null],
    [5, 'cooler'],
  ])('recent means of %d put the range on the side: %s', (mean, side) => {
    const weather = createHistory(TODAY, () => mean);
    expect(findRangeSide(input, runSimulation(input, weather), runEnsemble(input, weather))).toBe(
      side,
    );
  });
});

describe('cold years that never reach the target', () => {
  const weather = createHistory(TODAY, (yearsAgo) => (yearsAgo >= 6 && yearsAgo <= 9 ? 0 : 10));

  test('leave the late end of an end date open', () => {
    const input = createForwardInput(TODAY, 100, { baseC: 8 });
    const range = getLikelyRange(input, runEnsemble(input, weather));
    expect(range).toMatchObject({ low: expect.any(String), high: null });
  });

  test('leave the early end of a start date open', () => {
    const input = createBackwardInput('2028-12-31', 100, { baseC: 8 });
    const range = getLikelyRange(input, runEnsemble(input, weather));
    expect(range).toMatchObject({ low: null, high: expect.any(String) });
  });
});
