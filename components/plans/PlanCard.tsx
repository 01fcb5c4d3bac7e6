import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RadioIndicator } from '@/components/ui/RadioIndicator';
import { Skeleton } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { PlanId } from '@/domain/plans';
import { useFormatters } from '@/hooks/useFormatters';
import { createThemedStyles } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { playSelectionHaptic } from '@/utils/haptics';

/** At the default font scale. The price moves to its own line when the name has less room. */
const MIN_NAME_WIDTH = 120;

interface PlanCardProps {
  planId: PlanId;
  price: string | undefined;
  isPriceLoading: boolean;
  isSelected: boolean;
  onSelect: () => void;
  /** The plan's options. */
  children?: ReactNode;
}

export function PlanCard({
  planId,
  price,
  isPriceLoading,
  isSelected,
  onSelect,
  children,
}: PlanCardProps) {
  const styles = useStyles();
  const { translate } = useTranslation();
  const { joinDetails } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const name = translate(`plans.names.${planId}`);
  const description = translate(`plans.descriptions.${planId}`);
  const spokenPrice = price ? [translate('plans.yearlyPrice', { price })] : [];

  return (
    <Card style={[styles.card, isSelected && styles.selectedCard]}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={joinDetails([name, description, ...spokenPrice])}
        style={styles.header}
        onPress={() => {
          playSelectionHaptic();
          onSelect();
        }}
      >
        <RadioIndicator isSelected={isSelected} />
        <View style={styles.summary}>
          <View style={[styles.names, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
            <AppText variant="heading">{name}</AppText>
            <AppText variant="secondary" color="muted">
              {description}
            </AppText>
          </View>
          {isPriceLoading && <Skeleton width={80} height={24} />}
          {price !== undefined && (
            <View style={styles.price}>
              <AppText variant="statistic">{price}</AppText>
              <AppText variant="caption" color="muted">
                {translate('plans.perYear')}
              </AppText>
            </View>
          )}
        </View>
      </Touchable>
      {children ? <View style={styles.options}>{children}</View> : null}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Padding makes up for the thinner border, so that selecting a card moves nothing.
  card: { padding: 1 },
  selectedCard: { padding: 0, borderWidth: 2, borderColor: colors.accentText },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, padding: 14 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.tight,
  },
  names: { flexGrow: 1, flexShrink: 1 },
  price: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  options: { paddingHorizontal: 14, paddingBottom: 14 },
}));
