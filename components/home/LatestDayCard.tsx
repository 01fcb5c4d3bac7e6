import WifiOff from 'lucide-react-native/icons/wifi-off';

import { LoadStateView } from '@/components/ui/LoadStateView';
import { Notice } from '@/components/ui/Notice';
import { useFormatters } from '@/hooks/useFormatters';
import { useLatestDay } from '@/hooks/useLatestDay';
import { useCurrentStation } from '@/hooks/useStation';
import { useTranslation } from '@/hooks/useTranslation';
import { getErrorKey } from '@/locales/errorKey';

import { LatestDaySkeleton, LatestDayValues } from './LatestDayValues';

/** The current station's latest observed day, against its normal. */
export function LatestDayCard() {
  const { translate } = useTranslation();
  const { formatName } = useFormatters();
  const station = useCurrentStation();
  const state = useLatestDay(station?.id ?? null);

  const retryAction = {
    label: translate('common.retry'),
    isBusy: state.isFetching,
    onPress: () => void state.retry(),
  };

  // LoadStateView's full-size cards would push the saved simulations off the screen.
  if (state.status === 'offline') {
    return (
      <Notice
        icon={WifiOff}
        title={translate('errors.offlineTitle')}
        message={translate('home.latestDay.offline')}
        action={retryAction}
      />
    );
  }
  if (state.status === 'error') {
    return (
      <Notice
        tone="warning"
        title={translate('errors.loadFailedTitle')}
        message={translate(getErrorKey(state.error.code))}
        action={retryAction}
      />
    );
  }
  return (
    <LoadStateView state={state} skeleton={<LatestDaySkeleton />}>
      {({ day }) =>
        station &&
        (day ? (
          <LatestDayValues station={station} day={day} />
        ) : (
          <Notice
            message={translate('home.latestDay.noRecentData', { station: formatName(station) })}
          />
        ))
      }
    </LoadStateView>
  );
}
