import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeroCard } from '@/components/ui/HeroCard';
import { SPACING } from '@/constants/theme';

interface PlanHeroCardProps {
  caption: string;
  planName: string;
  children: ReactNode;
}

/** The layout that the cards of a paid plan and of the trial share. */
export function PlanHeroCard({ caption, planName, children }: PlanHeroCardProps) {
  return (
    <HeroCard style={styles.card}>
      <AppText variant="secondaryStrong" color="onAccent">
        {caption}
      </AppText>
      <AppText role="heading" variant="headline" color="onAccent">
        {planName}
      </AppText>
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.tight, paddingVertical: 18 } });
