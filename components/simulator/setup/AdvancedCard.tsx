import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/theme';
import { ADVANCED_FIELDS } from '@/domain/simulationForm';
import type { SimulationFormState } from '@/hooks/useSimulationForm';
import { useTranslation } from '@/hooks/useTranslation';

import { useOptionTexts } from '../useOptionTexts';
import { AdvancedFields } from './AdvancedFields';
import { useFieldErrorText } from './useFieldErrorText';

/** Collapsed, it lists the settings in use, or the hidden error that disables Run. */
export function AdvancedCard(formState: SimulationFormState): ReactElement {
  const { translate } = useTranslation();
  const formatError = useFieldErrorText();
  const [isExpanded, setIsExpanded] = useState(false);
  const optionTexts = useOptionTexts(formState.settings);
  const hasSummary = !isExpanded && optionTexts.length > 0;
  const [hiddenError] = isExpanded
    ? []
    : ADVANCED_FIELDS.flatMap((name) => formatError(name, formState.errors[name]) ?? []);

  return (
    <ListCard>
      <ListRow
        icon={SlidersHorizontal}
        title={translate('simulator.advanced.title')}
        subtitle={hasSummary ? optionTexts.join('\n') : translate('simulator.advanced.subtitle')}
        trailingIcon={isExpanded ? ChevronUp : ChevronDown}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <AdvancedFields {...formState} />}
      {hiddenError !== undefined && (
        <View style={styles.error}>
          <FieldError message={hiddenError} />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ error: { paddingVertical: SPACING.gap } });
