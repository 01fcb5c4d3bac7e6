import { useEffect } from 'react';

import { UnconfirmedEmailNotice } from '@/components/account/UnconfirmedEmailNotice';
import { OpenPurchaseCard } from '@/components/plans/OpenPurchaseCard';
import { PlanOptions } from '@/components/plans/PlanOptions';
import { PlansFooter } from '@/components/plans/PlansFooter';
import { PlanStatus } from '@/components/plans/PlanStatus';
import { PrefectureSettings } from '@/components/plans/PrefectureSettings';
import { SubscriptionManagement } from '@/components/plans/SubscriptionManagement';
import { Screen } from '@/components/ui/Screen';
import { useAccess } from '@/hooks/useAccess';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { usePlanOffer } from '@/hooks/usePlanOffer';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useStation } from '@/hooks/useStation';
import { useTranslation } from '@/hooks/useTranslation';
import { isOpenOutcome, plansClosed } from '@/store/purchaseSlice';
import { refreshEntitlement } from '@/store/sessionThunks';
import { trackEvent } from '@/store/usageEventThunks';

export function PlansScreen({ route }: ScreenProps<'Plans'>) {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const { canUseStation } = useAccess();
  const outcome = useAppSelector((state) => state.purchase.outcome);
  const station = useStation(route.params?.stationId ?? null);
  const requestedStation = station?.isTrial ? null : station;
  const offer = usePlanOffer(requestedStation);
  const isUnlocked = requestedStation !== null && canUseStation(requestedStation);
  const { subscription } = offer;
  const isComplete =
    isUnlocked ||
    (!requestedStation && (outcome?.status === 'purchased' || outcome?.status === 'restored'));

  useEffect(() => {
    dispatch(trackEvent('plans_viewed'));
    void dispatch(refreshEntitlement());
    return () => void dispatch(plansClosed());
  }, [dispatch]);

  return (
    <Screen
      title={translate('plans.title')}
      onRefresh={() => dispatch(refreshEntitlement())}
      footer={
        !isOpenOutcome(outcome) && (
          <PlansFooter
            offer={offer}
            outcome={outcome}
            unlockedStation={isUnlocked ? requestedStation : null}
            isComplete={isComplete}
          />
        )
      }
    >
      {isOpenOutcome(outcome) ? (
        <OpenPurchaseCard status={outcome.status} />
      ) : (
        <>
          <PlanStatus lockedStation={isUnlocked ? null : requestedStation} />
          {subscription?.scope === 'prefecture' && (
            <PrefectureSettings suggestedCode={requestedStation?.prefectureCode ?? null} />
          )}
          {offer.planIds.length > 0 && !isComplete && <PlanOptions offer={offer} />}
          {subscription && <SubscriptionManagement store={subscription.store} />}
        </>
      )}
      <UnconfirmedEmailNotice />
    </Screen>
  );
}
