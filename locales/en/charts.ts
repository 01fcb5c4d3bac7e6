import type { charts as source } from '../ja/charts';
import type { Translation } from '../types';

export const charts: Translation<typeof source> = {
  axisPatterns: { day: 'd MMM', month: 'MMM', year: 'yyyy' },
  elements: {
    meanC: 'Mean temperature',
    maxC: 'Maximum temperature',
    minC: 'Minimum temperature',
    precipMm: 'Precipitation',
    sunshineH: 'Sunshine',
  },
  shortElements: { meanC: 'Mean', maxC: 'Max', minC: 'Min', precipMm: 'Precip.', sunshineH: 'Sun' },
  sources: { observed: 'Observed', filled: 'Filled', normal: 'Normal', missing: 'Missing' },
  normal: 'Normal',
  lastYear: 'Last year',
  filledLegend: 'Filled with normal',
  notObserved: 'Not observed at this station',
  viewToggle: 'View',
  date: 'Date',
  labelWithUnit: '%{label} (%{unit})',
  summary: {
    chart: '%{title} chart, %{period}.',
    extremes: '%{label} from %{minimum} to %{maximum} %{unit}.',
    missing: { one: '%{count} day missing.', other: '%{count} days missing.' },
  },
  cumulative: {
    title: 'Accumulated',
    target: 'Target %{value}',
    secondTarget: 'Second target %{value}',
    fromToday: 'From today',
    fromDate: 'From %{date}',
    likelyRange: 'Likely range',
    likelyRangeValue: 'Likely %{low}–%{high}',
    contribution: 'This day %{value}',
    compareNormal: 'vs normal',
    compareLastYear: 'vs last year',
    normalLine: 'Normal year',
    lastYearLine: 'Last year',
    summary:
      'Total %{total} °C·days. Days observed: %{observed}, filled: %{filled}, normal: %{normal}.',
  },
  daily: {
    observedPart: '%{unit} (Observed %{value})',
    normalsOnly: '%{unit} (Normal)',
    missingDays: {
      one: 'The total leaves out %{count} missing day',
      other: 'The total leaves out %{count} missing days',
    },
  },
  simulationTable: {
    temperature: 'Mean',
    runningTotal: 'Total',
    target: 'Target reached',
    secondTarget: 'Second target reached',
    start: 'Counting starts',
    summary: 'Whole period',
    summaryDetail: 'Mean, totals',
  },
};
