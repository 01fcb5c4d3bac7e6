import { useMemo } from 'react';

import { type AccessStation, canUseStation, isEntitlementActive } from '@/domain/access';
import type { Entitlement } from '@/services/api/generated';

import { useAppSelector } from './useRedux';

export interface Access {
  entitlement: Entitlement | null;
  isPaid: boolean;
  canUseStation: (station: AccessStation) => boolean;
}

export function useAccess(): Access {
  const entitlement = useAppSelector((state) => state.session.entitlement);
  return useMemo(
    () => ({
      entitlement,
      isPaid: isEntitlementActive(entitlement),
      canUseStation: (station) => canUseStation(station, entitlement),
    }),
    [entitlement],
  );
}
