import { useDeviceMonitor } from '@/hooks/useDeviceMonitor';
import { useEntitlementRetry } from '@/hooks/useEntitlementRetry';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { usePurchaseRecovery } from '@/hooks/usePurchaseRecovery';
import { useReminderScheduling } from '@/hooks/useReminderScheduling';
import { useSessionEndToast } from '@/hooks/useSessionEndToast';
import { useSimulationSync } from '@/hooks/useSimulationSync';
import { useStationCatalog } from '@/hooks/useStationCatalog';
import { useUsageEventUpload } from '@/hooks/useUsageEventUpload';

/** Work that goes on whichever screen is open. It renders nothing, so it re-renders no screen. */
export function BackgroundTasks(): null {
  useDeviceMonitor();
  useStationCatalog();
  useEntitlementRetry();
  useSessionEndToast();
  useSimulationSync();
  useReminderScheduling();
  usePurchaseRecovery();
  useLiveUpdates();
  useUsageEventUpload();
  return null;
}
