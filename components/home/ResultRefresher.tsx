import { useAppSelector } from '@/hooks/useRedux';
import { useResultRefresh } from '@/hooks/useResultRefresh';
import { selectRunnableSimulations } from '@/store/savedSimulations/selectors';

/** Keeps every stored result current. It renders nothing, so a download re-renders no list. */
export function ResultRefresher(): null {
  useResultRefresh(useAppSelector(selectRunnableSimulations));
  return null;
}
