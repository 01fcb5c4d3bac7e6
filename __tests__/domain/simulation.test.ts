import { runSecondTarget } from '@/domain/harvestWindow';
import { getObservationRange, runSimulation } from '@/domain/simulation';
import { toSimulationInput } from '@/domain/simulationSettings';
import { summarizeSimulation } from '@/domain/simulationSummary';

import {
  createBackwardInput,
  createForwardInput,
  createNormals,
  createPeriodInput,
  createWeather,
} from './weatherFixtures';

function sumMeans(means, options = {}) {
  const input = createPeriodInput('2026-04-01', `2026-04-0${means.length}`, options);
  return runSimulation(input, createWeather(means)).resultTotal;
}

describe('contribution of a day', () => {
  test('the threshold method adds the whole mean of days above the base', () => {
    expect(sumMeans([8, 10, 12], { baseC: 10 })).toBe(12);
  });

  test('the subtract method adds only the excess over the base', () => {
    expect(sumMeans([8, 10, 12], { baseC: 10, baseMethod: 'subtract' })).toBe(2);
  });

  test('without a base a day below zero lowers the total', () => {
    expect(sumMeans([-3, 5])).toBe(2);
  });

  test('a base of 0 counts a day below zero as zero', () => {
    expect(sumMeans([-3, 5], { baseC: 0 })).toBe(5);
  });

  test('the stored mean is used, not the midpoint of maximum and minimum', () => {
    const weather = createWeather([20], { maxC: [28], minC: [16] });
    expect(runSimulation(createPeriodInput('2026-04-01', '2026-04-01'), weather).resultTotal).toBe(
      20,
    );
  });

  test('the field offset applies before the cutoff, and the cutoff before the base', () => {
    const options = { fieldOffsetC: 2, upperCutoffC: 30, baseC: 10, baseMethod: 'subtract' };
    expect(sumMeans([9, 29], options)).toBe(1 + 20);
  });

  test('the forecast offset applies to normal days but not to observed or filled ones', () => {
    const options = { forecastOffsetC: 2, referenceToday: '2026-04-03' };
    expect(sumMeans([20, null, 20], options)).toBe(20 + 10 + 12);
  });
});

describe('source of a day', () => {
  test('days before the reference date are observed and the rest are normal', () => {
    const input = createPeriodInput('2026-04-10', '2026-04-20', { referenceToday: '2026-04-15' });
    const { dailyValues } = runSimulation(input, createWeather(Array(30).fill(20)));
    expect(dailyValues.map(({ source }) => source)).toEqual([
      ...Array(5).fill('observed'),
      ...Array(6).fill('normal'),
    ]);
  });

  test('a missing mean is filled with its normal', () => {
    const weather = createWeather([10, null, 12], { normals: createNormals(11) });
    const result = runSimulation(createPeriodInput('2026-04-01', '2026-04-03'), weather);
    expect(result.resultTotal).toBe(33);
    expect(result.dailyValues[1].source).toBe('filled');
  });

  test('an observed 0.0 is a value, not a gap', () => {
    const result = runSimulation(createPeriodInput('2026-04-01', '2026-04-01'), createWeather([0]));
    expect(result.dailyValues[0]).toMatchObject({ source: 'observed', meanC: 0 });
  });

  test('29 February takes the normal of 28 February', () => {
    const weather = createWeather([], { normals: createNormals(0, { '02-28': 5, '03-01': 7 }) });
    expect(runSimulation(createPeriodInput('2028-02-28', '2028-03-01'), weather).resultTotal).toBe(
      17,
    );
  });

  test('missing observed precipitation stays a gap, and future days take the normal', () => {
    const input = createPeriodInput('2026-04-01', '2026-04-03', { referenceToday: '2026-04-03' });
    const weather = createWeather([10, 10, 10], { precipMm: [1.5, null, 9] });
    expect(runSimulation(input, weather).dailyValues.map(({ precipMm }) => precipMm)).toEqual([
      1.5,
      null,
      4,
    ]);
  });

  test('the summary of stale data names the last observed date and the filled days', () => {
    const input = createPeriodInput('2026-04-01', '2026-04-09', { referenceToday: '2026-04-07' });
    expect(summarizeSimulation(runSimulation(input, createWeather([20, 20])))).toEqual({
      sourceCounts: { observed: 2, filled: 4, normal: 3 },
      lastObservedDate: '2026-04-02',
      firstNormalDate: '2026-04-07',
      pastTotal: 80,
    });
  });
});

describe('targets', () => {
  test('a total that equals the target reaches it despite binary fractions', () => {
    const result = runSimulation(
      createForwardInput('2026-04-01', 30.3),
      createWeather([10.1, 10.1, 10.1]),
    );
    expect(result.resultEnd).toBe('2026-04-03');
  });

  test('the first crossing counts even when the total falls back', () => {
    const result = runSimulation(createForwardInput('2026-04-01', 6), createWeather([6, -3, 6]));
    expect(result.resultEnd).toBe('2026-04-01');
  });

  test('the smallest target still counts one day', () => {
    const result = runSimulation(createForwardInput('2026-04-01', 0.0001), createWeather([6]));
    expect(result.resultEnd).toBe('2026-04-01');
  });

  test('counting back crosses the year end', () => {
    const weather = createWeather([], { normals: createNormals(5) });
    expect(runSimulation(createBackwardInput('2027-01-02', 20), weather).resultStart).toBe(
      '2026-12-30',
    );
  });

  test('a target reached on the 731st day is reached', () => {
    const result = runSimulation(createForwardInput('2027-01-01', 7310), createWeather([]));
    expect(result).toMatchObject({ status: 'reached', resultEnd: '2028-12-31' });
  });

  test('a missed target going forward has no end date and the total of 731 days', () => {
    const result = runSimulation(createForwardInput('2027-01-01', 7311), createWeather([]));
    expect(result).toMatchObject({ status: 'notReached', resultEnd: null, resultTotal: 7310 });
  });

  test('a missed target going back starts on the 731st day', () => {
    const result = runSimulation(createBackwardInput('2028-12-31', 20_000), createWeather([]));
    expect(result).toMatchObject({
      status: 'notReached',
      resultStart: '2027-01-01',
      resultEnd: '2028-12-31',
    });
  });

  test('a second target gives the end of the harvest window', () => {
    const result = runSecondTarget(createForwardInput('2027-04-01', 100), 120, createWeather([]));
    expect(result.resultEnd).toBe('2027-04-12');
  });
});

describe('invalid input', () => {
  test.each([
    ['a reversed period', createPeriodInput('2026-04-02', '2026-04-01'), /1 to 731 days/],
    ['a period of 732 days', createPeriodInput('2027-01-01', '2029-01-01'), /1 to 731 days/],
    ['a missing target', createForwardInput('2026-04-01', null), /requires targetCD/],
    ['a target of 0', createForwardInput('2026-04-01', 0), /above 0/],
  ])('%s is refused', (_description, input, message) => {
    expect(() => runSimulation(input, createWeather([]))).toThrow(message);
  });

  test('missing normals are an error, never a missed target', () => {
    const weather = createWeather([], { normals: { ...createNormals(), meanC: [] } });
    expect(() => runSimulation(createForwardInput('2026-04-01', 100), weather)).toThrow(
      /lack meanC/,
    );
  });
});

describe('reference date', () => {
  test('observations are needed up to the day before it', () => {
    const input = createForwardInput('2026-04-01', 1000, { referenceToday: '2026-04-15' });
    expect(getObservationRange(input)).toEqual({ startDate: '2026-04-01', endDate: '2026-04-14' });
  });

  test('a run that starts on it needs no observations', () => {
    expect(getObservationRange(createForwardInput('2027-01-01', 1000))).toBeNull();
  });

  test('it follows today by default', () => {
    const settings = createForwardInput('2026-04-01', 1000);
    expect(toSimulationInput(settings, '2027-02-02').referenceToday).toBe('2027-02-02');
  });

  test('it stays when the user fixed it', () => {
    const settings = createForwardInput('2026-04-01', 1000, { isReferenceDateFixed: true });
    expect(toSimulationInput(settings, '2027-02-02').referenceToday).toBe('2027-01-01');
  });
});
