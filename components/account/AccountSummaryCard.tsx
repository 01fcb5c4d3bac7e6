import { StyleSheet } from 'react-native';

import { CurrentPlanCard } from '@/components/plans/CurrentPlanCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { SPACING } from '@/constants/theme';
import { useAccess } from '@/hooks/useAccess';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslation } from '@/hooks/useTranslation';
import { useUser } from '@/hooks/useUser';

export function AccountSummaryCard() {
  const { translate } = useTranslation();
  const navigation = useAppNavigation();
  const user = useUser();
  const { entitlement } = useAccess();
  if (user && entitlement)
    return <CurrentPlanCard entitlement={entitlement} caption={user.email} />;

  return (
    <HeroCard style={styles.card}>
      <AppText variant="secondaryStrong" color="onAccent">
        {user?.email ?? translate('account.trial.visitorCaption')}
      </AppText>
      <AppText role="heading" variant="headline" color="onAccent">
        {translate('account.trial.title')}
      </AppText>
      <AppText variant="secondary" color="onAccent">
        {translate(user ? 'account.trial.noPlanMessage' : 'account.trial.visitorMessage')}
      </AppText>
      {!user && (
        <Button
          variant="secondary"
          label={translate('welcome.signIn')}
          onPress={() => navigation.navigate('SignIn')}
          style={styles.button}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.tight, paddingVertical: 18 },
  button: { marginTop: SPACING.gap },
});
