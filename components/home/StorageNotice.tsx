import { Notice } from '@/components/ui/Notice';
import { useAppSelector } from '@/hooks/useRedux';
import { useTranslation } from '@/hooks/useTranslation';

/** Says why changes cannot be kept on this phone. Renders nothing while they can. */
export function StorageNotice() {
  const { translate } = useTranslation();
  const isUnreadable = useAppSelector((state) => state.device.isStorageUnreadable);
  const isFull = useAppSelector((state) => state.device.isStorageFull);
  if (!isUnreadable && !isFull) return null;

  return (
    <Notice
      tone="error"
      message={translate(isUnreadable ? 'home.sync.storageUnreadable' : 'home.sync.storageFull')}
    />
  );
}
