import SearchX from 'lucide-react-native/icons/search-x';
import Sprout from 'lucide-react-native/icons/sprout';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useRedux';
import { useSimulatorNavigation } from '@/hooks/useSimulatorNavigation';
import { useTranslation } from '@/hooks/useTranslation';
import { selectIsListComplete } from '@/store/savedSimulations/selectors';

/** Stands in for a list without rows: nothing saved, nothing matching, or not loaded yet. */
export function SavedListPlaceholder({ isFiltered }: { isFiltered: boolean }) {
  const { translate } = useTranslation();
  const { startSimulation } = useSimulatorNavigation();
  const isListComplete = useAppSelector(selectIsListComplete);
  const hasSyncFailed = useAppSelector((state) => state.savedSimulations.sync.error !== null);

  if (isFiltered) {
    return (
      <EmptyState
        icon={SearchX}
        title={translate('home.noMatchTitle')}
        message={translate('home.noMatchMessage')}
      />
    );
  }
  if (isListComplete) {
    return (
      <EmptyState
        icon={Sprout}
        title={translate('home.empty.title')}
        message={translate('home.empty.message')}
        action={{ label: translate('home.empty.action'), onPress: startSimulation }}
      />
    );
  }
  // SyncNotice reports the failure and offers the retry.
  if (hasSyncFailed) return null;
  return (
    <View accessible aria-busy aria-label={translate('common.loading')}>
      <Card style={styles.card}>
        <Skeleton height={42} />
        <Skeleton height={12} width="70%" />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.gap } });
