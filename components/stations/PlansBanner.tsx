import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/theme';
import { useAccess } from '@/hooks/useAccess';
import { useTranslation } from '@/hooks/useTranslation';

export function PlansBanner({ onPress }: { onPress: () => void }) {
  const { translate } = useTranslation();
  const { isPaid } = useAccess();
  return (
    <HeroCard onPress={onPress} style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color="onAccent">
          {translate(isPaid ? 'stations.upgradeTitle' : 'stations.plansTitle')}
        </AppText>
        <AppText variant="secondary" color="onAccent">
          {translate(isPaid ? 'stations.upgradeMessage' : 'stations.plansMessage')}
        </AppText>
      </View>
      <Icon icon={ArrowRight} color="onAccent" />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, marginTop: SPACING.gap },
  texts: { flex: 1 },
});
