import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslation } from '@/hooks/useTranslation';
import { getErrorKey } from '@/locales/errorKey';
import type { LoadState } from '@/services/loadState';

import { CachedAtLabel } from './CachedAtLabel';
import { EmptyState } from './EmptyState';

/** Errors that a retry cannot resolve and another station can. */
const STATION_ERROR_CODES = ['normals_missing', 'station_not_found'];

interface LoadStateViewProps<Data> {
  state: LoadState<Data>;
  /** `Skeleton` blocks in the shape of the result. */
  skeleton: ReactNode;
  /** Omit it where the loaded data is rendered elsewhere, such as in a list's rows. */
  children?: (data: Data) => ReactNode;
  offlineMessage?: string;
  /** Shown below Retry in the offline state. */
  offlineAction?: ReactNode;
}

/** Renders siblings, not a wrapper, so the parent's gap spaces the cached-at label and the content. */
export function LoadStateView<Data>({
  state,
  skeleton,
  children,
  offlineMessage,
  offlineAction,
}: LoadStateViewProps<Data>) {
  const { translate } = useTranslation();
  const navigation = useAppNavigation();
  const retryAction = {
    label: translate('common.retry'),
    icon: RotateCw,
    isBusy: state.isFetching,
    onPress: () => void state.retry(),
  };
  const changeStationAction = {
    label: translate('common.topBar.noStation'),
    icon: MapPin,
    onPress: () => navigation.navigate('StationPicker'),
  };

  switch (state.status) {
    case 'loading':
      return (
        <View accessible aria-busy aria-label={translate('common.loading')} style={styles.skeleton}>
          {skeleton}
        </View>
      );
    case 'offline':
      return (
        <EmptyState
          icon={WifiOff}
          title={translate('errors.offlineTitle')}
          message={offlineMessage ?? translate('errors.offlineMessage')}
          action={retryAction}
        >
          {offlineAction}
        </EmptyState>
      );
    case 'locked':
      return (
        <EmptyState
          icon={Lock}
          title={translate('errors.lockedTitle')}
          message={translate('errors.lockedMessage')}
          action={{
            label: translate('common.viewPlans'),
            onPress: () => navigation.navigate('Plans'),
          }}
        />
      );
    case 'error':
      return (
        <EmptyState
          icon={CircleAlert}
          title={translate('errors.loadFailedTitle')}
          message={translate(getErrorKey(state.error.code))}
          action={
            STATION_ERROR_CODES.includes(state.error.code) ? changeStationAction : retryAction
          }
        />
      );
    case 'ready':
      return (
        <>
          <CachedAtLabel stale={state.stale} />
          {children?.(state.data)}
        </>
      );
  }
}

const styles = StyleSheet.create({ skeleton: { gap: SPACING.gap } });
