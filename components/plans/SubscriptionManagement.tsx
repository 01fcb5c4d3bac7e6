import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import type { StoreName } from '@/domain/plans';
import { useAdapters } from '@/hooks/useAdapters';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useTranslation } from '@/hooks/useTranslation';
import { SUBSCRIPTION_SETTINGS_URLS } from '@/services/billing/billing';

/** `store` is the store that bills the subscription. */
export function SubscriptionManagement({ store }: { store: StoreName }) {
  const { translate } = useTranslation();
  const { billing } = useAdapters();
  const openUrl = useOpenUrl();
  const storeName = translate(`plans.stores.${store}`);

  if (store !== billing.store) {
    return <Notice message={translate('plans.current.otherStore', { store: storeName })} />;
  }
  return (
    <ListCard>
      <ListRow
        icon={CreditCard}
        title={translate('plans.current.manage')}
        subtitle={translate('plans.current.manageIn', { store: storeName })}
        trailingIcon={ExternalLink}
        onPress={() => openUrl(SUBSCRIPTION_SETTINGS_URLS[store])}
      />
    </ListCard>
  );
}
