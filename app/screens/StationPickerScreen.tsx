import { StationPicker } from '@/components/stations/StationPicker';
import type { ScreenProps } from '@/hooks/useAppNavigation';

export function StationPickerScreen({ route }: ScreenProps<'StationPicker'>) {
  return <StationPicker {...route.params} />;
}
