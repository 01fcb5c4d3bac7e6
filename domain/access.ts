export interface AccessEntitlement {
  scope: 'prefecture' | 'all';
  prefectureCodes: number[];
  status: 'active' | 'expired' | 'revoked';
}

export interface AccessStation {
  isTrial: boolean;
  prefectureCode: number;
}

export function isEntitlementActive(entitlement: AccessEntitlement | null): boolean {
  return entitlement?.status === 'active';
}

/** Mirrors the rule that the server enforces, for locks and for cached data. */
export function canUseStation(
  station: AccessStation,
  entitlement: AccessEntitlement | null,
): boolean {
  if (station.isTrial) return true;
  if (!entitlement || !isEntitlementActive(entitlement)) return false;
  return (
    entitlement.scope === 'all' || entitlement.prefectureCodes.includes(station.prefectureCode)
  );
}
