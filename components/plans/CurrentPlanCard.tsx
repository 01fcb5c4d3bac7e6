import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { HeroCard } from '@/components/ui/HeroCard';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { usePlanTexts } from '@/hooks/usePlanTexts';
import { useTranslation } from '@/hooks/useTranslation';
import type { Entitlement } from '@/services/api/generated';

interface CurrentPlanCardProps {
  entitlement: Entitlement;
  caption: string;
}

export function CurrentPlanCard({ entitlement, caption }: CurrentPlanCardProps) {
  const { translate } = useTranslation();
  const { joinDetails } = useFormatters();
  const { formatPlanDate, getPrefectureName } = usePlanTexts();
  const { scope, status, prefectureCodes, expiresAt } = entitlement;
  const details = [
    ...(scope === 'prefecture' && prefectureCodes.length === 0
      ? [translate('plans.current.noPrefecture')]
      : prefectureCodes.map(getPrefectureName)),
    translate('plans.current.until', { date: formatPlanDate(expiresAt) }),
  ];

  return (
    <HeroCard style={styles.card}>
      <AppText variant="secondaryStrong" color="onAccent">
        {caption}
      </AppText>
      <AppText role="heading" variant="headline" color="onAccent">
        {translate(`plans.names.${scope}`)}
      </AppText>
      <View style={styles.status}>
        <Badge tone="hero" label={translate(`plans.current.statuses.${status}`)} />
        <AppText variant="secondary" color="onAccent" style={styles.details}>
          {joinDetails(details.filter(Boolean))}
        </AppText>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.tight, paddingVertical: 18 },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    marginTop: SPACING.tight,
  },
  details: { flex: 1 },
});
