import { useAppSelector } from '@/hooks/useRedux';
import { useResultRefresh } from '@/hooks/useResultRefresh';
import { selectRunnableSimulations } from '@/store/savedSimulations/selectors';

/**
 * Keeps every stored result current, also for the screens above Home, which stays mounted at the
 * root of the stack. It renders nothing, so a download re-renders no list.
 */
export function ResultRefresher(): null {
  useResultRefresh(useAppSelector(selectRunnableSimulations));
  return null;
}
