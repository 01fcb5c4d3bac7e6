import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Paragraph } from '@/components/ui/Paragraph';
import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { ScreenBackground } from '@/components/ui/ScreenBackground';
import { SPACING } from '@/constants/theme';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useTranslation } from '@/hooks/useTranslation';

/** Has no top bar, because the navigator and the station data may be what failed. */
export function CrashView({ onRestart }: { onRestart: () => void }) {
  const { translate } = useTranslation();
  const contentPadding = useContentPadding(false);
  return (
    <ScreenBackground>
      <ScrollView contentContainerStyle={[styles.content, contentPadding]}>
        <View role="alert" style={styles.message}>
          <IconCircle icon={CloudLightning} size={72} />
          <AppText role="heading" variant="title" align="center">
            {translate('crash.title')}
          </AppText>
          <Paragraph color="muted" align="center">
            {translate('crash.message')}
          </Paragraph>
        </View>
        <AppText variant="caption" color="muted" align="center">
          {translate('crash.reportNote')}
        </AppText>
        <Button label={translate('crash.restart')} icon={RotateCw} onPress={onRestart} />
      </ScrollView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gap },
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.gap },
});
