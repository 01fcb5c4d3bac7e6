import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { RowLayout, type RowLayoutProps } from './RowLayout';
import { Touchable } from './Touchable';

interface ListRowProps extends Omit<RowLayoutProps, 'children'> {
  onPress?: () => void;
  trailing?: ReactNode;
  /** Defaults to a chevron on a pressable row; `null` removes it. */
  trailingIcon?: LucideIcon | null;
  /** Set on a row that shows and hides content. */
  isExpanded?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function ListRow({
  onPress,
  trailing,
  trailingIcon = onPress ? ChevronRight : null,
  isExpanded,
  accessibilityLabel,
  testID,
  ...layoutProps
}: ListRowProps) {
  const content = (
    <RowLayout {...layoutProps}>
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
