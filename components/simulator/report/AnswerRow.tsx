import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { SPACING } from '@/constants/theme';
import type { SimulationPattern, SimulationResult } from '@/domain/simulation';
import { getSolvedDate } from '@/domain/simulationSummary';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

interface AnswerRowProps {
  pattern: SimulationPattern;
  result: Omit<SimulationResult, 'dailyValues'>;
  badgeLabel: string | null;
  isOnHero?: boolean;
  testID?: string;
}

/** The solved date with its weekday, or else the total with its unit. */
export function AnswerRow({
  pattern,
  result,
  badgeLabel,
  isOnHero = false,
  testID,
}: AnswerRowProps): ReactElement {
  const { translate } = useTranslation();
  const { formatMonthDay, formatNumber, formatWeekday } = useFormatters();
  const solvedDate = getSolvedDate(pattern, result);
  const color = isOnHero ? 'onAccent' : 'text';

  return (
    <View style={styles.row}>
      <View accessible style={styles.figure}>
        <AppText
          testID={testID}
          variant="hero"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.figureText}
        >
          {solvedDate === null ? formatNumber(result.resultTotal) : formatMonthDay(solvedDate)}
        </AppText>
        <AppText variant="bodyStrong" color={color}>
          {solvedDate === null
            ? translate('common.units.degreeDays')
            : translate('results.hero.weekday', { weekday: formatWeekday(solvedDate) })}
        </AppText>
      </View>
      {badgeLabel !== null && <Badge tone={isOnHero ? 'hero' : 'neutral'} label={badgeLabel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
    rowGap: SPACING.tight,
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
