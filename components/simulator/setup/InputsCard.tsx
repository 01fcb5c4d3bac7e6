import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { FieldError } from '@/components/ui/FieldError';
import { NumberField } from '@/components/ui/NumberField';
import { SPACING } from '@/constants/theme';
import { findPreset } from '@/domain/presets';
import { SELECTABLE_DATES } from '@/domain/simulationForm';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { SimulationFormState } from '@/hooks/useSimulationForm';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';

import { FieldHint } from './FieldHint';
import { useFieldErrorText } from './useFieldErrorText';

const DATE_LIMITS = {
  minimumDate: SELECTABLE_DATES.startDate,
  maximumDate: SELECTABLE_DATES.endDate,
};

/** The two inputs of the chosen pattern, the base and the reference date. */
export function InputsCard({ form, errors, updateForm }: SimulationFormState): ReactElement {
  const { translate } = useTranslation();
  const { formatMonthDay } = useFormatters();
  const formatError = useFieldErrorText();
  const today = useToday();
  // Large text stacks the fields, which puts the reference date between the base and the row's end.
  const isLargeText = useIsLargeText();
  const baseError = formatError('base', errors.base);
  const { pattern, fixedReferenceDate } = form;
  const startEvent = findPreset(form.presetId)?.startEvent;
  // "1 January" would be a wrong label as soon as the user picks another date.
  const startLabel = translate(
    startEvent && startEvent !== 'newYear'
      ? `simulator.presets.startEvents.${startEvent}`
      : 'simulator.fields.startDate',
  );

  return (
    <Card style={styles.card}>
      <EqualColumns>
        {pattern !== 3 && (
          <DateField
            {...DATE_LIMITS}
            label={startLabel}
            value={form.startDate}
            onChange={(startDate) => updateForm({ startDate })}
          />
        )}
        {pattern !== 2 && (
          <DateField
            {...DATE_LIMITS}
            label={translate('simulator.fields.endDate')}
            value={form.endDate}
            isInvalid={errors.endDate !== null}
            onChange={(endDate) => updateForm({ endDate })}
          />
        )}
        {pattern !== 1 && (
          <NumberField
            label={translate('simulator.fields.target')}
            value={form.target}
            isInvalid={errors.target !== null}
            onChangeText={(target) => updateForm({ target })}
          />
        )}
      </EqualColumns>
      <FieldError
        message={formatError('endDate', errors.endDate) ?? formatError('target', errors.target)}
      />
      <EqualColumns>
        <NumberField
          label={translate('simulator.fields.base')}
          placeholder={translate('simulator.none')}
          value={form.base}
          isInvalid={errors.base !== null}
          error={isLargeText ? baseError : null}
          onChangeText={(base) => updateForm({ base })}
        />
        <DateField
          {...DATE_LIMITS}
          label={translate('simulator.fields.referenceDate')}
          value={fixedReferenceDate ?? today}
          valueText={fixedReferenceDate === null ? translate('common.today') : undefined}
          onChange={(date) => updateForm({ fixedReferenceDate: date === today ? null : date })}
        />
      </EqualColumns>
      <FieldError message={isLargeText ? null : baseError} />
      {pattern !== 3 && (
        <FieldHint
          message={translate('simulator.firstDayHint', { date: formatMonthDay(form.startDate) })}
        />
      )}
      {fixedReferenceDate !== null && (
        <>
          <FieldHint message={translate('simulator.referenceDateHint')} />
          <Button
            variant="text"
            isCompact
            label={translate('simulator.followToday')}
            onPress={() => updateForm({ fixedReferenceDate: null })}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.small } });
