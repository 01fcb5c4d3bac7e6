import type { SimulationRun } from '@/domain/simulationRun';
import type { SimulationReportState } from '@/hooks/useSimulationReport';

/** The props of a part of the report, which renders only once the run has loaded. */
export interface ReportPartProps {
  run: SimulationRun;
  report: SimulationReportState;
}
