import type { ChartContent } from '@/components/charts/chartContent';
import type { ChartLayer } from '@/components/charts/chartLayer';
import { describeChart, describeSeries } from '@/components/charts/describeChart';
import { ELEMENT_STYLES } from '@/components/charts/elementStyles';
import type { Presentation } from '@/components/charts/usePresentation';
import { addDays } from '@/domain/calendar';
import type { DailyElement, ElementDays, ElementSource } from '@/domain/simulationElements';

import { getNormalRegion } from './simulationDays';

function createLayers(element: DailyElement, days: ElementDays, color: string): ChartLayer[] {
  const selectValues = (source: ElementSource): (number | null)[] =>
    days.values.map((value, dayIndex) => (days.sources[dayIndex] === source ? value : null));
  if (ELEMENT_STYLES[element].shape === 'bars') {
    return [
      { kind: 'bars', values: selectValues('normal'), color, isMuted: true },
      { kind: 'bars', values: selectValues('observed'), color },
    ];
  }
  return [
    { kind: 'line', values: selectValues('normal'), color, variant: 'dotted' },
    { kind: 'line', values: selectValues('observed'), color, variant: 'solid' },
    { kind: 'markers', values: selectValues('filled'), color, variant: 'hollow' },
  ];
}

export function createDailyWeatherContent(
  element: DailyElement,
  days: ElementDays,
  presentation: Presentation,
): ChartContent {
  const { translate, colors, formatNumber, formatDateWithWeekday, joinDetails } = presentation;
  const { range, values, sources } = days;
  const style = ELEMENT_STYLES[element];
  const color = colors[style.color];
  const title = translate(`charts.elements.${element}`);
  return {
    model: {
      startDate: range.startDate,
      dayCount: values.length,
      layers: createLayers(element, days, color),
      cursorSeries: [{ values, color }],
      shadedRegion: getNormalRegion(sources),
    },
    legend: sources.includes('filled')
      ? [{ label: translate('charts.filledLegend'), color, swatch: 'hollowMarker' }]
      : [],
    summary: `${describeChart(title, range, presentation)} ${describeSeries(element, values, presentation)}`,
    initialDayIndex: Math.max(sources.lastIndexOf('observed'), 0),
    getReadout: (dayIndex) => ({
      label: joinDetails([
        formatDateWithWeekday(addDays(range.startDate, dayIndex)),
        translate(`charts.sources.${sources[dayIndex] ?? 'missing'}`),
      ]),
      figures: [{ text: formatNumber(values[dayIndex] ?? null), color: style.textColor }],
      unit: translate(style.unitKey),
      details: [],
    }),
  };
}
