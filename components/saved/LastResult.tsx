import { StyleSheet } from 'react-native';

import { AnswerRow } from '@/components/simulator/report/AnswerRow';
import { TotalsCard } from '@/components/simulator/report/TotalsCard';
import { useAnswerLabel } from '@/components/simulator/report/useAnswerLabel';
import { AppText } from '@/components/ui/AppText';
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
  const { status, progress, outlookNotes, dataNote } = useEntryTexts(entry);
  const { simulation, snapshot } = entry;
  const { referenceToday } = snapshot;
  const label = useAnswerLabel({ ...simulation, referenceToday }, snapshot);
  const notes = [
    progress?.label,
    ...outlookNotes,
    snapshot.lastObservedDate && dataNote,
    translate('saved.lastResult.asOf', { date: formatMonthDay(referenceToday) }),
  ].filter(Boolean);

  return (
    <>
      <Card style={styles.card} testID="last-result">
        <AppText variant="secondaryStrong">{label}</AppText>
        <AnswerRow pattern={simulation.pattern} result={snapshot} badgeLabel={status} />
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
  bar: { marginVertical: SPACING.tight },
});
