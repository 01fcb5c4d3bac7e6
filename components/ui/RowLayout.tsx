import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

export interface RowContent {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
}

interface RowLayoutProps extends RowContent {
  isDestructive?: boolean;
  /** Trailing content. */
  children?: ReactNode;
}

/** The layout that list, radio and switch rows share. */
export function RowLayout({
  title,
  subtitle,
  icon,
  isDestructive = false,
  children,
}: RowLayoutProps) {
  const color = isDestructive ? 'danger' : 'text';
  return (
    <View style={styles.row}>
      {icon && <IconCircle icon={icon} color={color} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="muted">
            {subtitle}
          </AppText>
        )}
      </View>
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
  texts: { flex: 1 },
});
