import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';

import { SimulationReport } from '@/components/simulator/SimulationReport';
import { Button } from '@/components/ui/Button';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { SavedEntry } from '@/domain/savedSimulationList';
import { useAppDispatch } from '@/hooks/useRedux';
import { useSimulationExport } from '@/hooks/useSimulationExport';
import { useSimulationReport } from '@/hooks/useSimulationReport';
import { useSimulatorNavigation } from '@/hooks/useSimulatorNavigation';
import { useTranslation } from '@/hooks/useTranslation';
import { useUser } from '@/hooks/useUser';
import { uploadTrialSimulations } from '@/store/savedSimulations/editThunks';

import { ActionRow, type DetailSheetName } from './ActionRow';
import { DetailSheets } from './DetailSheets';
import { LastResult } from './LastResult';
import { MovementNotice } from './MovementNotice';
import { RerunButton } from './RerunButton';
import { SimulationName } from './SimulationName';
import { useLastViewedResult } from './useLastViewedResult';

export function EditableDetail({ entry, onDelete }: { entry: SavedEntry; onDelete: () => void }) {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const { editSimulation } = useSimulatorNavigation();
  const { simulation } = entry;
  const report = useSimulationReport(simulation.stationId, simulation, true);
  const exportAction = useSimulationExport(report, simulation.name);
  const previousResult = useLastViewedResult(entry);
  const isUploadable = useUser() !== null && entry.isDeviceOnly;
  const [openSheet, setOpenSheet] = useState<DetailSheetName | null>(null);
  const isRunUnavailable = report.state.status !== 'ready' && report.state.status !== 'loading';

  const header = (
    <>
      <SimulationName name={simulation.name} />
      {isRunUnavailable && <LastResult entry={entry} />}
    </>
  );
  const belowAnswer = (
    <>
      <MovementNotice entry={entry} previousResult={previousResult} />
      <ActionRow simulation={simulation} onOpenSheet={setOpenSheet} />
      {isUploadable && (
        <Notice
          icon={Smartphone}
          message={translate('saved.detail.uploadHint')}
          action={{
            label: translate('saved.detail.upload'),
            onPress: () => dispatch(uploadTrialSimulations([simulation])),
          }}
        />
      )}
    </>
  );

  return (
    <Screen
      variant="list"
      title={translate('saved.detail.title')}
      stationId={simulation.stationId}
      trailingAction={exportAction}
      footer={
        <EqualColumns>
          <Button
            variant="secondary"
            label={translate('saved.detail.edit')}
            onPress={() => editSimulation(simulation)}
          />
          <RerunButton report={report} stationId={simulation.stationId} />
        </EqualColumns>
      }
    >
      <SimulationReport report={report} header={header} belowAnswer={belowAnswer} />
      <DetailSheets
        entry={entry}
        openSheet={openSheet}
        onClose={() => setOpenSheet(null)}
        onDelete={onDelete}
      />
    </Screen>
  );
}
