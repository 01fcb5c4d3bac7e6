import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { EditableDetail } from '@/components/saved/EditableDetail';
import { ReadOnlyDetail } from '@/components/saved/ReadOnlyDetail';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { SavedEntry } from '@/domain/savedSimulationList';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/hooks/useTranslation';
import { deleteSimulation } from '@/store/savedSimulations/editThunks';
import { selectEntry } from '@/store/savedSimulations/selectors';

export function SimulationDetailScreen({ navigation, route }: ScreenProps<'SimulationDetail'>) {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { simulationId } = route.params;
  // Keeps the content on screen during the transition that follows a deletion.
  const [deletedEntry, setDeletedEntry] = useState<SavedEntry | null>(null);
  const entry = useAppSelector((state) => selectEntry(state, simulationId)) ?? deletedEntry;

  function deleteAndLeave() {
    setDeletedEntry(entry);
    dispatch(deleteSimulation(simulationId));
    showToast(translate('saved.detail.deleted'));
    navigation.popTo('Home');
  }

  if (!entry) {
    return (
      <Screen title={translate('saved.detail.title')}>
        <EmptyState
          icon={Trash}
          title={translate('saved.detail.missingTitle')}
          message={translate('saved.detail.missingMessage')}
          action={{
            label: translate('saved.detail.backToHome'),
            onPress: () => navigation.popTo('Home'),
          }}
        />
      </Screen>
    );
  }
  if (entry.readOnlyReason !== null)
    return <ReadOnlyDetail entry={entry} reason={entry.readOnlyReason} />;
  // A tapped reminder can replace simulationId while the screen is open.
  return <EditableDetail key={simulationId} entry={entry} onDelete={deleteAndLeave} />;
}
