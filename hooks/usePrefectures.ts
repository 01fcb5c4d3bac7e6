import { useMemo } from 'react';

import { listPrefectures, type Prefecture } from '@/domain/prefectures';
import { selectCatalog } from '@/store/stationSelectors';

import { useAppSelector } from './useRedux';

/** Empty until the station list has been loaded. */
export function usePrefectures(): Prefecture[] {
  const catalog = useAppSelector(selectCatalog);
  return useMemo(() => (catalog ? listPrefectures(catalog) : []), [catalog]);
}
