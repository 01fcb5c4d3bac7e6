import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { type RowContent, RowLayout } from './RowLayout';
import { Touchable } from './Touchable';

interface ListRowProps extends RowContent {
  onPress?: () => void;
  /** The current setting, shown at the trailing edge. */
  value?: string;
  trailing?: ReactNode;
  /** Defaults to a chevron on a pressable row; `null` removes it. */
  trailingIcon?: LucideIcon | null;
  isDestructive?: boolean;
  /** Set on a row that shows and hides content. */
  isExpanded?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function ListRow({
  onPress,
  value,
  trailing,
  trailingIcon = onPress ? ChevronRight : null,
  isExpanded,
  accessibilityLabel,
  testID,
  ...layoutProps
}: ListRowProps) {
  const content = (
    <RowLayout {...layoutProps}>
      {value !== undefined && (
        <AppText color="muted" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {trailingIcon && <Icon icon={trailingIcon} size={18} color="muted" />}
    </RowLayout>
  );
  if (!onPress) return content;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-expanded={isExpanded}
      onPress={onPress}
      testID={testID}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '50%' } });
