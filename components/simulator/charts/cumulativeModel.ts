import type { ChartLayer, ChartModel } from '@/components/charts/chartLayer';
import { MUTED_FILL_OPACITY } from '@/components/charts/shapeStyles';
import type { Presentation } from '@/components/charts/usePresentation';
import { getLaterDate, type IsoDate } from '@/domain/calendar';
import type { BandPoint } from '@/domain/ensemble';
import type { DailyValue, SimulationInput, SimulationResult } from '@/domain/simulation';

import { getNormalRegion, getDisplayedResult } from './simulationDays';

/** Every total runs forward from `result.resultStart`, in all three patterns. */
export interface CumulativeData {
  input: SimulationInput;
  result: SimulationResult;
  secondTargetCD?: number | null;
  secondResult?: SimulationResult | null;
  band?: readonly BandPoint[];
  normalTotals?: readonly number[];
  lastYearTotals?: readonly number[];
}

const PAST_AREA_OPACITY = 0.13;
/** A band whose slowest years never reach the target runs for 731 days and would dwarf the result. */
const MAX_BAND_OVERHANG_RATIO = 0.5;
const MIN_BAND_OVERHANG_DAYS = 14;

function clipBand(band: readonly BandPoint[], dayCount: number): readonly BandPoint[] {
  return band.slice(
    0,
    dayCount + Math.max(Math.ceil(dayCount * MAX_BAND_OVERHANG_RATIO), MIN_BAND_OVERHANG_DAYS),
  );
}

function createTotalLayers(days: readonly DailyValue[], color: string): ChartLayer[] {
  const selectTotals = (
    isIncluded: (day: DailyValue, dayIndex: number) => boolean,
  ): (number | null)[] =>
    days.map((day, dayIndex) => (isIncluded(day, dayIndex) ? day.runningTotal : null));
  const pastTotals = selectTotals(({ source }) => source !== 'normal');
  // The dotted line also takes the neighbouring observed days, so that it joins the solid one.
  const estimatedTotals = selectTotals((_, dayIndex) =>
    days.slice(Math.max(dayIndex - 1, 0), dayIndex + 2).some(({ source }) => source !== 'observed'),
  );
  return [
    {
      kind: 'band',
      lowerValues: days.map(() => 0),
      upperValues: pastTotals,
      color,
      opacity: PAST_AREA_OPACITY,
    },
    { kind: 'line', values: estimatedTotals, color, variant: 'dotted' },
    {
      kind: 'line',
      values: selectTotals(({ source }) => source === 'observed'),
      color,
      variant: 'solid',
    },
    {
      kind: 'markers',
      values: selectTotals(({ source }) => source === 'filled'),
      color,
      variant: 'hollow',
    },
  ];
}

function createThresholdLayers(data: CumulativeData, presentation: Presentation): ChartLayer[] {
  const { translate, formatCompactNumber, colors } = presentation;
  const { input, secondResult, secondTargetCD = null } = data;
  if (input.pattern === 1 || input.targetCD === null) return [];
  const createLayer = (
    name: 'target' | 'secondTarget',
    value: number,
    labelPlacement: 'above' | 'below',
  ): ChartLayer => ({
    kind: 'threshold',
    value,
    color: colors.accentText,
    label: translate(`charts.cumulative.${name}`, { value: formatCompactNumber(value) }),
    labelPlacement,
  });
  // With two lines the labels face away from each other, however close the targets are.
  return secondTargetCD !== null && secondResult?.status === 'reached'
    ? [
        createLayer('target', input.targetCD, 'below'),
        createLayer('secondTarget', secondTargetCD, 'above'),
      ]
    : [createLayer('target', input.targetCD, 'above')];
}

function createTargetMarkers(
  { input, result, secondResult }: CumulativeData,
  color: string,
): ChartLayer[] {
  if (input.pattern === 1) return [];
  return [result, secondResult].flatMap((run): ChartLayer[] => {
    if (run?.status !== 'reached') return [];
    const values = run.dailyValues.map(({ date, runningTotal }) =>
      date === run.resultEnd ? runningTotal : null,
    );
    return [{ kind: 'markers', values, color, variant: 'solid' }];
  });
}

export function createCumulativeModel(
  data: CumulativeData,
  today: IsoDate,
  presentation: Presentation,
): ChartModel {
  const { colors, translate, formatShortDate } = presentation;
  const { input, result, secondResult, normalTotals, lastYearTotals } = data;
  const days = getDisplayedResult(result, secondResult).dailyValues;
  const band = clipBand(data.band ?? [], days.length);

  const layers: ChartLayer[] = [];
  if (band.length > 0) {
    const lowerValues = band.map(({ low }) => low);
    const upperValues = band.map(({ high }) => high);
    layers.push({
      kind: 'band',
      lowerValues,
      upperValues,
      color: colors.warm,
      opacity: MUTED_FILL_OPACITY,
    });
  }
  if (normalTotals)
    layers.push({ kind: 'line', values: normalTotals, color: colors.muted, variant: 'dashed' });
  if (lastYearTotals)
    layers.push({ kind: 'line', values: lastYearTotals, color: colors.cool, variant: 'thin' });
  layers.push(
    ...createThresholdLayers(data, presentation),
    ...createTotalLayers(days, colors.warm),
    ...createTargetMarkers(data, colors.accentText),
  );

  const region = getNormalRegion(days.map(({ source }) => source));
  const regionStart = getLaterDate(input.referenceToday, result.resultStart);
  const label =
    regionStart === today
      ? translate('charts.cumulative.fromToday')
      : translate('charts.cumulative.fromDate', { date: formatShortDate(regionStart) });
  return {
    startDate: result.resultStart,
    dayCount: Math.max(days.length, band.length),
    layers,
    cursorSeries: [{ values: days.map(({ runningTotal }) => runningTotal), color: colors.warm }],
    // The label stands at the bottom of the plot, where a negative total would run through it.
    shadedRegion: days.some(({ runningTotal }) => runningTotal < 0)
      ? region
      : region && { ...region, label },
  };
}
