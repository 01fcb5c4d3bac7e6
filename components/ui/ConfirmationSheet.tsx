import { useTranslation } from '@/hooks/useTranslation';

import { Button } from './Button';
import { EqualColumns } from './EqualColumns';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmationSheetProps extends Omit<SheetProps, 'footer'> {
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  isBusy?: boolean;
}

/** A sheet with Cancel and a confirming button. Fields go in `children`. */
export function ConfirmationSheet({
  confirmLabel,
  onConfirm,
  cancelLabel,
  isDestructive = false,
  isConfirmDisabled,
  isBusy,
  ...sheetProps
}: ConfirmationSheetProps) {
  const { translate } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <EqualColumns>
          <Button
            variant="secondary"
            label={cancelLabel ?? translate('common.cancel')}
            onPress={sheetProps.onClose}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
            isDisabled={isConfirmDisabled}
            isBusy={isBusy}
          />
        </EqualColumns>
      }
    />
  );
}
