import Languages from 'lucide-react-native/icons/languages';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, LINE_HEIGHT_EPSILON } from '@/components/ui/AppText';
import { Paragraph } from '@/components/ui/Paragraph';
import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch } from '@/hooks/useRedux';
import { useTrackEvent } from '@/hooks/useTrackEvent';
import { useTranslation } from '@/hooks/useTranslation';
import { LANGUAGE_NAMES } from '@/locales';
import { trialStarted } from '@/store/sessionSlice';
import { languageChanged } from '@/store/settingsSlice';

import { GrowthIllustration } from './GrowthIllustration';

const LANGUAGE_OPTIONS = (['ja', 'en'] as const).map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export function WelcomeContent() {
  const { translate, language } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const trackEvent = useTrackEvent();
  const insets = useSafeAreaInsets();
  const [isLanguageSheetVisible, setIsLanguageSheetVisible] = useState(false);

  function startTrial() {
    dispatch(trialStarted());
    trackEvent('trial_started');
  }

  return (
    <Screen
      variant="list"
      title={translate('common.appName')}
      logo={<IconCircle icon={Sprout} color="onAccent" backgroundColor="accent" />}
      trailingAction={{
        icon: Languages,
        accessibilityLabel: translate('welcome.language'),
        onPress: () => setIsLanguageSheetVisible(true),
      }}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.gutter }]}
      >
        <GrowthIllustration />
        <View style={styles.texts}>
          <AppText
            role="heading"
            variant="headline"
            maxFontSizeMultiplier={1.4}
            style={styles.headline}
          >
            {translate('welcome.headline')}
          </AppText>
          <Paragraph color="muted">{translate('welcome.message')}</Paragraph>
        </View>
        <View style={styles.actions}>
          <Button label={translate('welcome.startTrial')} onPress={startTrial} />
          <Button
            variant="secondary"
            label={translate('welcome.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </View>
      </ScrollView>
      <OptionSheet
        isVisible={isLanguageSheetVisible}
        onClose={() => setIsLanguageSheetVisible(false)}
        title={translate('welcome.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={(value) => dispatch(languageChanged(value))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.large, paddingHorizontal: 20, paddingTop: SPACING.gutter },
  texts: { flexGrow: 1, gap: SPACING.gap },
  headline: { fontSize: 33, lineHeight: 43 + LINE_HEIGHT_EPSILON },
  actions: { gap: SPACING.gap },
});
