import User from 'lucide-react-native/icons/user';

import { HomeList } from '@/components/home/HomeList';
import { ResultRefresher } from '@/components/home/ResultRefresher';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useTranslation } from '@/hooks/useTranslation';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { translate } = useTranslation();
  return (
    <Screen
      variant="list"
      title={translate('home.title')}
      trailingAction={{
        icon: User,
        accessibilityLabel: translate('home.account'),
        onPress: () => navigation.navigate('Account'),
      }}
    >
      <HomeList />
      <ResultRefresher />
    </Screen>
  );
}
