import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/ui/CardSegment';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACING } from '@/constants/theme';
import { useAccess } from '@/hooks/useAccess';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useFormatters } from '@/hooks/useFormatters';
import { usePosition } from '@/hooks/usePosition';
import { useTranslation } from '@/hooks/useTranslation';
import type { Station } from '@/services/api/generated';
import type { IndexedCatalog } from '@/store/stationSelectors';

import { Breadcrumb } from './Breadcrumb';
import { NoStationsView } from './NoStationsView';
import type { PickerItem } from './pickerItems';
import { PlansBanner } from './PlansBanner';
import { RegionRow } from './RegionRow';
import { StationRow } from './StationRow';
import { usePickerItems } from './usePickerItems';

interface StationBrowserProps {
  catalog: IndexedCatalog;
  regionId?: string;
  selectedStationId?: string;
  onPressStation: (station: Station) => void;
}

/** The search field and the virtualised list of regions or stations below it. */
export function StationBrowser({
  catalog,
  regionId,
  selectedStationId,
  onPressStation,
}: StationBrowserProps) {
  const { translate } = useTranslation();
  const { formatName } = useFormatters();
  const { canUseStation } = useAccess();
  const navigation = useAppNavigation();
  const contentPadding = useContentPadding();
  const { position, requestPosition, clearPosition } = usePosition();
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery.trim());
  const items = usePickerItems({ catalog, query, position, regionId, selectedStationId });

  const region = regionId ? catalog.regionById.get(regionId) : undefined;
  const nearestTitle = position.status !== 'idle' && translate('stations.nearestTitle');
  const breadcrumbTitle = query === '' && (nearestTitle || (region && formatName(region)));
  const hasLockedStation = items.some(
    (item) => item.type === 'station' && !canUseStation(item.station),
  );

  const listRef = useRef<FlatList<PickerItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, position.status]);

  function showNearestStations() {
    Keyboard.dismiss();
    setTypedQuery('');
    requestPosition();
  }

  function renderItem({ item }: { item: PickerItem }) {
    if (item.type === 'heading') {
      return (
        <View style={styles.heading}>
          <SectionHeading title={item.title} />
        </View>
      );
    }
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        {item.type === 'region' ? (
          <RegionRow
            entry={item}
            onPress={() =>
              navigation.navigate('RegionStations', { regionId: item.region.id, selectedStationId })
            }
          />
        ) : (
          <StationRow
            entry={item}
            isSelected={item.station.id === selectedStationId}
            onPress={() => onPressStation(item.station)}
          />
        )}
      </CardSegment>
    );
  }

  return (
    <View style={styles.browser}>
      <View style={styles.controls}>
        <SearchField
          value={typedQuery}
          onChangeText={(text) => {
            if (position.status !== 'idle') clearPosition();
            setTypedQuery(text);
          }}
          placeholder={translate('stations.searchPlaceholder')}
          style={styles.searchField}
        />
        <IconButton
          icon={LocateFixed}
          accessibilityLabel={translate('stations.findNearest')}
          isBusy={position.status === 'locating'}
          onPress={showNearestStations}
        />
      </View>
      {/* Not FlashList 2.0, which throws on a late layout event for a row that a search has removed. */}
      <FlatList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        initialNumToRender={14}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={{ ...contentPadding, paddingTop: 0 }}
        ListHeaderComponent={
          breadcrumbTitle ? (
            <Breadcrumb
              title={breadcrumbTitle}
              onShowRegions={region ? () => navigation.goBack() : clearPosition}
            />
          ) : null
        }
        ListEmptyComponent={
          <NoStationsView position={position} onRequestPosition={requestPosition} />
        }
        ListFooterComponent={
          hasLockedStation ? (
            <PlansBanner onPress={() => navigation.navigate('Plans', undefined, { pop: true })} />
          ) : null
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.tight,
  },
  searchField: { flex: 1 },
  heading: { paddingTop: SPACING.gap, paddingBottom: SPACING.small },
});
