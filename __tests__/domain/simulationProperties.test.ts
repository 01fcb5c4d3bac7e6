import fastCheck from 'fast-check';

import { addDays } from '@/domain/calendar';
import { runSimulation } from '@/domain/simulation';

import {
  createBackwardInput,
  createForwardInput,
  createPeriodInput,
  createWeather,
} from './weatherFixtures';

const RUN_OPTIONS = { seed: 1, numRuns: 60 };

const createTenthsArbitrary = (min, max) =>
  fastCheck.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
const weatherArbitrary = fastCheck
  .array(fastCheck.option(createTenthsArbitrary(-10, 35)), { minLength: 60, maxLength: 60 })
  .map((means) => createWeather(means));
const optionsArbitrary = fastCheck.record({
  baseC: fastCheck.option(createTenthsArbitrary(0, 5)),
  baseMethod: fastCheck.constantFrom('threshold', 'subtract'),
  upperCutoffC: fastCheck.option(createTenthsArbitrary(20, 35)),
  fieldOffsetC: createTenthsArbitrary(-2, 2),
  forecastOffsetC: createTenthsArbitrary(-2, 2),
  referenceToday: fastCheck.nat(70).map((dayCount) => addDays('2026-04-01', dayCount)),
});

function assertForAnyRun(check) {
  fastCheck.assert(
    fastCheck.property(weatherArbitrary, optionsArbitrary, createTenthsArbitrary(1, 600), check),
    RUN_OPTIONS,
  );
}

test('the end date is the first day whose running total reaches the target', () => {
  assertForAnyRun((weather, options, target) => {
    const { dailyValues } = runSimulation(
      createForwardInput('2026-04-01', target, options),
      weather,
    );
    expect(dailyValues.findIndex(({ runningTotal }) => runningTotal >= target)).toBe(
      dailyValues.length - 1,
    );
  });
});

test('the period that a forward run finds gives the same result as a fixed period', () => {
  assertForAnyRun((weather, options, target) => {
    const result = runSimulation(createForwardInput('2026-04-01', target, options), weather);
    expect(
      runSimulation(createPeriodInput('2026-04-01', result.resultEnd, options), weather),
    ).toEqual(result);
  });
});

test('the period that a backward run finds gives the same result as a fixed period', () => {
  assertForAnyRun((weather, options, target) => {
    const result = runSimulation(createBackwardInput('2026-05-30', target, options), weather);
    expect(
      runSimulation(createPeriodInput(result.resultStart, '2026-05-30', options), weather),
    ).toEqual(result);
  });
});

test('no later start than that of a backward run reaches the target', () => {
  assertForAnyRun((weather, options, target) => {
    const { dailyValues, resultTotal } = runSimulation(
      createBackwardInput('2026-05-30', target, options),
      weather,
    );
    const laterTotals = dailyValues.map(
      ({ runningTotal }) => Math.round((resultTotal - runningTotal) * 10) / 10,
    );
    expect(Math.max(...laterTotals)).toBeLessThan(target);
  });
});
