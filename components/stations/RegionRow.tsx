import Lock from 'lucide-react-native/icons/lock';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useAccess } from '@/hooks/useAccess';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useTranslation } from '@/hooks/useTranslation';

import type { RegionEntry } from './pickerItems';

interface RegionRowProps {
  entry: RegionEntry;
  onPress: () => void;
}

export function RegionRow({ entry: { region, stations }, onPress }: RegionRowProps) {
  const { translate } = useTranslation();
  const { formatName } = useFormatters();
  const { canUseStation } = useAccess();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const isLocked = !stations.some(canUseStation);
  const name = formatName(region);
  const stationCount = translate('stations.stationCount', { count: stations.length });

  return (
    <ListRow
      testID={`region-${region.id}`}
      title={name}
      value={isNarrow ? undefined : stationCount}
      accessibilityLabel={[name, stationCount, isLocked && translate('stations.locked')]
        .filter(Boolean)
        .join(', ')}
      trailing={isLocked && <Icon icon={Lock} size={16} color="muted" />}
      trailingIcon={isLocked && isLargeText ? null : undefined}
      onPress={onPress}
    />
  );
}
