import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { DatePickerProps } from '@/services/adapters';
import { toLocalIsoDate, toLocalNoon } from '@/domain/localDate';

import { ConfirmationSheet } from './ConfirmationSheet';

const PICKER_LOCALES = { ja: 'ja-JP', en: 'en-GB' };

function getLimits({ minimumDate, maximumDate }: DatePickerProps) {
  return {
    minimumDate: minimumDate ? toLocalNoon(minimumDate) : undefined,
    maximumDate: maximumDate ? toLocalNoon(maximumDate) : undefined,
  };
}

/** The declarative component reopens its dialog whenever a callback changes, so this opens it once. */
function AndroidDateDialog(props: DatePickerProps) {
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(toLocalIsoDate(date)));
  const cancelDialog = useEffectEvent(() => props.onCancel());
  const getInitialOptions = useEffectEvent(() => ({
    value: toLocalNoon(props.value),
    ...getLimits(props),
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      mode: 'date',
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function IosDateSheet(props: DatePickerProps) {
  const { colors, isDark } = useTheme();
  const { translate, language } = useTranslation();
  // The calendar's own width, about 330 points, exceeds the sheet's on a 320-point display.
  const maxWidth = useWindowDimensions().width - 2 * SPACING.gutter;
  const [draftDate, setDraftDate] = useState(props.value);
  return (
    <ConfirmationSheet
      isVisible
      title={props.title}
      confirmLabel={translate('common.done')}
      onConfirm={() => props.onConfirm(draftDate)}
      onClose={props.onCancel}
    >
      <DateTimePicker
        testID="native-date-picker"
        mode="date"
        display="inline"
        value={toLocalNoon(draftDate)}
        {...getLimits(props)}
        locale={PICKER_LOCALES[language]}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.accentText}
        onValueChange={(_event, date) => setDraftDate(toLocalIsoDate(date))}
        style={{ alignSelf: 'center', maxWidth }}
      />
    </ConfirmationSheet>
  );
}

export function NativeDatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? <AndroidDateDialog {...props} /> : <IosDateSheet {...props} />;
}
