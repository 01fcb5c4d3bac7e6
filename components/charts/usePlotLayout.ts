import { format } from 'date-fns/format';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { TEXT_VARIANTS } from '@/constants/typography';
import { toLocalNoon } from '@/domain/localDate';
import { useTranslation } from '@/hooks/useTranslation';
import { formatNumber } from '@/locales/formatNumber';

import type { ChartModel } from './chartLayer';
import { type DateTick, getDateTicks } from './geometry/dateAxis';
import { createPlotFrame, type PlotFrame } from './geometry/plotFrame';
import { getValueDomain, getValueTicks } from './geometry/valueAxis';

export interface PlotLayout {
  frame: PlotFrame;
  valueTicks: number[];
  valueLabels: string[];
  dateTicks: DateTick[];
}

/** SVG text ignores the system font scale. Beyond this, the labels would crowd out the plot. */
const MAX_LABEL_FONT_SCALE = 1.3;

export function usePlotLayout(model: ChartModel, width: number, plotHeight: number): PlotLayout {
  const { translate } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const fontSize = TEXT_VARIANTS.caption.fontSize * Math.min(fontScale, MAX_LABEL_FONT_SCALE);

  return useMemo(() => {
    const { layers, dayCount, startDate } = model;
    const valueDomain = getValueDomain(layers);
    const valueTicks = getValueTicks(valueDomain);
    const valueLabels = valueTicks.map((tick) => formatNumber(tick, 0));
    const frame = createPlotFrame({
      width,
      plotHeight,
      fontSize,
      dayCount,
      valueDomain,
      valueLabels,
    });
    const dateTicks = getDateTicks(startDate, frame, (date, unit) =>
      format(toLocalNoon(date), translate(`charts.axisPatterns.${unit}`)),
    );
    return { frame, valueTicks, valueLabels, dateTicks };
  }, [model, width, plotHeight, fontSize, translate]);
}
