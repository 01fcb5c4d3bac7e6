import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { NumberField } from '@/components/ui/NumberField';
import { RadioRow } from '@/components/ui/RadioRow';
import { SPACING } from '@/constants/theme';
import type { ADVANCED_FIELDS } from '@/domain/simulationForm';
import type { SimulationFormState } from '@/hooks/useSimulationForm';
import { useSimulatorStationId } from '@/hooks/useSimulatorStationId';
import { useStation } from '@/hooks/useStation';
import { useTranslation } from '@/hooks/useTranslation';

import { ElevationHelper } from './ElevationHelper';
import { FieldHint } from './FieldHint';
import { useFieldErrorText } from './useFieldErrorText';

/** What each method adds for the example in its subtitle: a day of 18 °C over base 10 °C. */
const METHOD_EXAMPLES = [
  { baseMethod: 'threshold', contribution: 18 },
  { baseMethod: 'subtract', contribution: 8 },
] as const;

export function AdvancedFields({ form, errors, updateForm }: SimulationFormState): ReactElement {
  const { translate } = useTranslation();
  const formatError = useFieldErrorText();
  const station = useStation(useSimulatorStationId());

  function renderField(name: (typeof ADVANCED_FIELDS)[number]): ReactElement {
    return (
      <>
        <NumberField
          label={translate(`simulator.fields.${name}`)}
          placeholder={translate('simulator.none')}
          unit={translate(
            name === 'secondTarget' ? 'common.units.degreeDays' : 'common.units.celsius',
          )}
          allowsNegative={name === 'fieldOffset' || name === 'forecastOffset'}
          value={form[name]}
          error={formatError(name, errors[name])}
          onChangeText={(text) => updateForm({ [name]: text })}
        />
        <FieldHint message={translate(`simulator.advanced.${name}Hint`)} />
      </>
    );
  }

  return (
    <View style={styles.fields}>
      <View role="radiogroup" aria-label={translate('simulator.advanced.method')}>
        <AppText variant="caption" color="muted">
          {translate(
            form.base.trim() === ''
              ? 'simulator.advanced.methodWithoutBase'
              : 'simulator.advanced.method',
          )}
        </AppText>
        {METHOD_EXAMPLES.map(({ baseMethod, contribution }) => (
          <RadioRow
            key={baseMethod}
            title={translate(`simulator.baseMethods.${baseMethod}`)}
            subtitle={translate('simulator.advanced.methodExample', { contribution })}
            isSelected={form.baseMethod === baseMethod}
            onPress={() => updateForm({ baseMethod })}
          />
        ))}
      </View>
      {form.pattern === 2 && <View style={styles.field}>{renderField('secondTarget')}</View>}
      <View style={styles.field}>{renderField('upperCutoff')}</View>
      <View style={styles.field}>
        {renderField('fieldOffset')}
        {station && (
          <ElevationHelper
            station={station}
            onApply={(offsetC) => updateForm({ fieldOffset: String(offsetC) })}
          />
        )}
      </View>
      <View style={styles.field}>{renderField('forecastOffset')}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.gutter, paddingVertical: SPACING.gap },
  field: { gap: SPACING.small },
});
