import { useAppSelector } from './useRedux';
import { useCurrentStation } from './useStation';

/** The draft's own station, or else the current one. Null until the station list has been loaded. */
export function useSimulatorStationId(): string | null {
  const draftStationId = useAppSelector((state) => state.simulator.stationId);
  const currentStation = useCurrentStation();
  return draftStationId ?? currentStation?.id ?? null;
}
