import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';

interface EqualColumnsProps {
  children: ReactNode;
  /** Narrowest column at the default font scale. Columns wrap when the row cannot hold them. */
  minColumnWidth?: number;
  gap?: number;
}

/** Lays out buttons, fields or tiles side by side, and stacks them at large font scales. */
export function EqualColumns({
  children,
  minColumnWidth = 116,
  gap = SPACING.small,
}: EqualColumnsProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, { gap }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.column, { flexBasis: minColumnWidth * fontScale }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1 },
});
