import { useWindowDimensions } from 'react-native';

import type { TextVariant } from '@/constants/typography';

import type { DailyTable } from './dailyTable';

export interface TableLayout {
  /** The label takes a line of its own, because it no longer fits beside the cells. */
  isStacked: boolean;
  regularVariant: TextVariant;
  strongVariant: TextVariant;
}

const MAX_BODY_TEXT_COLUMN_COUNT = 2;
/** The narrowest window, in points at the default font scale, that holds a row on one line. */
const MIN_SINGLE_LINE_WIDTHS = { regular: 300, compact: 360 };

export function useTableLayout({ columns }: DailyTable): TableLayout {
  const { width, fontScale } = useWindowDimensions();
  const isCompact = columns.length > MAX_BODY_TEXT_COLUMN_COUNT;
  return {
    isStacked:
      columns.length > 1 &&
      width / fontScale < MIN_SINGLE_LINE_WIDTHS[isCompact ? 'compact' : 'regular'],
    regularVariant: isCompact ? 'secondary' : 'body',
    strongVariant: isCompact ? 'secondaryStrong' : 'bodyStrong',
  };
}
