import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTranslation } from '@/hooks/useTranslation';
import { MISSING_VALUE } from '@/locales/formatNumber';

import type { DailyTable, TableRow } from './dailyTable';
import { useTableStyles } from './tableStyles';
import { useTableLayout } from './useTableLayout';

interface TableRowViewProps {
  table: DailyTable;
  row: TableRow;
  isSummary?: boolean;
}

function describeRow({ columns }: DailyTable, row: TableRow, missingText: string): string {
  const cellTexts = columns.map(({ title, unit }, columnIndex) => {
    const cell = row.cells[columnIndex];
    return (cell === MISSING_VALUE ? [title, missingText] : [title, cell, unit])
      .filter(Boolean)
      .join(' ');
  });
  return [row.label, row.detail?.text, row.highlight, ...cellTexts].filter(Boolean).join(', ');
}

export function TableRowView({ table, row, isSummary = false }: TableRowViewProps): ReactElement {
  const styles = useTableStyles();
  const { translate } = useTranslation();
  const { isStacked, maxCellFontScale, regularVariant, strongVariant } = useTableLayout(table);
  const cellsWeight = table.columns.reduce((total, { weight }) => total + weight, 0);
  const isHighlighted = row.highlight !== undefined;
  return (
    <View
      accessible
      aria-label={describeRow(table, row, translate('charts.sources.missing'))}
      testID={isSummary ? 'table-summary' : 'table-row'}
      style={[
        styles.slice,
        isSummary && styles.bottomSlice,
        isHighlighted && styles.highlightedSlice,
      ]}
    >
      <View style={[styles.content, !isSummary && styles.separator]}>
        {isHighlighted && (
          <AppText variant="captionStrong" color="accentText">
            {row.highlight}
          </AppText>
        )}
        <View style={!isStacked && styles.line}>
          <View style={isStacked ? styles.stackedLabel : { flex: table.labelWeight }}>
            <AppText variant={isSummary ? strongVariant : regularVariant}>{row.label}</AppText>
            {row.detail && (
              <AppText variant="caption" color={row.detail.color}>
                {row.detail.text}
              </AppText>
            )}
          </View>
          <View style={[styles.line, !isStacked && { flex: cellsWeight }]}>
            {table.columns.map(({ title, weight, isSecondary }, columnIndex) => (
              <AppText
                key={title}
                variant={isSecondary ? regularVariant : strongVariant}
                align="right"
                isTabular
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={maxCellFontScale}
                style={{ flex: weight }}
              >
                {row.cells[columnIndex]}
              </AppText>
            ))}
          </View>
        </View>
      </View>
    </View>
  );
}
