import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { SPACING } from '@/constants/theme';
import { useContentPadding } from '@/hooks/useContentPadding';

import type { DailyTable } from './dailyTable';
import { ListCell } from './ListCell';
import { TableHeader } from './TableHeader';
import { TableRowView } from './TableRowView';

interface DailyTableListProps {
  /** Null leaves only `header` and `footer`, which stay mounted when the table comes and goes. */
  table: DailyTable | null;
  header: ReactNode;
  footer?: ReactNode;
  /** True when the screen pins a footer of its own, which clears the home indicator. */
  hasScreenFooter?: boolean;
  /** Always present: on Android, adding a refresh control later would remount the content. */
  onRefresh: () => Promise<unknown>;
}

/** A number is a row index. */
type ListItem = 'columnTitles' | number | 'summary';

const STICKY_HEADER_INDICES = [0];
/** Rows are only ever replaced, never prepended, so there is no position to maintain. */
const NO_POSITION_MAINTENANCE = { disabled: true };

function listItems(rowCount: number | undefined): ListItem[] {
  if (rowCount === undefined) return [];
  return [
    'columnTitles',
    ...Array.from({ length: rowCount }, (_, rowIndex) => rowIndex),
    'summary',
  ];
}

function getItemType(item: ListItem): string {
  return typeof item === 'number' ? 'row' : item;
}

/** A screen's only scroll view: a virtualised list inside another one would render every row. */
export function DailyTableList({
  table,
  header,
  footer,
  hasScreenFooter = false,
  onRefresh,
}: DailyTableListProps): ReactElement {
  // The gutter is on the items, because the pinned header is drawn outside the content container.
  const { paddingTop, paddingBottom } = useContentPadding(hasScreenFooter);
  const items = useMemo(() => listItems(table?.rowCount), [table?.rowCount]);

  const renderItem = useCallback(
    ({ item, target }: ListRenderItemInfo<ListItem>) => {
      if (!table) return null;
      if (item === 'columnTitles')
        return <TableHeader table={table} isPinned={target === 'StickyHeader'} />;
      if (item === 'summary')
        return <TableRowView table={table} row={table.summaryRow} isSummary />;
      return <TableRowView table={table} row={table.getRow(item)} />;
    },
    [table],
  );

  return (
    <FlashList
      testID="daily-table-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={String}
      getItemType={getItemType}
      CellRendererComponent={ListCell}
      stickyHeaderIndices={table ? STICKY_HEADER_INDICES : undefined}
      maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={{ paddingTop, paddingBottom }}
      ListHeaderComponent={<View style={[styles.section, styles.header]}>{header}</View>}
      ListFooterComponent={
        <View style={[styles.section, table && styles.footerAfterTable]}>{footer}</View>
      }
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
  header: { paddingBottom: SPACING.gap },
  footerAfterTable: { paddingTop: SPACING.gap },
});
