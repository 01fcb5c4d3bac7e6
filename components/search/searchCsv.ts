import { roundDecimal } from '@/domain/numbers';
import type { SearchResult } from '@/domain/searchResult';
import type { CsvDocument } from '@/hooks/useCsvExport';
import type { Translate } from '@/locales';

import { getSummaryLabel, listColumnTitles } from './searchTable';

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
