import { useState } from 'react';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { FONT_FAMILIES } from '@/constants/typography';
import { isValidDate } from '@/domain/calendar';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { DatePickerProps } from '@/services/adapters';

/** Stands in for the platform's date picker, which renders nothing in a browser. */
export function BrowserDatePicker({
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const { colors, isDark } = useTheme();
  const { translate } = useTranslation();
  const [draftDate, setDraftDate] = useState(value);
  const isInRange =
    isValidDate(draftDate) &&
    draftDate >= (minimumDate ?? draftDate) &&
    draftDate <= (maximumDate ?? draftDate);

  return (
    <ConfirmationSheet
      isVisible
      title={title}
      confirmLabel={translate('common.done')}
      isConfirmDisabled={!isInRange}
      onConfirm={() => onConfirm(draftDate)}
      onClose={onCancel}
    >
      <input
        type="date"
        data-testid="date-input"
        aria-label={title}
        value={draftDate}
        min={minimumDate}
        max={maximumDate}
        onChange={(event) => setDraftDate(event.target.value)}
        style={{
          height: SIZES.field,
          padding: `0 ${SPACING.gutter}px`,
          border: 'none',
          borderRadius: RADII.field,
          background: colors.raised,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: `16px ${FONT_FAMILIES.strong}`,
        }}
      />
    </ConfirmationSheet>
  );
}
