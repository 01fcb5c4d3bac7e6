import { StyleSheet } from 'react-native';

import { CurrentPlanCard } from '@/components/plans/CurrentPlanCard';
import { PlanHeroCard } from '@/components/plans/PlanHeroCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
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
    <PlanHeroCard
      caption={user?.email ?? translate('account.trial.visitorCaption')}
      planName={translate('account.trial.title')}
    >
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
    </PlanHeroCard>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.gap },
});
