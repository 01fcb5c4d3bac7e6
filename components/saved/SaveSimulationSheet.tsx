import type { SimulationRun } from '@/domain/simulationRun';
import type { SimulationSettings } from '@/domain/simulationSettings';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/hooks/useTranslation';
import { saveSimulation } from '@/store/savedSimulations/editThunks';
import { selectEntry } from '@/store/savedSimulations/selectors';

import { NameSheet } from './NameSheet';

interface SaveSimulationSheetProps {
  isVisible: boolean;
  settings: SimulationSettings;
  /** The run of `settings` that is on screen. */
  run: SimulationRun;
  /** The simulation that is being edited, or null for a new one. */
  savedSimulationId: string | null;
  /** Fills the field for a new simulation. */
  suggestedName?: string;
  onClose: () => void;
  onSaved: (simulationId: string) => void;
}

export function SaveSimulationSheet({
  isVisible,
  settings,
  run,
  savedSimulationId,
  suggestedName = '',
  onClose,
  onSaved,
}: SaveSimulationSheetProps) {
  const { translate } = useTranslation();
  const { formatMonthDay } = useFormatters();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const savedName = useAppSelector(
    (state) => selectEntry(state, savedSimulationId)?.simulation.name,
  );

  function saveWithName(name: string) {
    const simulationId = dispatch(
      saveSimulation({ name, settings, run, simulationId: savedSimulationId }),
    );
    showToast(translate('saved.save.done'));
    onClose();
    onSaved(simulationId);
  }

  return (
    <NameSheet
      isVisible={isVisible}
      title={translate(savedName === undefined ? 'saved.save.title' : 'saved.save.editTitle')}
      message={
        settings.isReferenceDateFixed
          ? translate('saved.save.fixedReference', {
              date: formatMonthDay(settings.referenceToday),
            })
          : translate('saved.save.followsToday')
      }
      confirmLabel={translate('saved.save.confirm')}
      initialName={savedName ?? suggestedName}
      onConfirm={saveWithName}
      onClose={onClose}
    />
  );
}
