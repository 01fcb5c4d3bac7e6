import LocateOff from 'lucide-react-native/icons/locate-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import { Linking, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SPACING } from '@/constants/theme';
import type { PositionState } from '@/hooks/usePosition';
import { useTranslation } from '@/hooks/useTranslation';

import { StationListSkeleton } from './StationListSkeleton';

interface NoStationsViewProps {
  position: PositionState;
  onRequestPosition: () => void;
}

/** Explains an empty list: a position that is pending, denied or unavailable, or a search without matches. */
export function NoStationsView({ position, onRequestPosition }: NoStationsViewProps) {
  const { translate } = useTranslation();
  const retryAction = { label: translate('common.retry'), onPress: onRequestPosition };

  switch (position.status) {
    case 'locating':
      return <StationListSkeleton />;
    case 'denied':
      return (
        <EmptyState
          icon={LocateOff}
          title={translate('stations.deniedTitle')}
          message={translate('stations.deniedMessage')}
          action={{
            label: translate('stations.openSettings'),
            onPress: () => void Linking.openSettings(),
          }}
        >
          <Button variant="text" isCompact {...retryAction} />
        </EmptyState>
      );
    case 'unavailable':
      return (
        <EmptyState
          icon={LocateOff}
          title={translate('stations.unavailableTitle')}
          message={translate('stations.unavailableMessage')}
          action={{ ...retryAction, icon: RotateCw }}
        />
      );
    default:
      return (
        <View style={styles.noMatches}>
          <EmptyState
            icon={SearchX}
            title={translate('stations.noMatchesTitle')}
            message={translate('stations.noMatchesMessage')}
          />
        </View>
      );
  }
}

const styles = StyleSheet.create({ noMatches: { marginTop: SPACING.gap } });
