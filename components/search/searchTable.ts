import { ELEMENT_STYLES } from '@/components/charts/elementStyles';
import type { Presentation } from '@/components/charts/usePresentation';
import type { DailyTable } from '@/components/table/dailyTable';
import { addDays } from '@/domain/calendar';
import type { SearchResult } from '@/domain/searchResult';
import type { Translate } from '@/locales';

export function listColumnTitles({ series }: SearchResult, translate: Translate): string[] {
  const nameGroup = series.length > 1 ? 'shortElements' : 'elements';
  return series.map(({ element }) =>
    translate('charts.labelWithUnit', {
      label: translate(`charts.${nameGroup}.${element}`),
      unit: translate(ELEMENT_STYLES[element].unitKey),
    }),
  );
}

export function getSummaryLabel(
  { aggregation, dates, completeDayCount }: SearchResult,
  translate: Translate,
): string {
  const label = translate(`search.summaryRow.${aggregation}`);
  if (completeDayCount === dates.length) return label;
  return translate('search.partialSummaryRow', {
    label,
    count: completeDayCount,
    dayCount: dates.length,
  });
}

export function createSearchTable(result: SearchResult, presentation: Presentation): DailyTable {
  const { translate, formatNumber, formatDateWithWeekday } = presentation;
  const { series, aggregation, range, dates } = result;
  return {
    labelTitle: translate('charts.date'),
    labelWeight: series.length > 1 ? 2.4 : 1.1,
    columns: listColumnTitles(result, translate).map((title) => ({ title, weight: 1 })),
    rowCount: dates.length,
    getRow: (rowIndex) => ({
      label: formatDateWithWeekday(addDays(range.startDate, rowIndex)),
      cells: series.map(({ values }) => formatNumber(values[rowIndex] ?? null)),
    }),
    summaryRow: {
      label: getSummaryLabel(result, translate),
      cells: series.map(({ statistics }) => formatNumber(statistics[aggregation])),
    },
  };
}
