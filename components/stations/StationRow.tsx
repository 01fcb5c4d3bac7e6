import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RadioIndicator } from '@/components/ui/RadioIndicator';
import { convertKatakanaToHiragana } from '@/domain/text';
import { useAccess } from '@/hooks/useAccess';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTranslation } from '@/hooks/useTranslation';

import type { StationEntry } from './pickerItems';

interface StationRowProps {
  entry: StationEntry;
  isSelected: boolean;
  onPress: () => void;
}

export function StationRow({
  entry: { station, region, distanceKm },
  isSelected,
  onPress,
}: StationRowProps) {
  const { translate, language } = useTranslation();
  const { formatName, formatNumber, joinDetails } = useFormatters();
  const { canUseStation, isPaid } = useAccess();
  const isLargeText = useIsLargeText();
  const isLocked = !canUseStation(station);

  const name = formatName(station);
  const alternativeName =
    language === 'ja' ? convertKatakanaToHiragana(station.nameKana) : station.name;
  const details = joinDetails([
    region ? formatName(region) : alternativeName,
    translate('stations.elevation', { meters: formatNumber(station.elevationM, 0) }),
  ]);
  const distance =
    distanceKm === undefined
      ? undefined
      : `${formatNumber(distanceKm, distanceKm < 100 ? 1 : 0)} km`;
  const trialLabel =
    station.isTrial && !isPaid && distance === undefined
      ? translate('stations.trialStation')
      : undefined;
  const status = isLocked
    ? translate('stations.locked')
    : isSelected && translate('stations.selected');

  return (
    <ListRow
      testID={`station-${station.id}`}
      title={name}
      subtitle={details}
      value={distance ?? (isLargeText ? trialLabel : undefined)}
      accessibilityLabel={[name, details, distance, status].filter(Boolean).join(', ')}
      onPress={onPress}
      trailingIcon={null}
      trailing={
        <>
          {trialLabel !== undefined && !isLargeText && <Badge label={trialLabel} />}
          {isLocked ? (
            <View testID="lock-icon" style={styles.lock}>
              <Icon icon={Lock} size={18} color="muted" />
            </View>
          ) : (
            <RadioIndicator isSelected={isSelected} />
          )}
        </>
      }
    />
  );
}

// Pads the lock to the radio indicator's size, so that the two align in a list.
const styles = StyleSheet.create({ lock: { padding: 3 } });
