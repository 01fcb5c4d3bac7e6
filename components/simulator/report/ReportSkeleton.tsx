import type { ReactElement } from 'react';

import { EqualColumns } from '@/components/ui/EqualColumns';
import { Skeleton } from '@/components/ui/Skeleton';
import { RADII, SPACING } from '@/constants/theme';

import { MIN_TILE_WIDTH } from './OutlookTiles';

/** The hero card, the totals, the two tiles and the cumulative chart. */
export function ReportSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={156} radius={RADII.card} />
      <Skeleton height={76} radius={RADII.card} />
      <EqualColumns minColumnWidth={MIN_TILE_WIDTH} gap={SPACING.gap}>
        <Skeleton height={92} radius={RADII.card} />
        <Skeleton height={92} radius={RADII.card} />
      </EqualColumns>
      <Skeleton height={300} radius={RADII.card} />
    </>
  );
}
