import { roundDecimal } from '@/domain/numbers';
import type { WeatherElement } from '@/domain/weather';

import { hashText } from './http';
import type { FakeStation } from './stations';

export type DayValues = Record<WeatherElement, number | null>;

const YEAR_LENGTH_DAYS = 365.2425;
const WARMEST_DAY_INDEX = 217;
const ANOMALY_PERIOD_DAYS = 6;

/** A repeatable value from 0 up to 1. */
function getNoise(seed: number, index: number): number {
  let value = Math.imul(seed ^ Math.imul(index, 0x9e3779b1), 0x85ebca6b);
  value = Math.imul(value ^ (value >>> 13), 0xc2b2ae35);
  return ((value ^ (value >>> 16)) >>> 0) / 2 ** 32;
}

/** From -1 to 1, and similar on neighbouring days. */
function getSmoothNoise(seed: number, dayNumber: number, periodDays: number): number {
  const index = Math.floor(dayNumber / periodDays);
  const weight = dayNumber / periodDays - index;
  return 2 * (getNoise(seed, index) * (1 - weight) + getNoise(seed, index + 1) * weight) - 1;
}

/** dayNumber counts from 1970-01-01, so 0 to 364 are also the days of a common year. */
function getSeasonalMean({ lat, elevationM }: FakeStation, dayNumber: number): number {
  const phase = (2 * Math.PI * (dayNumber - WARMEST_DAY_INDEX)) / YEAR_LENGTH_DAYS;
  const annualMean = 16.8 - 0.9 * (lat - 35) - 0.006 * elevationM;
  return annualMean + (10.5 + 0.3 * (lat - 35)) * Math.cos(phase);
}

function createDayValues(
  station: FakeStation,
  meanC: number,
  precipMm: number,
  sunshineH: number,
): DayValues {
  return {
    meanC: roundDecimal(meanC),
    maxC: roundDecimal(meanC + 2 + sunshineH / 3),
    minC: roundDecimal(meanC - 3),
    precipMm: roundDecimal(precipMm),
    sunshineH: station.hasSunshine ? roundDecimal(sunshineH) : null,
  };
}

export function generateNormal(station: FakeStation, dayIndex: number): DayValues {
  return createDayValues(station, getSeasonalMean(station, dayIndex), 4.5, 5.5);
}

export function generateObservation(station: FakeStation, dayNumber: number): DayValues {
  const seed = hashText(station.id);
  const anomaly =
    2.5 * getSmoothNoise(seed, dayNumber, ANOMALY_PERIOD_DAYS) +
    1.5 * getSmoothNoise(seed + 1, dayNumber, 45);
  const cloudCover = getNoise(seed + 2, dayNumber);
  return createDayValues(
    station,
    getSeasonalMean(station, dayNumber) + anomaly,
    Math.max(cloudCover - 0.7, 0) * 100,
    (1 - cloudCover) * 11,
  );
}
