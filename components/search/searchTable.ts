import { ELEMENT_STYLES } from '@/components/charts/elementStyles';
import type { Presentation } from '@/components/charts/usePresentation';
import type { DailyTable } from '@/components/table/dailyTable';
import { addDays } from '@/domain/calendar';
import { roundDecimal } from '@/domain/numbers';
import type { SearchResult } from '@/domain/searchResult';
import type { CsvDocument } from '@/hooks/useCsvExport';
import type { Translate } from '@/locales';

function listColumnTitles({ series }: SearchResult, translate: Translate): string[] {
  const nameGroup = series.length > 1 ? 'shortElements' : 'elements';
  return series.map(({ element }) =>
    translate('charts.labelWithUnit', {
      label: translate(`charts.${nameGroup}.${element}`),
      unit: translate(ELEMENT_STYLES[element].unitKey),
    }),
  );
}

function getSummaryLabel(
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

/** The table with ISO dates and plain numbers, under the lines that say what it holds. */
export function createSearchCsv(
  result: SearchResult,
  station: { id: string; name: string },
  translate: Translate,
): CsvDocument {
  const { series, aggregation, range, dates, dataType } = result;
  const aggregates = series.map(({ statistics }) => statistics[aggregation]);
  return {
    fileName: `minoribi_${dataType}_${range.startDate}_${range.endDate}.csv`,
    rows: [
      [translate('search.csv.station'), station.name, station.id],
      [translate('search.csv.period'), range.startDate, range.endDate],
      [translate('search.csv.dataType'), translate(`search.dataTypes.${dataType}`)],
      [translate('search.csv.method'), translate(`search.csv.methods.${aggregation}`)],
      [translate('search.csv.lastObservedDate'), result.lastObservedDate],
      [],
      [translate('charts.date'), ...listColumnTitles(result, translate)],
      ...dates.map((date, dayIndex) => [
        date,
        ...series.map(({ values }) => values[dayIndex] ?? null),
      ]),
      [
        getSummaryLabel(result, translate),
        ...aggregates.map((value) => (value === null ? null : roundDecimal(value))),
      ],
    ],
  };
}
