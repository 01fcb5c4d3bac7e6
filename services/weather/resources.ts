import type { FetchArgs } from '@reduxjs/toolkit/query';
import * as valibot from 'valibot';

import {
  addDays,
  type DateRange,
  getEarlierDate,
  getYear,
  getYearRange,
  type IsoDate,
} from '@/domain/calendar';
import { HISTORY_YEAR_COUNT } from '@/domain/ensemble';
import { listYears } from '@/domain/observationCoverage';
import {
  type MeanSeries,
  type NormalSeries,
  type ObservationSeries,
  WEATHER_ELEMENTS,
} from '@/domain/weather';

import type { StationCatalog } from '../api/generated';

/** Whole calendar years before the last one, enough for the ensemble's years from any date. */
const MEANS_YEAR_COUNT = HISTORY_YEAR_COUNT + 1;

/** One request and one cache entry. */
export type WeatherResource =
  | { kind: 'stations' }
  | { kind: 'normals'; stationId: string }
  | { kind: 'observations'; stationId: string; year: number }
  | { kind: 'means'; stationId: string; year: number };

export interface PayloadByKind {
  stations: StationCatalog;
  normals: NormalSeries;
  observations: ObservationSeries;
  means: MeanSeries;
}

export const STATIONS_RESOURCE = { kind: 'stations' } as const;

export function listObservationResources(
  stationId: string,
  range: DateRange | null,
): Extract<WeatherResource, { kind: 'observations' }>[] {
  return listYears(range).map((year) => ({ kind: 'observations', stationId, year }));
}

export function createMeansResource(
  stationId: string,
  lastDate: IsoDate,
): Extract<WeatherResource, { kind: 'means' }> {
  return { kind: 'means', stationId, year: getYear(lastDate) };
}

export function getResourceKey(resource: WeatherResource): string {
  if (resource.kind === 'stations') return resource.kind;
  const stationKey = `${resource.kind}/${encodeURIComponent(resource.stationId)}`;
  return resource.kind === 'normals' ? stationKey : `${stationKey}/${resource.year}`;
}

/** Null for the station list. */
export function getKeyStationId(key: string): string | null {
  const encodedId = key.split('/')[1];
  return encodedId === undefined ? null : decodeURIComponent(encodedId);
}

export function getResourceRequest(resource: WeatherResource, today: IsoDate): FetchArgs {
  if (resource.kind === 'stations') return { url: '/stations' };
  const { kind, stationId } = resource;
  if (resource.kind === 'normals') return { url: '/normals', params: { stationId } };
  const firstYear = kind === 'means' ? resource.year - MEANS_YEAR_COUNT : resource.year;
  return {
    url: kind === 'means' ? '/observations/means' : '/observations',
    params: {
      stationId,
      from: getYearRange(firstYear).startDate,
      to: getEarlierDate(getYearRange(resource.year).endDate, addDays(today, -1)),
    },
  };
}

// Only the outline is checked: checking each of 6,000 values would cost more than parsing them.
const listSchema = valibot.custom(Array.isArray);
const columnEntries = valibot.entriesFromList(WEATHER_ELEMENTS, listSchema);
const PAYLOAD_SCHEMAS = {
  stations: valibot.object({ regions: listSchema, stations: listSchema }),
  normals: valibot.object({ monthDay: listSchema, ...columnEntries }),
  observations: valibot.object({ startDate: valibot.string(), ...columnEntries }),
  means: valibot.object({ startDate: valibot.string(), meanC: listSchema }),
};

export function isResourcePayload(resource: WeatherResource, payload: unknown): boolean {
  return valibot.is(PAYLOAD_SCHEMAS[resource.kind], payload);
}
