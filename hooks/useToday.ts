import type { IsoDate } from '@/domain/calendar';

import { useAppSelector } from './useRedux';

/** Today in Japan time. It rolls over while the app is open. */
export function useToday(): IsoDate {
  return useAppSelector((state) => state.device.today);
}
