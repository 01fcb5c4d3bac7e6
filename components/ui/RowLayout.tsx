import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

export interface RowContent {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
}

export interface RowLayoutProps extends RowContent {
  /** Shown at the trailing edge, or below the title when the text is large. */
  value?: string;
  isDestructive?: boolean;
  /** Trailing content. */
  children?: ReactNode;
}

/** The layout that list, radio and switch rows share. Large text takes the icon's space. */
export function RowLayout({
  title,
  subtitle,
  icon,
  value,
  isDestructive = false,
  children,
}: RowLayoutProps) {
  const color = isDestructive ? 'danger' : 'text';
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && (
    <AppText color="muted" style={!isLargeText && styles.trailingValue}>
      {value}
    </AppText>
  );
  return (
    <View style={[styles.row, isLargeText && styles.largeTextRow]}>
      {icon && !isLargeText && <IconCircle icon={icon} color={color} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="muted">
            {subtitle}
          </AppText>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: 11,
  },
  largeTextRow: { gap: SPACING.tight },
  texts: { flex: 1 },
  trailingValue: { maxWidth: '50%', textAlign: 'right' },
});
