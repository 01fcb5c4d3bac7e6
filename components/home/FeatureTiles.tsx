import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Sprout from 'lucide-react-native/icons/sprout';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconCircle } from '@/components/ui/IconCircle';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useSimulatorNavigation } from '@/hooks/useSimulatorNavigation';
import { useTranslation } from '@/hooks/useTranslation';

interface TileProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  isAccented?: boolean;
  onPress: () => void;
}

function Tile({ icon, title, subtitle, isAccented = false, onPress }: TileProps) {
  const isLargeText = useIsLargeText();
  const padding = useIsNarrow() && !isLargeText ? SPACING.gap : SPACING.gutter;
  const Container = isAccented ? HeroCard : Card;
  return (
    <Container onPress={onPress} accessibilityLabel={title} style={[styles.tile, { padding }]}>
      <IconCircle
        icon={icon}
        color={isAccented ? 'accent' : 'text'}
        backgroundColor={isAccented ? 'onAccent' : 'raised'}
      />
      <View>
        <AppText variant="heading" color={isAccented ? 'onAccent' : 'text'}>
          {title}
        </AppText>
        <AppText variant="secondary" color={isAccented ? 'onAccent' : 'muted'}>
          {subtitle}
        </AppText>
      </View>
    </Container>
  );
}

export function FeatureTiles() {
  const { translate } = useTranslation();
  const navigation = useAppNavigation();
  const { startSimulation } = useSimulatorNavigation();
  return (
    <EqualColumns gap={SPACING.gap} minColumnWidth={130}>
      <Tile
        icon={ChartLine}
        title={translate('home.search.title')}
        subtitle={translate('home.search.subtitle')}
        onPress={() => navigation.navigate('Search')}
      />
      <Tile
        icon={Sprout}
        title={translate('home.simulator.title')}
        subtitle={translate('home.simulator.subtitle')}
        isAccented
        onPress={startSimulation}
      />
    </EqualColumns>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 20 },
});
