import { use } from 'react';

import { AdaptersContext } from '@/contexts/AdaptersContext';
import type { Adapters } from '@/services/adapters';

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters must be called inside AdaptersContext.');
  return adapters;
}
