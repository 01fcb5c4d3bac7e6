import type { IsoDate } from '@/domain/calendar';
import type { DailyColumn } from '@/domain/weather';

/** `solid` is observed data, `dotted` is normals, `thin` and `dashed` are comparisons. */
export type LineVariant = 'solid' | 'dotted' | 'thin' | 'dashed';

export interface LineLayer {
  kind: 'line';
  values: DailyColumn;
  color: string;
  variant: LineVariant;
  /** Edges the line in the card's colour, so that it stays legible over bars. */
  hasOutline?: boolean;
}

export interface BarLayer {
  kind: 'bars';
  values: DailyColumn;
  color: string;
  isMuted?: boolean;
}

export interface BandLayer {
  kind: 'band';
  lowerValues: DailyColumn;
  upperValues: DailyColumn;
  color: string;
  opacity: number;
}

export interface MarkerLayer {
  kind: 'markers';
  values: DailyColumn;
  color: string;
  variant: 'solid' | 'hollow';
}

export interface ThresholdLayer {
  kind: 'threshold';
  value: number;
  color: string;
  label: string;
  labelPlacement: 'above' | 'below';
}

/** A layer's columns start on the chart's start date, and null is drawn as a gap. */
export type ChartLayer = LineLayer | BarLayer | BandLayer | MarkerLayer | ThresholdLayer;

/** A shaded background from `startIndex` to the last day. */
export interface ShadedRegion {
  startIndex: number;
  label?: string;
}

/** A series on which the cursor draws a dot. */
export type CursorSeries = Pick<LineLayer, 'values' | 'color'>;

/** Everything the plot draws. */
export interface ChartModel {
  startDate: IsoDate;
  dayCount: number;
  /** Painted in array order. */
  layers: readonly ChartLayer[];
  cursorSeries: readonly CursorSeries[];
  shadedRegion?: ShadedRegion;
}
