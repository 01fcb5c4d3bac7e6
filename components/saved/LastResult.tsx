import { StyleSheet, View } from 'react-native';

import { TotalsCard } from '@/components/simulator/report/TotalsCard';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/theme';
import type { SavedEntry } from '@/domain/savedSimulationList';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

import { useEntryTexts } from './useEntryTexts';

/** The stored result, for a simulation that cannot be run now. */
export function LastResult({ entry }: { entry: SavedEntry }) {
  const { translate } = useTranslation();
  const { formatMonthDay } = useFormatters();
  const { headline, status, progress, outlook, dataNote } = useEntryTexts(entry);
  const { simulation, snapshot } = entry;
  const notes = [progress?.label, outlook, snapshot.lastObservedDate && dataNote].filter(Boolean);

  return (
    <>
      <Card style={styles.card} testID="last-result">
        <AppText variant="secondaryStrong" color="muted">
          {translate('saved.lastResult.heading', { date: formatMonthDay(snapshot.referenceToday) })}
        </AppText>
        <View style={styles.answer}>
          <AppText variant="hero" style={styles.figure}>
            {headline}
          </AppText>
          <Badge label={status} />
        </View>
        {progress && (
          <ProgressBar
            fraction={progress.fraction}
            accessibilityLabel={progress.label}
            style={styles.bar}
          />
        )}
        {notes.map((note) => (
          <AppText key={note} variant="secondary" color="muted">
            {note}
          </AppText>
        ))}
      </Card>
      <TotalsCard result={snapshot} settings={simulation} />
    </>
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
  figure: { flexShrink: 1 },
  bar: { marginVertical: SPACING.tight },
});
