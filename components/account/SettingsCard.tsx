import CreditCard from 'lucide-react-native/icons/credit-card';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useAccess } from '@/hooks/useAccess';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useTranslation } from '@/hooks/useTranslation';
import { LANGUAGE_NAMES } from '@/locales';
import { appearanceChanged, languageChanged } from '@/store/settingsSlice';

import { SettingRow } from './SettingRow';

export function SettingsCard() {
  const { translate } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { isPaid } = useAccess();
  const { language, appearance } = useAppSelector((state) => state.settings);

  return (
    <ListCard>
      <ListRow
        icon={CreditCard}
        title={translate(isPaid ? 'account.managePlan' : 'common.viewPlans')}
        onPress={() => navigation.navigate('Plans')}
      />
      <SettingRow
        icon={Languages}
        title={translate('account.language')}
        options={[
          { value: 'system', label: translate('account.followSystem') },
          { value: 'ja', label: LANGUAGE_NAMES.ja },
          { value: 'en', label: LANGUAGE_NAMES.en },
        ]}
        value={language}
        onChange={(value) => dispatch(languageChanged(value))}
      />
      <SettingRow
        icon={SunMoon}
        title={translate('account.appearance')}
        options={[
          { value: 'system', label: translate('account.followSystem'), icon: Smartphone },
          { value: 'light', label: translate('account.light'), icon: Sun },
          { value: 'dark', label: translate('account.dark'), icon: Moon },
        ]}
        value={appearance}
        onChange={(value) => dispatch(appearanceChanged(value))}
      />
    </ListCard>
  );
}
