import { useResultRefresh } from '@/hooks/useResultRefresh';

/**
 * Keeps every stored result current, also for the screens above Home, which stays mounted at the
 * root of the stack. It renders nothing, so a download re-renders no list.
 */
export function ResultRefresher(): null {
  useResultRefresh();
  return null;
}
