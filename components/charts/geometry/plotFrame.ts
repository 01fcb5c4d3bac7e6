import { estimateTextWidth } from './textWidth';
import type { Interval } from './valueAxis';

/** Maps a day index to the x of that day's centre, and a value to its y, in points. */
export interface PlotScale {
  x: (dayIndex: number) => number;
  y: (value: number) => number;
}

/** The plot area starts at x = 0; value labels take the right padding, date labels the bottom. */
export interface PlotFrame {
  width: number;
  height: number;
  plotWidth: number;
  plotTop: number;
  plotBottom: number;
  fontSize: number;
  dayCount: number;
  valueDomain: Interval;
}

interface PlotFrameOptions {
  width: number;
  plotHeight: number;
  fontSize: number;
  dayCount: number;
  valueDomain: Interval;
  valueLabels: readonly string[];
}

const LABEL_GAP = 8;
/** Charts stacked on one screen share this gutter, so their dates line up. */
const MIN_VALUE_LABEL = '000';

export function createPlotFrame(options: PlotFrameOptions): PlotFrame {
  const { width, plotHeight, fontSize, dayCount, valueDomain, valueLabels } = options;
  const labelWidth = Math.max(
    ...[MIN_VALUE_LABEL, ...valueLabels].map((label) => estimateTextWidth(label, fontSize)),
  );
  // The top tick's label is centred on its grid line and overhangs the plot area.
  const plotTop = Math.ceil(fontSize * 0.75);
  const plotBottom = plotTop + plotHeight;
  return {
    width,
    height: plotBottom + LABEL_GAP + Math.ceil(fontSize * 1.4),
    plotWidth: Math.max(Math.floor(width - labelWidth - LABEL_GAP), 1),
    plotTop,
    plotBottom,
    fontSize,
    dayCount,
    valueDomain,
  };
}

/** Each day owns a slot one unit wide, centred on its index. */
export function getDayDomain(dayCount: number): Interval {
  return [-0.5, dayCount - 0.5];
}

/** The scale that Victory derives from `frame`, for the cursor, which is drawn outside Victory. */
export function createPlotScale(frame: PlotFrame): PlotScale {
  const [minimum, maximum] = frame.valueDomain;
  const plotHeight = frame.plotBottom - frame.plotTop;
  return {
    x: (dayIndex) => ((dayIndex + 0.5) / frame.dayCount) * frame.plotWidth,
    y: (value) => frame.plotBottom - ((value - minimum) / (maximum - minimum)) * plotHeight,
  };
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** The day under a touch at `offsetX`; a touch outside the plot area gives the nearest day. */
export function getDayIndexAt(frame: PlotFrame, offsetX: number): number {
  return clampValue(
    Math.floor((offsetX / frame.plotWidth) * frame.dayCount),
    0,
    frame.dayCount - 1,
  );
}
