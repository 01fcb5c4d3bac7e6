import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { useLegalLinks } from '@/hooks/useLegalLinks';
import { useTranslation } from '@/hooks/useTranslation';

function LegalLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable role="link" onPress={onPress} style={styles.link}>
      <AppText variant="secondary" color="muted" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function LegalLinks() {
  const { translate } = useTranslation();
  const { openTerms, openPrivacyPolicy } = useLegalLinks();
  return (
    <View style={styles.row}>
      <LegalLink label={translate('account.terms')} onPress={openTerms} />
      <LegalLink label={translate('account.privacyPolicy')} onPress={openPrivacyPolicy} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: SIZES.touchTarget, justifyContent: 'center', paddingHorizontal: SPACING.gap },
  label: { textDecorationLine: 'underline' },
});
