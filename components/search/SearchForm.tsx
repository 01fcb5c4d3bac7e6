import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { FieldError } from '@/components/ui/FieldError';
import type { DateRange } from '@/domain/calendar';
import { MAX_SEARCH_DAYS, validateSearchRange } from '@/domain/searchRange';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useTranslation } from '@/hooks/useTranslation';
import { dataTypeChosen, draftRangeChanged } from '@/store/searchSlice';

import { DataTypeChips } from './DataTypeChips';
import { QuickRanges } from './QuickRanges';

interface SearchFormProps {
  range: DateRange;
  bounds: DateRange;
  onSubmit: (range: DateRange) => void;
}

const DATE_FIELDS = ['startDate', 'endDate'] as const;

export function SearchForm({ range, bounds, onSubmit }: SearchFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const { translate } = useTranslation();
  const { formatLongDate } = useFormatters();
  const dataType = useAppSelector((state) => state.search.dataType);
  const error = validateSearchRange(range, bounds);
  const errorParams = { firstDate: formatLongDate(bounds.startDate), maxDayCount: MAX_SEARCH_DAYS };

  return (
    <Card style={styles.card}>
      <DataTypeChips value={dataType} onChange={(value) => dispatch(dataTypeChosen(value))} />
      <EqualColumns>
        {DATE_FIELDS.map((field) => (
          <DateField
            key={field}
            label={translate(`search.${field}`)}
            value={range[field]}
            minimumDate={bounds.startDate}
            maximumDate={bounds.endDate}
            isInvalid={error?.field === field}
            onChange={(date) => dispatch(draftRangeChanged({ ...range, [field]: date }))}
          />
        ))}
      </EqualColumns>
      <FieldError message={error && translate(`search.rangeErrors.${error.code}`, errorParams)} />
      <QuickRanges range={range} bounds={bounds} onSelect={onSubmit} />
      <Button
        label={translate('search.fetch')}
        isDisabled={error !== null}
        onPress={() => onSubmit(range)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 } });
