import type { IsoDate } from '@/domain/calendar';
import { getLastPastDate } from '@/domain/observationCoverage';
import type { SavedSimulation } from '@/domain/savedSimulation';
import { getSettingsKey } from '@/domain/savedSimulationSnapshot';
import { getDownloadRange } from '@/domain/simulationRun';
import { toSimulationInput } from '@/domain/simulationSettings';
import {
  createMeansResource,
  getResourceKey,
  listObservationResources,
  type WeatherResource,
} from '@/services/weather/resources';

type ResourceOfKind<Kind> = Extract<WeatherResource, { kind: Kind }>;

/** One saved simulation with the downloads that its re-run reads. */
export interface RefreshJob {
  simulation: SavedSimulation;
  settingsKey: string;
  normalsResource: ResourceOfKind<'normals'>;
  yearResources: ResourceOfKind<'observations'>[];
  historyResource: ResourceOfKind<'means'>;
}

export function createRefreshJob(simulation: SavedSimulation, today: IsoDate): RefreshJob {
  const { stationId } = simulation;
  const input = toSimulationInput(simulation, today);
  const lastHistoryDate = getLastPastDate(input.referenceToday, today);
  return {
    simulation,
    settingsKey: getSettingsKey(simulation),
    normalsResource: { kind: 'normals', stationId },
    yearResources: listObservationResources(stationId, getDownloadRange(input, today)),
    historyResource: createMeansResource(stationId, lastHistoryDate),
  };
}

/** Each download once. The histories come last, because no date waits for them. */
export function listJobResources(
  jobs: readonly RefreshJob[],
): ResourceOfKind<'normals' | 'observations' | 'means'>[] {
  const resources = [
    ...jobs.flatMap((job) => [job.normalsResource, ...job.yearResources]),
    ...jobs.map((job) => job.historyResource),
  ];
  return [...new Map(resources.map((resource) => [getResourceKey(resource), resource])).values()];
}
