import type { ChartContent, LegendEntry, Readout } from '@/components/charts/chartContent';
import type { ChartLayer } from '@/components/charts/chartLayer';
import { describeChart, describeSeries } from '@/components/charts/describeChart';
import { ELEMENT_STYLES } from '@/components/charts/elementStyles';
import type { Presentation } from '@/components/charts/usePresentation';
import type { ThemeColors } from '@/constants/theme';
import { addDays, getDayDifference } from '@/domain/calendar';
import type { SearchResult, SearchSeries } from '@/domain/searchResult';

const NORMAL = { column: 'normalValues', labelKey: 'charts.normal', variant: 'dotted' } as const;
const LAST_YEAR = {
  column: 'lastYearValues',
  labelKey: 'charts.lastYear',
  variant: 'thin',
} as const;
const COMPARISONS = [NORMAL, LAST_YEAR];

type Comparison = (typeof COMPARISONS)[number];

function listComparisons({ series }: SearchResult): Comparison[] {
  return COMPARISONS.filter(({ column }) => series.some((oneSeries) => oneSeries[column] !== null));
}

function createSeriesLayers(series: SearchSeries, colors: ThemeColors): ChartLayer[] {
  const { shape, color } = ELEMENT_STYLES[series.element];
  const createComparisonLayers = (
    { column, variant }: Comparison,
    hasOutline = false,
  ): ChartLayer[] => {
    const values = series[column];
    return values ? [{ kind: 'line', values, color: colors.muted, variant, hasOutline }] : [];
  };
  const observed = { values: series.values, color: colors[color] };
  // Observations stay on top, except that bars would hide the normal completely.
  return shape === 'bars'
    ? [
        ...createComparisonLayers(LAST_YEAR),
        { kind: 'bars', ...observed },
        ...createComparisonLayers(NORMAL, true),
      ]
    : [
        ...createComparisonLayers(LAST_YEAR),
        ...createComparisonLayers(NORMAL),
        { kind: 'line', variant: 'solid', ...observed },
      ];
}

function createLegend(result: SearchResult, { translate, colors }: Presentation): LegendEntry[] {
  const nameGroup = result.series.length > 1 ? 'shortElements' : 'elements';
  return [
    ...result.series.map(({ element }): LegendEntry => {
      const { shape, color } = ELEMENT_STYLES[element];
      return {
        label: translate(`charts.${nameGroup}.${element}`),
        color: colors[color],
        swatch: shape === 'bars' ? 'fill' : 'solid',
      };
    }),
    ...listComparisons(result).map(({ labelKey, variant }) => ({
      label: translate(labelKey),
      color: colors.muted,
      swatch: variant,
    })),
  ];
}

function createReadout(
  result: SearchResult,
  dayIndex: number,
  presentation: Presentation,
): Readout {
  const { translate, formatNumber, formatDateWithWeekday, joinDetails } = presentation;
  const { series, range } = result;
  const comparisonTexts = listComparisons(result).map(({ column, labelKey }) => {
    const values = series.map((oneSeries) => formatNumber(oneSeries[column]?.[dayIndex] ?? null));
    return `${translate(labelKey)} ${values.join(' / ')}`;
  });
  return {
    label: formatDateWithWeekday(addDays(range.startDate, dayIndex)),
    figures: series.map(({ element, values }) => ({
      text: formatNumber(values[dayIndex] ?? null),
      color: ELEMENT_STYLES[element].textColor,
    })),
    unit: translate(ELEMENT_STYLES[series[0].element].unitKey),
    details: comparisonTexts.length > 0 ? [joinDetails(comparisonTexts)] : [],
  };
}

export function createSearchChartContent(
  result: SearchResult,
  presentation: Presentation,
): ChartContent {
  const { translate, colors } = presentation;
  const { series, range, dates, dataType, lastObservedDate } = result;
  return {
    model: {
      startDate: range.startDate,
      dayCount: dates.length,
      layers: series.flatMap((oneSeries) => createSeriesLayers(oneSeries, colors)),
      cursorSeries: series.map(({ element, values }) => ({
        values,
        color: colors[ELEMENT_STYLES[element].color],
      })),
    },
    legend: createLegend(result, presentation),
    summary: [
      describeChart(translate(`search.dataTypes.${dataType}`), range, presentation),
      ...series.map(({ element, values }) => describeSeries(element, values, presentation)),
    ].join(' '),
    initialDayIndex: getDayDifference(range.startDate, lastObservedDate ?? range.endDate),
    getReadout: (dayIndex) => createReadout(result, dayIndex, presentation),
  };
}
