import { refreshEntitlement } from '@/store/sessionThunks';

import { useAppDispatch, useAppSelector } from './useRedux';
import { useRetry } from './useRetry';

/** Asks for the entitlement until the server answers, so that a paying user is not left on the trial. */
export function useEntitlementRetry(): void {
  const dispatch = useAppDispatch();
  const failureCount = useAppSelector((state) => state.session.entitlementFailureCount);
  useRetry(failureCount, () => void dispatch(refreshEntitlement()));
}
