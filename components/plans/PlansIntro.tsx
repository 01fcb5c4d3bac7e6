import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LeadingIcon } from '@/components/ui/LeadingIcon';
import { SPACING } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';

const BENEFITS = ['stations', 'plots'] as const;

export function PlansIntro() {
  const { translate } = useTranslation();
  return (
    <View style={styles.intro}>
      <AppText role="heading" variant="headline" style={styles.headline}>
        {translate('plans.headline')}
      </AppText>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <LeadingIcon textVariant="body" icon={Check} size={18} color="accentText" />
          <AppText style={styles.benefitText}>{translate(`plans.benefits.${benefit}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 6, padding: SPACING.tight },
  headline: { marginBottom: SPACING.tight },
  benefit: { flexDirection: 'row', gap: SPACING.small },
  benefitText: { flex: 1 },
});
