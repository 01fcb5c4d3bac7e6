import type { UserProfile } from '@/services/api/generated';

import { useAppSelector } from './useRedux';

/** The signed-in user, or null for a trial visitor. */
export function useUser(): UserProfile | null {
  return useAppSelector((state) => state.session.user);
}
