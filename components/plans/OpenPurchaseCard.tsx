import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch } from '@/hooks/useRedux';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/hooks/useTranslation';
import { outcomeDismissed } from '@/store/purchaseSlice';
import { checkOpenPurchase } from '@/store/purchaseThunks';

/** Takes the place of the plans while a purchase is open, so that nobody pays twice. */
export function OpenPurchaseCard({ status }: { status: 'pending' | 'unconfirmed' }) {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isChecking, setIsChecking] = useState(false);
  const title = translate(`plans.awaiting.${status}Title`);
  useAnnouncement(title);

  async function checkAgain() {
    setIsChecking(true);
    const isStillOpen = await dispatch(checkOpenPurchase());
    setIsChecking(false);
    if (isStillOpen) showToast(translate('plans.awaiting.unchanged'));
  }

  return (
    <EmptyState
      icon={status === 'pending' ? Hourglass : CloudOff}
      title={title}
      message={translate(`plans.awaiting.${status}Message`)}
      action={{
        label: translate('plans.awaiting.check'),
        icon: RotateCw,
        isBusy: isChecking,
        onPress: () => void checkAgain(),
      }}
    >
      {/* The stores do not report a declined approval. */}
      {status === 'pending' && (
        <Button
          variant="text"
          isCompact
          label={translate('plans.awaiting.dismiss')}
          onPress={() => dispatch(outcomeDismissed())}
        />
      )}
    </EmptyState>
  );
}
