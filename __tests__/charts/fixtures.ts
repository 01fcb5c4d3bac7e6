import fastCheck from 'fast-check';

import type { BarLayer, LineLayer } from '@/components/charts/chartLayer';
import { createPlotFrame } from '@/components/charts/geometry/plotFrame';
import { MONTH_DAYS } from '@/domain/calendar';
import type { DailyColumn } from '@/domain/weather';

/** 1 to 731 days of one-decimal values with gaps. */
export function createDailyValuesArbitrary(minimum: number, maximum: number) {
  const valueArbitrary = fastCheck
    .integer({ min: minimum * 10, max: maximum * 10 })
    .map((tenths) => tenths / 10);
  const dayArbitrary = fastCheck.option(valueArbitrary, { freq: 4 });
  return fastCheck.oneof(
    fastCheck.array(dayArbitrary, { minLength: 1, maxLength: 10 }),
    fastCheck.array(dayArbitrary, { minLength: 1, maxLength: 731, size: 'max' }),
  );
}

export function createLineLayer(values: DailyColumn): LineLayer {
  return { kind: 'line', values, color: 'red', variant: 'solid' };
}

export function createBarLayer(values: DailyColumn): BarLayer {
  return { kind: 'bars', values, color: 'blue' };
}

export function createFrame(dayCount: number, width = 326, fontSize = 12) {
  return createPlotFrame({
    width,
    plotHeight: 100,
    fontSize,
    dayCount,
    valueDomain: [0, 100],
    valueLabels: [],
  });
}

/** Normals of 10 °C (15 / 5), 2 mm and 6 h on every day. */
export function createNormals(columns = {}) {
  const fillColumn = (value: number) => MONTH_DAYS.map(() => value);
  return {
    stationId: 'test',
    monthDay: MONTH_DAYS,
    meanC: fillColumn(10),
    maxC: fillColumn(15),
    minC: fillColumn(5),
    precipMm: fillColumn(2),
    sunshineH: fillColumn(6),
    ...columns,
  };
}

export function createObservations(startDate: string, columns = {}) {
  return {
    stationId: 'test',
    startDate,
    meanC: [],
    maxC: [],
    minC: [],
    precipMm: [],
    sunshineH: [],
    ...columns,
  };
}
