import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeroCard } from '@/components/ui/HeroCard';
import { SPACING } from '@/constants/theme';

import { AnswerRow } from './AnswerRow';
import { HeroProgress } from './HeroProgress';
import type { ReportPartProps } from './reportProps';
import { useHeroTexts } from './useHeroTexts';

/** The answer: the date that the pattern solves for, or the total of a period. */
export function ResultHero({ run, report }: ReportPartProps): ReactElement {
  const { label, normalsNote, countdown, harvestWindow } = useHeroTexts(run, report);

  return (
    <HeroCard testID="result-hero" style={styles.card}>
      {/* Two texts, so that the line breaks between them and not inside the note. */}
      <View accessible testID="result-label" style={styles.labels}>
        <AppText variant="secondaryStrong" color="onAccent" style={styles.label}>
          {label}
        </AppText>
        {normalsNote !== null && (
          <AppText variant="secondary" color="onAccent" style={styles.label}>
            {normalsNote}
          </AppText>
        )}
      </View>
      <AnswerRow
        isOnHero
        testID="result-figure"
        pattern={run.input.pattern}
        result={run.result}
        badgeLabel={countdown}
      />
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
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.tight,
  },
  label: { flexShrink: 1 },
});
