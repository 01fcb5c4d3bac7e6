import type { ReactElement } from 'react';

import { SimulationResults } from '@/components/simulator/SimulationResults';
import { useAppSelector } from '@/hooks/useRedux';

/** Renders nothing once the session has ended and cleared the settings, while the stack is replaced. */
export function SimulatorResultsScreen(): ReactElement | null {
  const settings = useAppSelector((state) => state.simulator.submittedSettings);
  return settings && <SimulationResults settings={settings} />;
}
