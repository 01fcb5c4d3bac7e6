import MapPin from 'lucide-react-native/icons/map-pin';

import { Button } from '@/components/ui/Button';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import type { PlanOffer } from '@/hooks/usePlanOffer';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useTranslation } from '@/hooks/useTranslation';
import { useUser } from '@/hooks/useUser';
import type { Station } from '@/services/api/generated';
import type { ClosedOutcome } from '@/store/purchaseSlice';
import { buyPlan, restorePurchases } from '@/store/purchaseThunks';
import { chooseStation } from '@/store/sessionThunks';

import { OutcomeNote } from './OutcomeNote';

/** The screens between a locked station's tap and its purchase. */
const STATION_CHOICE_ROUTES = ['StationPicker', 'RegionStations', 'Plans'];

interface PlansFooterProps {
  offer: PlanOffer;
  outcome: ClosedOutcome | null;
  /** The station that the user asked for, once the plan opens it. */
  unlockedStation: Station | null;
  /** True when the user has got what they came for. */
  isComplete: boolean;
}

export function PlansFooter({ offer, outcome, unlockedStation, isComplete }: PlansFooterProps) {
  const { translate } = useTranslation();
  const { formatName } = useFormatters();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const operation = useAppSelector((state) => state.purchase.operation);

  /** Finishes the choice that the lock interrupted, and returns to the screen that asked for it. */
  function openStation(station: Station) {
    if (!navigation.isFocused()) return;
    const routeNames = navigation.getState().routes.map((route) => route.name);
    const popCount = routeNames
      .reverse()
      .findIndex((name) => !STATION_CHOICE_ROUTES.includes(name));
    dispatch(chooseStation(station.id));
    navigation.pop(popCount);
  }

  function renderMainButton() {
    if (unlockedStation) {
      return (
        <Button
          icon={MapPin}
          label={translate('plans.openStation', { station: formatName(unlockedStation) })}
          onPress={() => openStation(unlockedStation)}
        />
      );
    }
    if (isComplete) return <Button label={translate('common.done')} onPress={navigation.goBack} />;
    if (!user) {
      return (
        <Button
          label={translate('plans.signInToBuy')}
          onPress={() => navigation.navigate('SignIn')}
        />
      );
    }
    if (!offer.selectedPlanId) return null;
    const { order } = offer;
    const price = offer.prices?.[offer.selectedPlanId];
    const labelKey = offer.subscription ? 'plans.upgrade' : 'plans.buy';
    return (
      <Button
        label={price ? translate(labelKey, { price }) : translate('plans.buyWithoutPrice')}
        isDisabled={!price || !order || operation === 'restore'}
        isBusy={operation === 'buy'}
        onPress={() => order && void dispatch(buyPlan(order))}
      />
    );
  }

  return (
    <>
      {outcome && <OutcomeNote outcome={outcome} />}
      {renderMainButton()}
      {!isComplete && (
        <Button
          variant="text"
          label={translate('plans.restore')}
          isDisabled={operation === 'buy'}
          isBusy={operation === 'restore'}
          onPress={() => (user ? void dispatch(restorePurchases()) : navigation.navigate('SignIn'))}
        />
      )}
    </>
  );
}
