import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Statistic } from '@/components/ui/Statistic';
import { SPACING } from '@/constants/theme';
import { MIN_MEMBER_COUNT } from '@/domain/ensemble';
import { getLikelyRange } from '@/domain/likelyRange';
import { useFormatters } from '@/hooks/useFormatters';
import { useLikelyRangeText } from '@/hooks/useLikelyRangeText';
import { useTranslation } from '@/hooks/useTranslation';

import type { ReportPartProps } from './reportProps';

/** For a run with days still to come. Without a range, it says why. */
export function LikelyRangeTile({
  run,
  report: { ensemble, historyState },
}: ReportPartProps): ReactElement {
  const { translate } = useTranslation();
  const { formatNumber } = useFormatters();
  const { formatLikelyRange } = useLikelyRangeText();
  const range = ensemble && getLikelyRange(run.input, ensemble);
  const hasFailed = historyState.status !== 'ready' && historyState.status !== 'loading';

  function formatCaption(): string {
    if (range?.low === null && range.high === null)
      return translate('results.range.notReachedCaption');
    if (range) return translate('results.range.caption');
    if (hasFailed) return translate('results.range.loadFailed');
    if (historyState.status === 'loading') return translate('results.range.loading');
    return translate('results.range.shortHistory', { count: MIN_MEMBER_COUNT });
  }

  return (
    <Card style={styles.tile}>
      <Statistic
        testID="likely-range"
        label={translate('results.range.label')}
        value={range ? formatLikelyRange(range) : formatNumber(null)}
        caption={formatCaption()}
      />
      {hasFailed && (
        <Button
          variant="secondary"
          isCompact
          label={translate('common.retry')}
          isBusy={historyState.isFetching}
          onPress={() => void historyState.retry()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, gap: SPACING.small } });
