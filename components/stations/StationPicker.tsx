import { StyleSheet, View } from 'react-native';

import { CachedAtLabel } from '@/components/ui/CachedAtLabel';
import { LoadStateView } from '@/components/ui/LoadStateView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useAccess } from '@/hooks/useAccess';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch } from '@/hooks/useRedux';
import { useCurrentStation } from '@/hooks/useStation';
import { useStationCatalog } from '@/hooks/useStationCatalog';
import { useFormatters } from '@/hooks/useFormatters';
import { useToast } from '@/hooks/useToast';
import { useTrackEvent } from '@/hooks/useTrackEvent';
import { useTranslation } from '@/hooks/useTranslation';
import type { Station } from '@/services/api/generated';
import { chooseStation } from '@/store/sessionThunks';
import { playSelectionHaptic } from '@/utils/haptics';

import { StationBrowser } from './StationBrowser';
import { StationListSkeleton } from './StationListSkeleton';

interface StationPickerProps {
  /** Lists this region's stations instead of the regions. */
  regionId?: string;
  /** Defaults to the current station. */
  selectedStationId?: string;
}

export function StationPicker({ regionId, selectedStationId }: StationPickerProps) {
  const { translate } = useTranslation();
  const { formatName } = useFormatters();
  const showToast = useToast();
  const { canUseStation } = useAccess();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const trackEvent = useTrackEvent();
  const catalogState = useStationCatalog();
  const currentStation = useCurrentStation();
  const frameProps = { title: translate('stations.title'), stationId: selectedStationId };

  function handlePressStation(station: Station) {
    // A second tap during the closing transition would pop the caller's screen too.
    if (!navigation.isFocused()) return;
    if (!canUseStation(station)) {
      navigation.navigate('Plans', { stationId: station.id }, { pop: true });
      return;
    }
    playSelectionHaptic();
    dispatch(chooseStation(station.id));
    trackEvent('station_selected');
    // A region's screen always lies on top of the region list.
    const popCount = regionId ? 2 : 1;
    // A saved simulation keeps its own station, so its screen would show no effect of the choice.
    if (
      navigation.getState().routes.at(-1 - popCount)?.name === 'SimulationDetail' &&
      station.id !== selectedStationId
    )
      showToast(translate('stations.chosenFromSimulation', { station: formatName(station) }));
    navigation.pop(popCount);
  }

  if (catalogState.status !== 'ready') {
    return (
      <Screen {...frameProps}>
        <LoadStateView
          state={catalogState}
          skeleton={
            <>
              <Skeleton height={SIZES.touchTarget} radius={RADII.pill} />
              <StationListSkeleton />
            </>
          }
          offlineMessage={translate('stations.offlineMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen {...frameProps} variant="list">
      {catalogState.stale && (
        <View style={styles.cachedAt}>
          <CachedAtLabel stale={catalogState.stale} />
        </View>
      )}
      <StationBrowser
        catalog={catalogState.data}
        regionId={regionId}
        selectedStationId={selectedStationId ?? currentStation?.id}
        onPressStation={handlePressStation}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cachedAt: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.tight },
});
