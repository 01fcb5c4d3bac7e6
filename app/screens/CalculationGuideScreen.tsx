import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Info from 'lucide-react-native/icons/info';
import Sigma from 'lucide-react-native/icons/sigma';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { StyleSheet, View } from 'react-native';

import { BaseMethodExample } from '@/components/about/BaseMethodExample';
import { GuideSection } from '@/components/about/GuideSection';
import { AppText } from '@/components/ui/AppText';
import { HeroCard } from '@/components/ui/HeroCard';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';

const DAY_SOURCES = ['observed', 'filled', 'normal'] as const;

export function CalculationGuideScreen() {
  const { translate } = useTranslation();
  return (
    <Screen title={translate('about.guide.title')}>
      <HeroCard style={styles.intro}>
        <AppText role="heading" variant="title" color="onAccent">
          {translate('about.guide.introTitle')}
        </AppText>
        <AppText color="onAccent">{translate('about.guide.intro')}</AppText>
      </HeroCard>
      <GuideSection icon={Thermometer} title={translate('about.guide.sources.title')}>
        {DAY_SOURCES.map((source) => (
          <View key={source}>
            <AppText variant="secondaryStrong" color="accentText">
              {translate(`about.guide.sources.${source}Title`)}
            </AppText>
            <AppText>{translate(`about.guide.sources.${source}`)}</AppText>
          </View>
        ))}
      </GuideSection>
      <GuideSection
        icon={Sigma}
        title={translate('about.guide.base.title')}
        body={translate('about.guide.base.body')}
      >
        <BaseMethodExample />
      </GuideSection>
      <GuideSection
        icon={SlidersHorizontal}
        title={translate('about.guide.adjustments.title')}
        body={translate('about.guide.adjustments.body')}
      />
      <GuideSection
        icon={CalendarRange}
        title={translate('about.guide.range.title')}
        body={translate('about.guide.range.body')}
      />
      <GuideSection
        icon={Info}
        title={translate('about.guide.limits.title')}
        body={translate('about.guide.limits.body')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ intro: { gap: SPACING.small } });
