import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { CredentialsCard } from '@/components/account/CredentialsCard';
import { FormFooter } from '@/components/account/FormFooter';
import { FormHeadline } from '@/components/account/FormHeadline';
import { LegalLinks } from '@/components/account/LegalLinks';
import { useCredentialsForm } from '@/components/account/useCredentialsForm';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/hooks/useTranslation';
import { signIn, signUp } from '@/store/accountThunks';

const MODES = ['signIn', 'signUp'] as const;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { translate } = useTranslation();
  const showToast = useToast();
  const [mode, setMode] = useState<(typeof MODES)[number]>('signIn');
  const form = useCredentialsForm(['email', 'password']);
  const isSignUp = mode === 'signUp';

  async function handleSubmit() {
    const credentials = { email: form.email.value, password: form.password.value };
    if (!(await form.submit(isSignUp ? signUp(credentials) : signIn(credentials)))) return;
    Keyboard.dismiss();
    showToast(translate(`account.${mode}.done`));
    // When opened from Welcome, this screen has already been replaced by Home.
    if (!navigation.isFocused()) return;
    if (navigation.getState().routes.at(-2)?.name === 'Plans') navigation.goBack();
    else navigation.popToTop();
  }

  return (
    <Screen
      variant="form"
      title={translate(`account.${mode}.title`)}
      footer={
        <FormFooter
          form={form}
          submitLabel={translate(`account.${mode}.submit`)}
          onSubmit={() => void handleSubmit()}
        />
      }
    >
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: translate(`account.${value}.title`) }))}
        value={mode}
        onChange={(value) => {
          form.clearErrors();
          setMode(value);
        }}
      />
      <FormHeadline title={translate(`account.${mode}.headline`)} />
      <CredentialsCard
        email={form.email}
        password={form.password}
        isNewPassword={isSignUp}
        onSubmit={() => void handleSubmit()}
      />
      {isSignUp ? (
        <View>
          <AppText variant="secondary" color="muted" align="center">
            {translate('account.signUp.agreement')}
          </AppText>
          <LegalLinks />
        </View>
      ) : (
        <Button
          variant="text"
          label={translate('account.signIn.forgotPassword')}
          onPress={() => {
            form.clearErrors();
            navigation.navigate('PasswordReset');
          }}
        />
      )}
    </Screen>
  );
}
