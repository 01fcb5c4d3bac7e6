import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { RADII } from '@/constants/theme';
import { usePlanTexts } from '@/hooks/usePlanTexts';
import { useTranslation } from '@/hooks/useTranslation';
import { toApiError } from '@/services/api/apiError';
import { useGetPrefectureChoiceQuery } from '@/services/api/generated';

import { PrefectureChange } from './PrefectureChange';

const CARD_HEIGHT = 124;

export function PrefectureSettings({ suggestedCode }: { suggestedCode: number | null }) {
  const { translate } = useTranslation();
  const { getErrorMessage } = usePlanTexts();
  const { data, error, isFetching, refetch } = useGetPrefectureChoiceQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });

  if (data) return <PrefectureChange choice={data} suggestedCode={suggestedCode} />;
  if (!error) return <Skeleton height={CARD_HEIGHT} radius={RADII.card} />;
  return (
    <Notice
      tone="warning"
      title={translate('plans.prefecture.label')}
      message={getErrorMessage(toApiError(error).code)}
      action={{
        label: translate('common.retry'),
        isBusy: isFetching,
        onPress: () => void refetch(),
      }}
    />
  );
}
