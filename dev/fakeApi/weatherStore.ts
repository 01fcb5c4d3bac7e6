import {
  addDays,
  type DateRange,
  getJapanDate,
  getYear,
  getYearRange,
  type IsoDate,
  listDates,
  MONTH_DAYS,
  toDayNumber,
} from '@/domain/calendar';
import { WEATHER_ELEMENTS, type WeatherElement } from '@/domain/weather';
import type { Clock } from '@/services/adapters';
import type { NormalSeries, ObservationSeries, Station } from '@/services/api/generated';

import { type DayValues, generateNormal, generateObservation } from './climate';
import { HttpError } from './http';
import { createExtraStation, type FakeStation, STATION_IDS, STATIONS } from './stations';

const RECORD_YEAR_COUNT = 17;

type Columns = Record<WeatherElement, (number | null)[]>;
type NormalOverrides = Partial<Record<WeatherElement, number | ((monthDay: string) => number)>>;

function toColumns(days: (DayValues | null)[]): Columns {
  const listValues = (element: WeatherElement) => days.map((day) => day?.[element] ?? null);
  return {
    meanC: listValues('meanC'),
    maxC: listValues('maxC'),
    minC: listValues('minC'),
    precipMm: listValues('precipMm'),
    sunshineH: listValues('sunshineH'),
  };
}

/** Generates each day when it is asked for, and keeps only what a test has overridden. */
export class WeatherStore {
  private readonly stationById = new Map(STATIONS.map((station) => [station.id, station]));
  private readonly rangeByStationId = new Map<string, Partial<DateRange>>();
  private readonly observationByKey = new Map<string, Partial<DayValues>>();
  private readonly normalsByStationId = new Map<string, NormalOverrides | null>([
    [STATION_IDS.hachioji, null],
  ]);

  constructor(private readonly clock: Clock) {}

  addStation(fields: Partial<FakeStation> & { id: string }): void {
    this.stationById.set(fields.id, createExtraStation(fields));
  }

  setStoredRange(stationId: string, range: Partial<DateRange>): void {
    this.rangeByStationId.set(stationId, range);
  }

  setObservations(stationId: string, startDate: IsoDate, columns: Partial<Columns>): void {
    for (const element of WEATHER_ELEMENTS) {
      columns[element]?.forEach((value, index) => {
        const key = `${stationId}:${addDays(startDate, index)}`;
        this.observationByKey.set(key, { ...this.observationByKey.get(key), [element]: value });
      });
    }
  }

  setNormals(stationId: string, overrides: NormalOverrides | null): void {
    this.normalsByStationId.set(stationId, overrides);
  }

  getStation(stationId: string): FakeStation {
    const station = this.stationById.get(stationId);
    if (!station) throw new HttpError(404, 'station_not_found');
    return station;
  }

  listStations(): Station[] {
    return [...this.stationById.values()].map((station) => {
      const { startDate, endDate } = this.getStoredRange(station.id);
      return { ...station, firstObservationDate: startDate, lastObservationDate: endDate };
    });
  }

  getObservations(stationId: string, range: DateRange): ObservationSeries {
    const station = this.getStation(stationId);
    const storedRange = this.getStoredRange(stationId);
    const firstDayNumber = toDayNumber(range.startDate);
    const days = listDates(range).map((date, index) =>
      date < storedRange.startDate || date > storedRange.endDate
        ? null
        : {
            ...generateObservation(station, firstDayNumber + index),
            ...this.observationByKey.get(`${stationId}:${date}`),
          },
    );
    return { stationId, startDate: range.startDate, ...toColumns(days) };
  }

  getNormals(stationId: string): NormalSeries {
    const station = this.getStation(stationId);
    const overrides = this.normalsByStationId.get(stationId);
    if (overrides === null) throw new HttpError(404, 'normals_missing');
    const columns = toColumns(MONTH_DAYS.map((_monthDay, index) => generateNormal(station, index)));
    for (const element of WEATHER_ELEMENTS) {
      const override = overrides?.[element];
      if (override === undefined) continue;
      columns[element] = MONTH_DAYS.map((monthDay) =>
        typeof override === 'number' ? override : override(monthDay),
      );
    }
    return { ...columns, stationId, monthDay: [...MONTH_DAYS], meanC: columns.meanC.map(Number) };
  }

  private getStoredRange(stationId: string): DateRange {
    const today = getJapanDate(this.clock.now());
    return {
      startDate: getYearRange(getYear(today) - RECORD_YEAR_COUNT).startDate,
      endDate: addDays(today, -1),
      ...this.rangeByStationId.get(stationId),
    };
  }
}
