import { StationPicker } from '@/components/stations/StationPicker';
import type { ScreenProps } from '@/hooks/useAppNavigation';

export function RegionStationsScreen({ route }: ScreenProps<'RegionStations'>) {
  return <StationPicker {...route.params} />;
}
