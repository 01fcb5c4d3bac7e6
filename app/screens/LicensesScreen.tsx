import { LicenseList } from '@/components/about/LicenseList';
import { Screen } from '@/components/ui/Screen';
import { useTranslation } from '@/hooks/useTranslation';

export function LicensesScreen() {
  const { translate } = useTranslation();
  return (
    <Screen variant="list" title={translate('about.licenses.title')}>
      <LicenseList />
    </Screen>
  );
}
