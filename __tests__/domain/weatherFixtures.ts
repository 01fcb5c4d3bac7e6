import { addDays, addYears, listDates, MONTH_DAYS } from '@/domain/calendar';
import { DEFAULT_OPTIONS } from '@/domain/simulationSettings';

export function createNormals(mean = 10, meansByMonthDay = {}) {
  const fillColumn = (value) => MONTH_DAYS.map(() => value);
  return {
    stationId: 'test',
    monthDay: MONTH_DAYS,
    meanC: MONTH_DAYS.map((monthDay) => meansByMonthDay[monthDay] ?? mean),
    maxC: fillColumn(mean + 4),
    minC: fillColumn(mean - 4),
    precipMm: fillColumn(4),
    sunshineH: fillColumn(5),
  };
}

export function createWeather(
  meanC,
  { startDate = '2026-04-01', normals = createNormals(), ...columns } = {},
) {
  const emptyColumns = { maxC: [], minC: [], precipMm: [], sunshineH: [] };
  return {
    observations: { stationId: 'test', startDate, meanC, ...emptyColumns, ...columns },
    normals,
  };
}

/** 15 years up to `referenceToday` over a normal of 10, each year with the one mean that `getMean` gives. */
export function createHistory(referenceToday, getMean) {
  const meanC = [];
  for (let yearsAgo = 15; yearsAgo >= 1; yearsAgo -= 1) {
    const startDate = addYears(referenceToday, -yearsAgo);
    const endDate = addDays(addYears(referenceToday, 1 - yearsAgo), -1);
    meanC.push(
      ...listDates({ startDate, endDate }).map((_, dayIndex) => getMean(yearsAgo, dayIndex)),
    );
  }
  return createWeather(meanC, { startDate: addYears(referenceToday, -15) });
}

const SHARED_INPUT = {
  ...DEFAULT_OPTIONS,
  startDate: null,
  endDate: null,
  targetCD: null,
  baseC: null,
  referenceToday: '2027-01-01',
};

export function createPeriodInput(startDate, endDate, overrides = {}) {
  return { ...SHARED_INPUT, pattern: 1, startDate, endDate, ...overrides };
}

export function createForwardInput(startDate, targetCD, overrides = {}) {
  return { ...SHARED_INPUT, pattern: 2, startDate, targetCD, ...overrides };
}

export function createBackwardInput(endDate, targetCD, overrides = {}) {
  return { ...SHARED_INPUT, pattern: 3, endDate, targetCD, ...overrides };
}
