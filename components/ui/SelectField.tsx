import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useTranslation } from '@/hooks/useTranslation';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  valueText: string;
  onPress: () => void;
  icon?: LucideIcon | null;
  isDisabled?: boolean;
}

/** A field that opens a picker. Its accessible name is the label followed by the value. */
export function SelectField({
  label,
  valueText,
  onPress,
  icon = ChevronDown,
  error,
  isInvalid = false,
  isDisabled = false,
  testID,
}: SelectFieldProps) {
  const { translate } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.field}>
      <Touchable
        aria-label={translate('common.labelledValue', { label, value: valueText })}
        disabled={isDisabled}
        testID={testID}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <FieldFrame
          label={label}
          isInvalid={isInvalid || Boolean(error)}
          trailing={icon && <Icon icon={icon} size={18} color="muted" />}
        >
          <AppText
            variant={isNarrow ? 'bodyStrong' : 'heading'}
            color={isDisabled ? 'muted' : 'text'}
            style={styles.value}
          >
            {valueText}
          </AppText>
        </FieldFrame>
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.tight },
  value: { paddingVertical: 1 },
});
