import { FieldError } from '@/components/ui/FieldError';
import { useTranslation } from '@/hooks/useTranslation';
import type { ApiError } from '@/services/api/apiError';

import { describeRequestError, findServerFieldError } from './errorTexts';

/** Shows a failed request's error, unless it belongs beside a field. */
export function RequestError({ error }: { error: ApiError | null }) {
  const { translate } = useTranslation();
  if (!error || findServerFieldError(error)) return null;
  return <FieldError message={describeRequestError(translate, error)} />;
}
