import { Skeleton } from '@/components/ui/Skeleton';
import { RADII } from '@/constants/theme';
import { toApiError } from '@/services/api/apiError';
import { useGetPrefectureChoiceQuery } from '@/services/api/generated';

import { PrefectureChange } from './PrefectureChange';
import { PrefectureLoadError } from './PrefectureLoadError';

const CARD_HEIGHT = 124;

export function PrefectureSettings({ suggestedCode }: { suggestedCode: number | null }) {
  const { data, error, isFetching, refetch } = useGetPrefectureChoiceQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });

  if (data) return <PrefectureChange choice={data} suggestedCode={suggestedCode} />;
  if (!error) return <Skeleton height={CARD_HEIGHT} radius={RADII.card} />;
  return (
    <PrefectureLoadError
      errorCode={toApiError(error).code}
      isRetrying={isFetching}
      onRetry={() => void refetch()}
    />
  );
}
