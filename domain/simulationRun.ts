/** Runs a simulation on the years that have been downloaded, if they hold all that it needs. */
import { addDays, type DateRange, getEarlierDate, getLaterDate, type IsoDate } from './calendar';
import {
  getCoveredEndDate,
  getPastRange,
  isRangeCovered,
  joinObservations,
} from './observationCoverage';
import {
  getCandidateRange,
  runSimulation,
  type SimulationInput,
  type SimulationResult,
} from './simulation';
import type { NormalSeries, ObservationSeries, StationWeather } from './weather';

/**
 * Recent days are downloaded even for a period that has not begun, so that the cache has an end
 * date to fall back on when the period begins while the phone is offline.
 */
const RECENT_DAY_COUNT = 31;

export interface SimulationRequest {
  stationId: string;
  input: SimulationInput;
}

export interface SimulationRun extends SimulationRequest {
  result: SimulationResult;
  weather: StationWeather;
}

export interface DownloadedWeather {
  normals: NormalSeries;
  yearlySeries: readonly ObservationSeries[];
}

function getFirstUnobservedDate(input: SimulationInput, today: IsoDate): IsoDate {
  return getEarlierDate(input.referenceToday, today);
}

/** The days to download. A result usually rests on fewer: see getRequiredRange. */
export function getDownloadRange(input: SimulationInput, today: IsoDate): DateRange {
  const { startDate, endDate } = getCandidateRange(input);
  const firstUnobservedDate = getFirstUnobservedDate(input, today);
  return {
    startDate: getEarlierDate(startDate, addDays(firstUnobservedDate, -RECENT_DAY_COUNT)),
    endDate: getEarlierDate(endDate, addDays(firstUnobservedDate, -1)),
  };
}

/** The days whose observations the result rests on, or null when it rests on normals alone. */
export function getRequiredRange(
  { input, result }: SimulationRun,
  today: IsoDate,
): DateRange | null {
  const endDate = result.resultEnd ?? getCandidateRange(input).endDate;
  return getPastRange(
    { startDate: result.resultStart, endDate },
    getFirstUnobservedDate(input, today),
  );
}

/** Null when the result would count a past day that was never downloaded. */
export function runOnDownloadedWeather(
  { stationId, input }: SimulationRequest,
  { normals, yearlySeries }: DownloadedWeather,
  today: IsoDate,
): SimulationRun | null {
  const observations = joinObservations(stationId, yearlySeries, getDownloadRange(input, today));
  const weather = { observations, normals };
  const run = { stationId, input, weather, result: runSimulation(input, weather) };
  return isRangeCovered(yearlySeries, getRequiredRange(run, today)) ? run : null;
}

/** The run whose reference date is the day after the downloaded data, if that is all it lacks. */
export function runThroughDownloadedEnd(
  { stationId, input }: SimulationRequest,
  weather: DownloadedWeather,
  today: IsoDate,
): SimulationRun | null {
  if (weather.yearlySeries.length === 0) return null;
  const referenceToday = addDays(
    weather.yearlySeries.map(getCoveredEndDate).reduce(getLaterDate),
    1,
  );
  if (referenceToday >= input.referenceToday) return null;
  return runOnDownloadedWeather({ stationId, input: { ...input, referenceToday } }, weather, today);
}
