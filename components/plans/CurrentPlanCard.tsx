import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { usePlanTexts } from '@/hooks/usePlanTexts';
import { useTranslation } from '@/hooks/useTranslation';
import type { Entitlement } from '@/services/api/generated';

import { PlanHeroCard } from './PlanHeroCard';

interface CurrentPlanCardProps {
  entitlement: Entitlement;
  caption: string;
}

export function CurrentPlanCard({ entitlement, caption }: CurrentPlanCardProps) {
  const { translate } = useTranslation();
  const { joinDetails } = useFormatters();
  const { formatPlanDate, getPrefectureName } = usePlanTexts();
  const isLargeText = useIsLargeText();
  const { scope, status, prefectureCodes, expiresAt } = entitlement;
  const isActive = status === 'active';
  const dateKey = isActive ? 'plans.current.until' : 'plans.current.endedOn';
  const details = [
    ...(scope === 'prefecture' && prefectureCodes.length === 0
      ? [translate('plans.current.noPrefecture')]
      : prefectureCodes.map(getPrefectureName)),
    // A refund ends the plan before `expiresAt`.
    status === 'revoked' ? '' : translate(dateKey, { date: formatPlanDate(expiresAt) }),
  ].filter(Boolean);

  return (
    <PlanHeroCard caption={caption} planName={translate(`plans.names.${scope}`)}>
      <View style={styles.status}>
        <Badge
          tone={isActive ? 'hero' : 'danger'}
          label={translate(`plans.current.statuses.${status}`)}
        />
        <AppText variant="secondary" color="onAccent" style={styles.details}>
          {isLargeText ? details.join('\n') : joinDetails(details)}
        </AppText>
      </View>
    </PlanHeroCard>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.small,
    marginTop: SPACING.tight,
  },
  details: { flexShrink: 1 },
});
