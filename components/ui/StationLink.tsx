import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useCurrentStation, useStation } from '@/hooks/useStation';
import { useStationCatalog } from '@/hooks/useStationCatalog';
import { useTranslation } from '@/hooks/useTranslation';
import { getLoadedData } from '@/services/loadState';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The target reaches up over the title, which gives it a height of 44 or more. */
const TITLE_OVERLAP = 26;

interface StationLinkProps {
  /** Defaults to the current station. */
  stationId?: string;
  onPress?: () => void;
}

/** The top bar's line that names a station and its region. */
export function StationLink({ stationId, onPress }: StationLinkProps) {
  const { translate } = useTranslation();
  const { formatName, formatStation } = useFormatters();
  const isNarrow = useIsNarrow();
  const catalog = getLoadedData(useStationCatalog());
  const currentStation = useCurrentStation();
  const requestedStation = useStation(stationId ?? null);
  const station = stationId === undefined ? currentStation : requestedStation;
  if (!station && !onPress) return null;

  const label = station
    ? formatStation(station, catalog?.regionById.get(station.regionId))
    : translate('common.topBar.noStation');
  const content = (
    <View style={styles.row}>
      <Icon icon={MapPin} size={13} color="muted" />
      <AppText
        variant="secondary"
        color="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {station && isNarrow ? formatName(station) : label}
      </AppText>
      {onPress && <Icon icon={ChevronDown} size={15} color="muted" />}
    </View>
  );
  if (!onPress) return content;
  return (
    <Touchable
      aria-label={translate('common.topBar.stationLabel', { station: label })}
      onPress={onPress}
      style={styles.target}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { marginTop: -TITLE_OVERLAP, paddingTop: TITLE_OVERLAP },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight },
  label: { flexShrink: 1 },
});
