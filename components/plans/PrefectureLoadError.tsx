import { Notice } from '@/components/ui/Notice';
import { usePlanTexts } from '@/hooks/usePlanTexts';
import { useTranslation } from '@/hooks/useTranslation';

interface PrefectureLoadErrorProps {
  errorCode: string;
  isRetrying: boolean;
  onRetry: () => void;
}

/** Replaces a prefecture field whose options or value failed to load. */
export function PrefectureLoadError({ errorCode, isRetrying, onRetry }: PrefectureLoadErrorProps) {
  const { translate } = useTranslation();
  const { getErrorMessage } = usePlanTexts();
  return (
    <Notice
      tone="warning"
      title={translate('plans.prefecture.loadFailed')}
      message={getErrorMessage(errorCode)}
      action={{ label: translate('common.retry'), isBusy: isRetrying, onPress: onRetry }}
    />
  );
}
