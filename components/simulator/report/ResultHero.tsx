import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { HeroCard } from '@/components/ui/HeroCard';
import { SPACING } from '@/constants/theme';

import { HeroProgress } from './HeroProgress';
import type { ReportPartProps } from './reportProps';
import { useHeroTexts } from './useHeroTexts';

/** The answer: the date that the pattern solves for, or the total of a period. */
export function ResultHero({ run, report }: ReportPartProps): ReactElement {
  const { label, figure, suffix, countdown, harvestWindow } = useHeroTexts(run, report);
  return (
    <HeroCard testID="result-hero" style={styles.card}>
      <AppText variant="secondaryStrong" color="onAccent">
        {label}
      </AppText>
      <View style={styles.answer}>
        <View accessible style={styles.figure}>
          <AppText
            testID="result-figure"
            variant="hero"
            color="onAccent"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.figureText}
          >
            {figure}
          </AppText>
          <AppText variant="bodyStrong" color="onAccent">
            {suffix}
          </AppText>
        </View>
        {countdown !== null && <Badge tone="hero" label={countdown} />}
      </View>
      {harvestWindow !== null && (
        <AppText variant="bodyStrong" color="onAccent">
          {harvestWindow}
        </AppText>
      )}
      <HeroProgress run={run} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.tight },
  answer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: SPACING.tight,
  },
  figureText: { flexShrink: 1 },
});
