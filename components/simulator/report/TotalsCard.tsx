import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Statistic } from '@/components/ui/Statistic';
import { SPACING } from '@/constants/theme';
import { getYear } from '@/domain/calendar';
import { findPreset } from '@/domain/presets';
import type { SimulationResult } from '@/domain/simulation';
import type { SimulationSettings } from '@/domain/simulationSettings';
import { useFormatters } from '@/hooks/useFormatters';
import { usePresetTexts } from '@/hooks/usePresetTexts';
import { useTranslation } from '@/hooks/useTranslation';

import { useOptionTexts } from '../useOptionTexts';

interface TotalsCardProps {
  result: Omit<SimulationResult, 'dailyValues'>;
  settings: SimulationSettings;
}

/** The resolved period and its total, above every setting that they depend on. */
export function TotalsCard({ result, settings }: TotalsCardProps): ReactElement {
  const { translate } = useTranslation();
  const { formatDate, formatNumber, formatShortDate } = useFormatters();
  const { formatPresetName } = usePresetTexts();
  const optionTexts = useOptionTexts(settings);
  const preset = findPreset(settings.presetId);
  const { resultStart, resultEnd } = result;
  // Beside "2024/12/10", an end of "12/10" would read as the same year.
  const spansYears = resultEnd !== null && getYear(resultStart) !== getYear(resultEnd);
  const formatPeriodDate = spansYears ? formatDate : formatShortDate;
  const settingTexts = [
    ...(preset ? [formatPresetName(preset)] : []),
    ...optionTexts,
    ...(settings.isReferenceDateFixed
      ? [
          translate('simulator.options.referenceDate', {
            date: formatShortDate(settings.referenceToday),
          }),
        ]
      : []),
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.statistics}>
        <Statistic
          testID="result-start"
          style={styles.statistic}
          label={translate('results.totals.start')}
          value={formatPeriodDate(resultStart)}
        />
        <Statistic
          testID="result-end"
          style={styles.statistic}
          label={translate('results.totals.end')}
          value={resultEnd === null ? formatNumber(null) : formatPeriodDate(resultEnd)}
        />
        <Statistic
          testID="result-total"
          style={styles.statistic}
          label={translate(
            result.status === 'reached' ? 'results.totals.total' : 'results.totals.partialTotal',
          )}
          value={formatNumber(result.resultTotal)}
          unit={translate('common.units.degreeDays')}
        />
      </View>
      {settingTexts.length > 0 && (
        <View testID="result-settings" style={styles.settings}>
          {settingTexts.map((text) => (
            <Badge key={text} label={text} style={styles.setting} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  statistic: { flexGrow: 1 },
  settings: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  setting: { flexShrink: 1 },
});
