import type { LikelyRange } from '@/domain/likelyRange';

import { useFormatters } from './useFormatters';
import { useTranslation } from './useTranslation';

/** Formats p10 to p90. An end at which the target is not reached is left open. */
export function useLikelyRangeText(): { formatLikelyRange: (range: LikelyRange) => string } {
  const { translate } = useTranslation();
  const { formatDateRange, formatNumber, formatShortDate } = useFormatters();

  function formatLikelyRange(range: LikelyRange): string {
    if (range.kind === 'total') {
      const [low, high] = [formatNumber(range.low, 0), formatNumber(range.high, 0)];
      return low === high ? low : translate('results.range.between', { low, high });
    }
    const { low, high } = range;
    if (low !== null && high !== null) return formatDateRange(low, high);
    if (low !== null) return translate('results.range.orLater', { date: formatShortDate(low) });
    if (high !== null) return translate('results.range.orEarlier', { date: formatShortDate(high) });
    return translate('results.range.notReached');
  }

  return { formatLikelyRange };
}
