import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

import type { DailyTable } from './dailyTable';
import { useTableStyles } from './tableStyles';
import { useTableLayout } from './useTableLayout';

interface TableHeaderProps {
  table: DailyTable;
  /** The pinned copy has square corners, which hide the rows that pass under it. */
  isPinned: boolean;
}

const TEXT_PROPS = {
  variant: 'caption',
  color: 'muted',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
} as const;

export function TableHeader({ table, isPinned }: TableHeaderProps): ReactElement {
  const styles = useTableStyles();
  const { isStacked, maxCellFontScale } = useTableLayout(table);
  return (
    // Every row names its own columns to a screen reader.
    <View
      aria-hidden
      testID={isPinned ? 'pinned-table-header' : 'table-header'}
      style={[styles.slice, !isPinned && styles.topSlice]}
    >
      <View style={[styles.content, styles.separator]}>
        <View style={styles.line}>
          {!isStacked && (
            <AppText {...TEXT_PROPS} style={{ flex: table.labelWeight }}>
              {table.labelTitle}
            </AppText>
          )}
          {table.columns.map(({ title, unit, weight }) => (
            <View key={title} style={{ flex: weight }}>
              <AppText {...TEXT_PROPS} align="right" maxFontSizeMultiplier={maxCellFontScale}>
                {title}
              </AppText>
              {unit !== undefined && (
                <AppText {...TEXT_PROPS} align="right" maxFontSizeMultiplier={maxCellFontScale}>
                  {unit}
                </AppText>
              )}
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
