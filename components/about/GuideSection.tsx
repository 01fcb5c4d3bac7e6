import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface GuideSectionProps {
  icon: LucideIcon;
  title: string;
  body?: string;
  children?: ReactNode;
}

export function GuideSection({ icon, title, body, children }: GuideSectionProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {!isLargeText && <IconCircle icon={icon} size={36} />}
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {body !== undefined && <AppText>{body}</AppText>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  title: { flex: 1 },
});
