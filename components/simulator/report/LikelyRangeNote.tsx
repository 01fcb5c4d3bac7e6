import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { InlineNote } from '@/components/ui/InlineNote';
import { SPACING } from '@/constants/theme';
import { addYears } from '@/domain/calendar';
import type { EnsembleResult } from '@/domain/ensemble';
import { findRangeSide, getLikelyRange } from '@/domain/likelyRange';
import type { SimulationRun } from '@/domain/simulationRun';
import { getCountedRange } from '@/domain/simulationSummary';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

interface LikelyRangeNoteProps {
  run: SimulationRun;
  ensemble: EnsembleResult;
}

/** Explains the range in one sentence, followed by each caveat that applies. */
export function LikelyRangeNote({
  run: { input, result },
  ensemble,
}: LikelyRangeNoteProps): ReactElement {
  const { translate } = useTranslation();
  const { formatMonthDay, formatNumber } = useFormatters();
  const range = getLikelyRange(input, ensemble);
  const count = ensemble.memberCount;

  function formatMedian(): string {
    if (range.kind === 'total') {
      return translate('results.range.likelyTotal', {
        count,
        total: formatNumber(range.median, 0),
      });
    }
    if (range.median === null) return translate('results.range.likelyNotReached', { count });
    return translate('results.range.likelyDate', { count, date: formatMonthDay(range.median) });
  }

  const sentences = [formatMedian()];
  if (range.median !== null && ensemble.notReachedCount > 0) {
    sentences.push(translate('results.range.someNotReached', { count: ensemble.notReachedCount }));
  }
  // With an offset, the result can leave the range for that reason alone, whatever the climate did.
  const caveat =
    input.forecastOffsetC === 0 ? findRangeSide(input, result, ensemble) : 'ignoresOffset';
  if (caveat !== null) sentences.push(translate(`results.range.${caveat}`));
  if (getCountedRange(result).endDate >= addYears(input.referenceToday, 1)) {
    sentences.push(translate('results.range.farAhead'));
  }

  return (
    <View testID="likely-range-note" style={styles.note}>
      <InlineNote icon={Info} message={sentences.join('\n')} />
    </View>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACING.tight } });
