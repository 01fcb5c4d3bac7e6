import { useWindowDimensions } from 'react-native';

import { clampValue } from '@/components/charts/geometry/plotFrame';
import { TEXT_VARIANTS, type TextVariant } from '@/constants/typography';

import type { DailyTable } from './dailyTable';

export interface TableLayout {
  /** The label takes a line of its own, because it no longer fits beside the cells. */
  isStacked: boolean;
  /** Keeps the widest figures of all columns on one line. */
  maxCellFontScale: number;
  regularVariant: TextVariant;
  strongVariant: TextVariant;
}

const MAX_BODY_TEXT_COLUMN_COUNT = 2;
/** The narrowest window, in points at the default font scale, that holds a row on one line. */
const MIN_SINGLE_LINE_WIDTHS = { regular: 300, compact: 360 };
/** The window width, in points at the default font scale, that the cells of a compact table need. */
const COMPACT_CELLS_WIDTH = 260;

export function useTableLayout({ columns }: DailyTable): TableLayout {
  const { width, fontScale } = useWindowDimensions();
  const isCompact = columns.length > MAX_BODY_TEXT_COLUMN_COUNT;
  const { maxFontScale } = TEXT_VARIANTS.body;
  return {
    isStacked: width / fontScale < MIN_SINGLE_LINE_WIDTHS[isCompact ? 'compact' : 'regular'],
    maxCellFontScale: isCompact
      ? clampValue(width / COMPACT_CELLS_WIDTH, 1, maxFontScale)
      : maxFontScale,
    regularVariant: isCompact ? 'secondary' : 'body',
    strongVariant: isCompact ? 'secondaryStrong' : 'bodyStrong',
  };
}
