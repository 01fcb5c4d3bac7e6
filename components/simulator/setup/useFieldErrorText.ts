import type { FieldError, NumberFieldName } from '@/domain/simulationForm';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

type FieldName = NumberFieldName | 'endDate' | 'elevation';

/** Returns a function that words a field's error, naming the field. */
export function useFieldErrorText(): (field: FieldName, error: FieldError | null) => string | null {
  const { translate } = useTranslation();
  const { formatCompactNumber } = useFormatters();
  return (field, error) =>
    error &&
    translate(`simulator.errors.${error.code}`, {
      field: translate(`simulator.fieldNames.${field}`),
      limit: 'limit' in error ? formatCompactNumber(error.limit) : '',
    });
}
