import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import type { SavedEntry } from '@/domain/savedSimulationList';
import { useAppDispatch } from '@/hooks/useRedux';
import { useTranslation } from '@/hooks/useTranslation';
import { updateSimulation } from '@/store/savedSimulations/editThunks';

import type { DetailSheetName } from './ActionRow';
import { NameSheet } from './NameSheet';
import { ReminderSheet } from './ReminderSheet';

interface DetailSheetsProps {
  entry: SavedEntry;
  openSheet: DetailSheetName | null;
  onClose: () => void;
  onDelete: () => void;
}

export function DetailSheets({ entry, openSheet, onClose, onDelete }: DetailSheetsProps) {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const { id, name } = entry.simulation;

  function renameSimulation(newName: string) {
    dispatch(updateSimulation(id, { name: newName }));
    onClose();
  }

  function confirmDeletion() {
    onClose();
    onDelete();
  }

  return (
    <>
      <ReminderSheet entry={entry} isVisible={openSheet === 'reminder'} onClose={onClose} />
      <NameSheet
        isVisible={openSheet === 'rename'}
        title={translate('saved.detail.rename')}
        confirmLabel={translate('saved.detail.renameConfirm')}
        initialName={name}
        onConfirm={renameSimulation}
        onClose={onClose}
      />
      <ConfirmationSheet
        isVisible={openSheet === 'delete'}
        title={translate('saved.detail.deleteTitle')}
        message={translate('saved.detail.deleteMessage', { name })}
        confirmLabel={translate('common.delete')}
        isDestructive
        onConfirm={confirmDeletion}
        onClose={onClose}
      />
    </>
  );
}
