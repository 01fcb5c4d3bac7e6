import type { ChartContent, LegendEntry, Readout } from '@/components/charts/chartContent';
import { describeChart } from '@/components/charts/describeChart';
import type { Presentation } from '@/components/charts/usePresentation';
import { addDays, type IsoDate } from '@/domain/calendar';
import type { DailyValue, DaySource } from '@/domain/simulation';
import { getCountedRange, summarizeSimulation } from '@/domain/simulationSummary';

import { createCumulativeModel, type CumulativeData } from './cumulativeModel';
import { getDisplayedResult } from './simulationDays';

function createLegend(
  data: CumulativeData,
  days: readonly DailyValue[],
  { translate, colors }: Presentation,
): LegendEntry[] {
  const hasSource = (source: DaySource): boolean => days.some((day) => day.source === source);
  const entries: (LegendEntry | false | undefined)[] = [
    hasSource('observed') && {
      label: translate('charts.sources.observed'),
      color: colors.warm,
      swatch: 'solid',
    },
    hasSource('normal') && {
      label: translate('charts.sources.normal'),
      color: colors.warm,
      swatch: 'dotted',
    },
    data.band && {
      label: translate('charts.cumulative.likelyRange'),
      color: colors.warm,
      swatch: 'mutedFill',
    },
    hasSource('filled') && {
      label: translate('charts.filledLegend'),
      color: colors.warm,
      swatch: 'hollowMarker',
    },
    data.normalTotals && {
      label: translate('charts.cumulative.normalLine'),
      color: colors.muted,
      swatch: 'dashed',
    },
    data.lastYearTotals && {
      label: translate('charts.cumulative.lastYearLine'),
      color: colors.cool,
      swatch: 'thin',
    },
  ];
  return entries.filter((entry) => typeof entry === 'object');
}

function createReadout(
  data: CumulativeData,
  days: readonly DailyValue[],
  dayIndex: number,
  presentation: Presentation,
): Readout {
  const { translate, formatNumber, formatSignedNumber, formatDateWithWeekday, joinDetails } =
    presentation;
  const day = days[dayIndex];
  const bandPoint = data.band?.[dayIndex];
  const labelParts = [formatDateWithWeekday(addDays(data.result.resultStart, dayIndex))];
  const dayParts: string[] = [];
  if (day) {
    labelParts.push(translate(`charts.sources.${day.source}`));
    dayParts.push(
      translate('charts.cumulative.contribution', { value: formatSignedNumber(day.contribution) }),
    );
  }
  if (bandPoint && bandPoint.date >= data.input.referenceToday) {
    const range = { low: formatNumber(bandPoint.low, 0), high: formatNumber(bandPoint.high, 0) };
    dayParts.push(translate('charts.cumulative.likelyRangeValue', range));
  }
  const comparisonParts = [
    { label: translate('charts.normal'), totals: data.normalTotals },
    { label: translate('charts.lastYear'), totals: data.lastYearTotals },
  ].flatMap(({ label, totals }) =>
    totals ? `${label} ${formatNumber(totals[dayIndex] ?? null)}` : [],
  );
  return {
    label: joinDetails(labelParts),
    figures: [{ text: formatNumber(day?.runningTotal ?? null) }],
    details: [dayParts, comparisonParts].filter((parts) => parts.length > 0).map(joinDetails),
  };
}

export function createCumulativeContent(
  data: CumulativeData,
  today: IsoDate,
  presentation: Presentation,
): ChartContent {
  const { translate, formatNumber } = presentation;
  const { result, secondResult } = data;
  const days = getDisplayedResult(result, secondResult).dailyValues;
  const totalSummary = translate('charts.cumulative.summary', {
    total: formatNumber(result.resultTotal),
    ...summarizeSimulation(result).sourceCounts,
  });
  return {
    model: createCumulativeModel(data, today, presentation),
    legend: createLegend(data, days, presentation),
    summary: `${describeChart(translate('charts.cumulative.title'), getCountedRange(result), presentation)} ${totalSummary}`,
    initialDayIndex: result.dailyValues.length - 1,
    getReadout: (dayIndex) => createReadout(data, days, dayIndex, presentation),
  };
}
