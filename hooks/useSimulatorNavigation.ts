import { toSimulationForm } from '@/domain/simulationForm';
import type { SimulationSettings } from '@/domain/simulationSettings';
import { draftLoaded, newSimulationStarted } from '@/store/simulatorSlice';

import { useAppNavigation } from './useAppNavigation';
import { useAppDispatch } from './useRedux';
import { useToday } from './useToday';

type SourceSimulation = SimulationSettings & { id: string; stationId: string };

export interface SimulatorNavigation {
  startSimulation: () => void;
  /** Saving afterwards updates `simulation`. */
  editSimulation: (simulation: SourceSimulation) => void;
  /** Saving afterwards creates a new simulation. */
  duplicateSimulation: (simulation: SourceSimulation) => void;
}

/** The ways into the setup screen. */
export function useSimulatorNavigation(): SimulatorNavigation {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const today = useToday();

  function openCopy(simulation: SourceSimulation, savedSimulationId: string | null): void {
    const form = toSimulationForm(simulation, today);
    dispatch(draftLoaded({ form, stationId: simulation.stationId, savedSimulationId }));
    navigation.navigate('SimulatorSetup');
  }

  return {
    startSimulation: () => {
      dispatch(newSimulationStarted());
      navigation.navigate('SimulatorSetup');
    },
    editSimulation: (simulation) => openCopy(simulation, simulation.id),
    duplicateSimulation: (simulation) => openCopy(simulation, null),
  };
}
