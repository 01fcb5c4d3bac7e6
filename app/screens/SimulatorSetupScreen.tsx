import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { AdvancedCard } from '@/components/simulator/setup/AdvancedCard';
import { InputsCard } from '@/components/simulator/setup/InputsCard';
import { PatternCard } from '@/components/simulator/setup/PatternCard';
import { PresetCard } from '@/components/simulator/setup/PresetCard';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch } from '@/hooks/useRedux';
import { useSimulationForm } from '@/hooks/useSimulationForm';
import { useSimulatorStationId } from '@/hooks/useSimulatorStationId';
import { useTrackEvent } from '@/hooks/useTrackEvent';
import { useTranslation } from '@/hooks/useTranslation';
import { simulationSubmitted } from '@/store/simulatorSlice';

export function SimulatorSetupScreen(): ReactElement {
  const { translate } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const trackEvent = useTrackEvent();
  const stationId = useSimulatorStationId();
  const formState = useSimulationForm();
  const { form, settings, updateForm } = formState;

  function submitForm(): void {
    if (!settings) return;
    Keyboard.dismiss();
    dispatch(simulationSubmitted({ settings, stationId }));
    trackEvent('simulation_run', { pattern: settings.pattern });
    navigation.navigate('SimulatorResults');
  }

  return (
    <Screen
      variant="form"
      title={translate('simulator.title')}
      stationId={stationId ?? undefined}
      footer={
        <Button label={translate('simulator.run')} isDisabled={!settings} onPress={submitForm} />
      }
    >
      <PresetCard {...formState} />
      <PatternCard value={form.pattern} onChange={(pattern) => updateForm({ pattern })} />
      <InputsCard {...formState} />
      <AdvancedCard {...formState} />
    </Screen>
  );
}
