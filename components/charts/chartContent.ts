import type { ColorName } from '@/constants/theme';

import type { ChartModel, LineVariant } from './chartLayer';

export interface Readout {
  label: string;
  figures: readonly { text: string; color?: ColorName }[];
  /** Left out where the card's title states it. */
  unit?: string;
  /** One line each. Their number must not depend on the day, or the plot would move under the finger. */
  details: readonly string[];
}

export interface LegendEntry {
  label: string;
  color: string;
  swatch: LineVariant | 'fill' | 'mutedFill' | 'hollowMarker';
}

/** A chart's drawing and texts. Memoise it: the plot re-renders whenever `model` changes identity. */
export interface ChartContent {
  model: ChartModel;
  legend: readonly LegendEntry[];
  /** What a screen reader says in place of the picture. */
  summary: string;
  /** The day that the readout shows until the user selects one. */
  initialDayIndex: number;
  getReadout: (dayIndex: number) => Readout;
}
