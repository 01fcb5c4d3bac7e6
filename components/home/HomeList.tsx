import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { FlatList, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACING } from '@/constants/theme';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useAppDispatch } from '@/hooks/useRedux';
import { useTranslation } from '@/hooks/useTranslation';
import { refreshHome } from '@/store/savedSimulations/syncThunks';

import { ExportAllButton } from './ExportAllButton';
import { FeatureTiles } from './FeatureTiles';
import { LatestDayCard } from './LatestDayCard';
import { SavedListPlaceholder } from './SavedListPlaceholder';
import { SavedSimulationCard } from './SavedSimulationCard';
import { StorageNotice } from './StorageNotice';
import { SyncNotice } from './SyncNotice';
import { UploadOffer } from './UploadOffer';
import { type SavedListItem, useSavedListItems } from './useSavedListItems';

/** Leaves room for the first match between the search field and the keyboard. */
const SEARCH_RESULT_CLEARANCE = 160;
/** In screen heights. The default of 21 keeps more than a hundred cards mounted. */
const RENDER_WINDOW_SIZE = 7;

function renderScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} bottomOffset={SEARCH_RESULT_CLEARANCE} />;
}

function FinishedToggle({
  count,
  isExpanded,
  onPress,
}: Omit<Extract<SavedListItem, { type: 'finishedToggle' }>, 'key'>) {
  const { translate } = useTranslation();
  return (
    <ListCard>
      <ListRow
        title={translate('home.finished', { count })}
        trailingIcon={isExpanded ? ChevronUp : ChevronDown}
        isExpanded={isExpanded}
        onPress={onPress}
      />
    </ListCard>
  );
}

function renderItem({ item: { key, ...item } }: { item: SavedListItem }) {
  return (
    <View style={styles.row}>
      {item.type === 'entry' ? (
        <SavedSimulationCard entry={item.entry} />
      ) : (
        <FinishedToggle {...item} />
      )}
    </View>
  );
}

/** All of Home's content, as one virtualised list. */
export function HomeList() {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const { items, entryCount, query, setQuery } = useSavedListItems();

  const header = (
    <View style={styles.header}>
      <StorageNotice />
      <UploadOffer />
      <LatestDayCard />
      <FeatureTiles />
      <View style={styles.heading}>
        <View style={styles.title}>
          <SectionHeading title={translate('home.savedTitle')} />
        </View>
        {entryCount > 0 && <ExportAllButton />}
      </View>
      <SyncNotice />
      {query !== null && (
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={translate('home.searchPlaceholder')}
        />
      )}
      {items.length === 0 && <SavedListPlaceholder isFiltered={entryCount > 0} />}
    </View>
  );

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      ListHeaderComponent={header}
      renderScrollComponent={renderScrollView}
      windowSize={RENDER_WINDOW_SIZE}
      contentContainerStyle={useContentPadding()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<PullToRefresh onRefresh={() => dispatch(refreshHome())} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 44,
    marginVertical: -SPACING.tight,
  },
  title: { flex: 1 },
  row: { paddingTop: SPACING.gap },
});
