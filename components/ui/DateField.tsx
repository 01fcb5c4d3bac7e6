import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';

import type { IsoDate } from '@/domain/calendar';
import { useAdapters } from '@/hooks/useAdapters';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import type { FieldProps } from './FieldFrame';
import { SelectField } from './SelectField';

interface DateFieldProps extends FieldProps {
  value: IsoDate;
  onChange: (date: IsoDate) => void;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  /** Shown instead of the date, such as "Today". */
  valueText?: string;
}

/** A value can be out of range after the limits change, and a picker would confirm it unchanged. */
function clampDate(date: IsoDate, minimumDate?: IsoDate, maximumDate?: IsoDate): IsoDate {
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  valueText,
  ...fieldProps
}: DateFieldProps) {
  const { DatePicker } = useAdapters();
  const { formatDate } = useFormatters();
  const isNarrow = useIsNarrow();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        {...fieldProps}
        valueText={valueText ?? formatDate(value)}
        icon={isNarrow ? null : Calendar}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={fieldProps.label}
          value={clampDate(value, minimumDate, maximumDate)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
