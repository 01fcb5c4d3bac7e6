import { StyleSheet, View } from 'react-native';

import { LegalLinks } from '@/components/account/LegalLinks';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Skeleton } from '@/components/ui/Skeleton';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import type { PlanOffer } from '@/hooks/usePlanOffer';
import { usePlanTexts } from '@/hooks/usePlanTexts';
import { useStationCatalog } from '@/hooks/useStationCatalog';
import { useTranslation } from '@/hooks/useTranslation';

import { PlanCard } from './PlanCard';
import { PrefectureField } from './PrefectureField';
import { PrefectureLoadError } from './PrefectureLoadError';

export function PlanOptions({ offer }: { offer: PlanOffer }) {
  const { translate } = useTranslation();
  const { storeName } = usePlanTexts();
  const catalogState = useStationCatalog();
  function renderPrefectureField() {
    if (catalogState.status === 'loading')
      return <Skeleton height={SIZES.field} radius={RADII.field} />;
    if (catalogState.status === 'ready') {
      return (
        <PrefectureField
          label={translate('plans.prefecture.label')}
          value={offer.prefectureCode}
          onChange={offer.selectPrefecture}
        />
      );
    }
    return (
      <PrefectureLoadError
        errorCode={catalogState.status === 'error' ? catalogState.error.code : 'offline'}
        isRetrying={catalogState.isFetching}
        onRetry={() => void catalogState.retry()}
      />
    );
  }

  return (
    <>
      {offer.subscription && <SectionHeading title={translate('plans.upgradeHeading')} />}
      {offer.hasFailed && (
        <Notice
          tone="warning"
          title={translate('plans.pricesFailedTitle')}
          message={translate('plans.pricesFailed', { store: storeName })}
          action={{ label: translate('common.retry'), onPress: offer.retry }}
        />
      )}
      <View role="radiogroup" aria-label={translate('plans.title')} style={styles.cards}>
        {offer.planIds.map((planId) => (
          <PlanCard
            key={planId}
            planId={planId}
            price={offer.prices?.[planId]}
            isPriceLoading={!offer.prices && !offer.hasFailed}
            isSelected={planId === offer.selectedPlanId}
            onSelect={() => offer.selectPlan(planId)}
          >
            {planId === 'prefecture' && planId === offer.selectedPlanId && renderPrefectureField()}
          </PlanCard>
        ))}
      </View>
      <View style={styles.terms}>
        {offer.subscription && (
          <AppText variant="caption" color="muted">
            {translate('plans.upgradeTerms')}
          </AppText>
        )}
        <AppText variant="caption" color="muted">
          {translate('plans.renewalTerms', { store: storeName })}
        </AppText>
        <LegalLinks />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.gap },
  terms: { gap: SPACING.tight, paddingHorizontal: SPACING.tight },
});
