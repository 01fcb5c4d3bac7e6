import BookOpen from 'lucide-react-native/icons/book-open';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLegalLinks } from '@/hooks/useLegalLinks';
import { useTranslation } from '@/hooks/useTranslation';

export function AboutCard() {
  const { translate } = useTranslation();
  const navigation = useAppNavigation();
  const { openTerms, openPrivacyPolicy } = useLegalLinks();
  return (
    <ListCard>
      <ListRow
        icon={BookOpen}
        title={translate('about.guide.title')}
        onPress={() => navigation.navigate('CalculationGuide')}
      />
      <ListRow
        icon={FileText}
        title={translate('account.terms')}
        trailingIcon={ExternalLink}
        onPress={openTerms}
      />
      <ListRow
        icon={ShieldCheck}
        title={translate('account.privacyPolicy')}
        trailingIcon={ExternalLink}
        onPress={openPrivacyPolicy}
      />
      <ListRow
        icon={Scale}
        title={translate('about.licenses.title')}
        onPress={() => navigation.navigate('Licenses')}
      />
    </ListCard>
  );
}
