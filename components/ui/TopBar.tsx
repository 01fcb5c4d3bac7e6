import { useNavigationState, useRoute } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useAppSelector } from '@/hooks/useRedux';
import { useTranslation } from '@/hooks/useTranslation';

import { AppText } from './AppText';
import { IconButton, type IconButtonProps } from './IconButton';
import { PlanBadge } from './PlanBadge';
import { StationLink } from './StationLink';

export interface TopBarProps {
  title: string;
  /** Shows this station instead of the current one. */
  stationId?: string;
  trailingAction?: IconButtonProps;
  /** Takes the back button's position on the first screen of the stack. */
  logo?: ReactNode;
}

export function TopBar({ title, stationId, trailingAction, logo }: TopBarProps) {
  const { translate } = useTranslation();
  const navigation = useAppNavigation();
  const route = useRoute();
  const isNarrow = useIsNarrow();
  const isFirstScreen = useNavigationState((state) => state.routes[0]?.key === route.key);
  // The picker and Plans are not in the navigator until the user has left Welcome.
  const hasStarted = useAppSelector((state) => state.session.hasStarted);

  const isPicker = route.name === 'StationPicker' || route.name === 'RegionStations';

  // `pop` returns to a screen that is already open, so these two links cannot grow the stack.
  const openPicker = () =>
    navigation.navigate('StationPicker', { selectedStationId: stationId }, { pop: true });
  // `merge` keeps the station that an open Plans screen offers.
  const openPlans = () => navigation.navigate('Plans', undefined, { pop: true, merge: true });

  return (
    <View style={[styles.bar, isNarrow && styles.narrowBar]}>
      {isFirstScreen ? (
        logo
      ) : (
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={translate('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
        <StationLink
          stationId={stationId}
          onPress={hasStarted && !isPicker ? openPicker : undefined}
        />
      </View>
      <PlanBadge onPress={hasStarted && route.name !== 'Plans' ? openPlans : undefined} />
      {trailingAction && <IconButton {...trailingAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
  },
  narrowBar: { gap: SPACING.small },
  texts: { flex: 1 },
});
