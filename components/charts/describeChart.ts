import type { DateRange } from '@/domain/calendar';
import { getDailyStatistics } from '@/domain/dailyStatistics';
import type { DailyColumn, WeatherElement } from '@/domain/weather';

import { ELEMENT_STYLES } from './elementStyles';
import type { Presentation } from './usePresentation';

/** The opening sentence of a screen-reader summary. */
export function describeChart(
  title: string,
  range: DateRange,
  { translate, formatDateRange }: Presentation,
): string {
  return translate('charts.summary.chart', {
    title,
    period: formatDateRange(range.startDate, range.endDate),
  });
}

/** The sentences that give a series' extremes and its gaps. */
export function describeSeries(
  element: WeatherElement,
  values: DailyColumn,
  { translate, formatNumber }: Presentation,
): string {
  const { minimum, maximum, valueCount } = getDailyStatistics(values);
  const missingCount = values.length - valueCount;
  const extremes = translate('charts.summary.extremes', {
    label: translate(`charts.elements.${element}`),
    minimum: formatNumber(minimum),
    maximum: formatNumber(maximum),
    unit: translate(ELEMENT_STYLES[element].unitKey),
  });
  return missingCount === 0
    ? extremes
    : `${extremes} ${translate('charts.summary.missing', { count: missingCount })}`;
}
