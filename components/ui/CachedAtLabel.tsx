import CloudOff from 'lucide-react-native/icons/cloud-off';

import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import type { StaleData } from '@/services/loadState';

import { InlineNote } from './InlineNote';

/** Says when cached data was fetched. Renders nothing for data that the server has confirmed. */
export function CachedAtLabel({ stale }: { stale: StaleData | null }) {
  const { translate } = useTranslation();
  const { formatTimestamp } = useFormatters();
  if (!stale) return null;
  const key = stale.reason === 'offline' ? 'errors.cachedOffline' : 'errors.cachedAfterError';
  return (
    <InlineNote
      icon={CloudOff}
      message={translate(key, { time: formatTimestamp(stale.cachedAt) })}
    />
  );
}
