import { useState } from 'react';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { AppText } from '@/components/ui/AppText';
import { TextField } from '@/components/ui/TextField';
import {
  getNameLength,
  MAX_NAME_LENGTH,
  normalizeName,
  validateName,
} from '@/domain/savedSimulation';
import { useTranslation } from '@/hooks/useTranslation';

/** Well above the limit, so that a longer name gets its error instead of being cut silently. */
const MAX_INPUT_LENGTH = 400;

interface NameSheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  initialName: string;
  onConfirm: (name: string) => void;
  onClose: () => void;
}

/** Asks for a simulation's name. Text that was typed and not confirmed is there when it reopens. */
export function NameSheet({ initialName, onConfirm, ...sheetProps }: NameSheetProps) {
  const { translate } = useTranslation();
  const [typedName, setTypedName] = useState<string | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const name = typedName ?? initialName;
  const error = validateName(name);
  const isErrorShown = error === 'tooLong' || (error !== null && wasSubmitted);

  function submitName() {
    // The sheet still takes taps while it fades out.
    if (!sheetProps.isVisible) return;
    setWasSubmitted(error !== null);
    if (error !== null) return;
    onConfirm(normalizeName(name));
    setTypedName(null);
  }

  return (
    <ConfirmationSheet {...sheetProps} onConfirm={submitName}>
      <TextField
        label={translate('saved.name.label')}
        placeholder={translate('saved.name.placeholder')}
        value={name}
        onChangeText={setTypedName}
        onSubmitEditing={submitName}
        error={
          isErrorShown ? translate(`saved.name.${error}`, { limit: MAX_NAME_LENGTH }) : undefined
        }
        maxLength={MAX_INPUT_LENGTH}
        autoFocus
        returnKeyType="done"
        trailing={
          <AppText variant="caption" color={error === 'tooLong' ? 'danger' : 'muted'} isTabular>
            {`${getNameLength(name)}/${MAX_NAME_LENGTH}`}
          </AppText>
        }
      />
    </ConfirmationSheet>
  );
}
