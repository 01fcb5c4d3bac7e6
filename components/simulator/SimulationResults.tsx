import Bookmark from 'lucide-react-native/icons/bookmark';
import { type ReactElement, useState } from 'react';

import { SaveSimulationSheet } from '@/components/saved/SaveSimulationSheet';
import { Button } from '@/components/ui/Button';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { Screen } from '@/components/ui/Screen';
import { findPreset } from '@/domain/presets';
import type { SimulationSettings } from '@/domain/simulationSettings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOpenPlansWhenLocked } from '@/hooks/useOpenPlansWhenLocked';
import { useAppSelector } from '@/hooks/useRedux';
import { useSimulationExport } from '@/hooks/useSimulationExport';
import { useSimulationReport } from '@/hooks/useSimulationReport';
import { useSimulatorStationId } from '@/hooks/useSimulatorStationId';
import { useTranslation } from '@/hooks/useTranslation';
import { getLoadedData } from '@/services/loadState';

import { SimulationReport } from './SimulationReport';

/** The report of settings that were just run, with Edit, Save and export. */
export function SimulationResults({ settings }: { settings: SimulationSettings }): ReactElement {
  const { translate } = useTranslation();
  const navigation = useAppNavigation();
  const stationId = useSimulatorStationId();
  const savedSimulationId = useAppSelector((state) => state.simulator.savedSimulationId);
  const [isFallbackAllowed, setIsFallbackAllowed] = useState(false);
  const [isSaveSheetVisible, setIsSaveSheetVisible] = useState(false);
  const report = useSimulationReport(stationId, settings, isFallbackAllowed);
  const exportAction = useSimulationExport(report);
  useOpenPlansWhenLocked(report.state, stationId, settings);
  const run = getLoadedData(report.state);
  const preset = findPreset(settings.presetId);

  function leaveAfterSave(simulationId: string): void {
    if (simulationId === savedSimulationId) navigation.popTo('SimulationDetail', { simulationId });
    else navigation.popToTop();
  }

  return (
    <Screen
      variant="list"
      title={translate('results.title')}
      stationId={stationId ?? undefined}
      trailingAction={exportAction}
      footer={
        <EqualColumns>
          <Button
            variant="secondary"
            label={translate('results.edit')}
            onPress={() => navigation.goBack()}
          />
          <Button
            icon={Bookmark}
            label={translate('results.save')}
            isDisabled={run === null}
            onPress={() => setIsSaveSheetVisible(true)}
          />
        </EqualColumns>
      }
    >
      <SimulationReport report={report} onAllowFallback={() => setIsFallbackAllowed(true)} />
      {run && (
        <SaveSimulationSheet
          isVisible={isSaveSheetVisible}
          settings={settings}
          run={run}
          savedSimulationId={savedSimulationId}
          suggestedName={preset ? translate(`simulator.presets.crops.${preset.crop}`) : undefined}
          onClose={() => setIsSaveSheetVisible(false)}
          onSaved={leaveAfterSave}
        />
      )}
    </Screen>
  );
}
