import fastCheck from 'fast-check';

import { runEnsemble } from '@/domain/ensemble';

import {
  createBackwardInput,
  createForwardInput,
  createHistory,
  createPeriodInput,
} from './weatherFixtures';

const TODAY = '2027-01-01';
/** The anomalies are −7 to 7, and those of the last two years cancel, so the level shift is about 0. */
const ANOMALIES = [1, -1, 0, 2, -2, 3, -3, 4, -4, 5, -5, 6, -6, 7, -7];
const spreadHistory = createHistory(TODAY, (yearsAgo) => 10 + ANOMALIES[yearsAgo - 1]);
const tenDayInput = createPeriodInput(TODAY, '2027-01-10');

const getPercentiles = ({ p10, p50, p90 }, field) => [p10[field], p50[field], p90[field]];
const getRoundedTotals = (ensemble) => getPercentiles(ensemble, 'resultTotal').map(Math.round);

describe('percentiles', () => {
  test('totals are the 2nd, 8th and 14th of 15 members', () => {
    expect(getRoundedTotals(runEnsemble(tenDayInput, spreadHistory))).toEqual([40, 100, 160]);
  });

  test('end dates ascend from the warm years to the cool ones', () => {
    const ensemble = runEnsemble(createForwardInput(TODAY, 95), spreadHistory);
    expect(getPercentiles(ensemble, 'resultEnd')).toEqual([
      '2027-01-06',
      '2027-01-10',
      '2027-01-24',
    ]);
  });

  test('start dates ascend from the cool years to the warm ones', () => {
    const ensemble = runEnsemble(createBackwardInput('2027-01-31', 95), spreadHistory);
    expect(getPercentiles(ensemble, 'resultStart')).toEqual([
      '2027-01-08',
      '2027-01-22',
      '2027-01-26',
    ]);
  });

  test('members that never reach the target rank as the longest', () => {
    const ensemble = runEnsemble(createForwardInput(TODAY, 7000), spreadHistory);
    expect(getPercentiles(ensemble, 'status')).toEqual(['reached', 'reached', 'notReached']);
  });
});

describe('members', () => {
  test('are moved to the level of the last two years', () => {
    const history = createHistory(TODAY, (yearsAgo) => (yearsAgo <= 2 ? 13 : 10));
    // The shift is 3 minus the 15-year mean anomaly of 0.4.
    expect(runEnsemble(tenDayInput, history).p50.resultTotal).toBeCloseTo(126, 1);
  });

  test('are not moved by a few recent weeks', () => {
    const history = createHistory(TODAY, (yearsAgo, dayIndex) => {
      if (yearsAgo > 2) return 10;
      return dayIndex < 20 ? 20 : null;
    });
    expect(runEnsemble(tenDayInput, history).p50.resultTotal).toBe(100);
  });

  test('take the normal on a day that their year lacks', () => {
    const history = createHistory(TODAY, (_yearsAgo, dayIndex) => (dayIndex < 5 ? null : 12));
    expect(runEnsemble(tenDayInput, history).p50.resultTotal).toBe(5 * 10 + 5 * 12);
  });

  test('keep the observed days', () => {
    const ensemble = runEnsemble(createPeriodInput('2026-12-30', TODAY), spreadHistory);
    expect(ensemble.p10.dailyValues.map(({ meanC }) => Math.round(meanC))).toEqual([11, 11, 4]);
  });

  test('ignore the forecast offset', () => {
    const ensemble = runEnsemble({ ...tenDayInput, forecastOffsetC: 5 }, spreadHistory);
    expect(getRoundedTotals(ensemble)).toEqual([40, 100, 160]);
  });

  test('apply the field offset', () => {
    const ensemble = runEnsemble({ ...tenDayInput, fieldOffsetC: 1 }, spreadHistory);
    expect(getRoundedTotals(ensemble)).toEqual([50, 110, 170]);
  });

  test('keep their spread in a period more than a year ahead', () => {
    const ensemble = runEnsemble(createPeriodInput('2030-06-01', '2030-06-10'), spreadHistory);
    expect(getRoundedTotals(ensemble)).toEqual([40, 100, 160]);
  });

  test('read nothing from the reference date on', () => {
    const { observations } = spreadHistory;
    const anyFutureMeans = fastCheck.array(fastCheck.integer({ min: -30, max: 40 }), {
      minLength: 30,
    });
    const input = createForwardInput('2026-12-20', 400);
    fastCheck.assert(
      fastCheck.property(anyFutureMeans, (futureMeans) => {
        const meanC = [...observations.meanC, ...futureMeans];
        const weather = { ...spreadHistory, observations: { ...observations, meanC } };
        expect(runEnsemble(input, weather)).toEqual(runEnsemble(input, spreadHistory));
      }),
      { seed: 1, numRuns: 5 },
    );
  });
});

describe('availability', () => {
  test('eight usable years are enough', () => {
    const history = createHistory(TODAY, (yearsAgo) => (yearsAgo <= 8 ? 10 : null));
    expect(runEnsemble(tenDayInput, history).memberCount).toBe(8);
  });

  test('seven usable years give no range', () => {
    const history = createHistory(TODAY, (yearsAgo) => (yearsAgo <= 7 ? 10 : null));
    expect(runEnsemble(tenDayInput, history)).toBeNull();
  });

  test.each([
    [36, 15],
    [37, 14],
  ])('a year with %d missing days leaves %d members', (missingCount, memberCount) => {
    const history = createHistory(TODAY, (yearsAgo, dayIndex) =>
      yearsAgo === 1 && dayIndex < missingCount ? null : 10,
    );
    expect(runEnsemble(tenDayInput, history).memberCount).toBe(memberCount);
  });

  test('a target that was reached before the reference date has no range', () => {
    expect(runEnsemble(createForwardInput('2026-12-01', 100), spreadHistory)).toBeNull();
  });
});

describe('band', () => {
  const { band, p90 } = runEnsemble(createForwardInput('2026-12-30', 100), spreadHistory);

  test('has no width on observed days', () => {
    expect(band[1]).toEqual({ date: '2026-12-31', low: 22, high: 22 });
  });

  test('holds the 10th and 90th percentile of the running total', () => {
    expect([band[2].low, band[2].high].map(Math.round)).toEqual([22 + 4, 22 + 16]);
  });

  test('continues to the late end of the range', () => {
    expect(band.at(-1).date).toBe(p90.resultEnd);
  });
});
