import { useDeviceMonitor } from '@/hooks/useDeviceMonitor';
import { useSimulationSync } from '@/hooks/useSimulationSync';
import { useStationCatalog } from '@/hooks/useStationCatalog';
import { useUsageEventUpload } from '@/hooks/useUsageEventUpload';

/** Work that goes on whichever screen is open. It renders nothing, so it re-renders no screen. */
export function BackgroundTasks(): null {
  useDeviceMonitor();
  useStationCatalog();
  useSimulationSync();
  useUsageEventUpload();
  return null;
}
