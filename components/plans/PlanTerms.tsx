import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/theme';
import { usePlanTexts } from '@/hooks/usePlanTexts';
import { useTranslation } from '@/hooks/useTranslation';

export function PlanTerms() {
  const { translate } = useTranslation();
  const { storeName } = usePlanTexts();
  return (
    <View style={styles.terms}>
      <AppText variant="caption" color="muted">
        {translate('plans.renewalTerms', { store: storeName })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ terms: { paddingHorizontal: SPACING.tight } });
