import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Paragraph } from './Paragraph';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconCircle } from './IconCircle';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** Further actions, shown below `action`. */
  children?: ReactNode;
}

/** The card for a view that has nothing to show: empty, offline, locked or failed. */
export function EmptyState({ icon, title, message, action, children }: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <IconCircle icon={icon} size={56} color="muted" />
      <AppText role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      {message !== undefined && (
        <Paragraph variant="secondary" color="muted" align="center">
          {message}
        </Paragraph>
      )}
      {action && <Button variant="secondary" isCompact style={styles.action} {...action} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.small, paddingVertical: 28 },
  title: { marginTop: SPACING.tight },
  action: { marginTop: SPACING.small },
});
