import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  /** Outlines the field and shows the message below it. */
  error?: string | null;
  /** Outlines the field only, where side-by-side fields share one `FieldError` below them. */
  isInvalid?: boolean;
  testID?: string;
}

interface FieldFrameProps {
  label: string;
  isInvalid: boolean;
  isFocused?: boolean;
  trailing?: ReactNode;
  children: ReactNode;
}

/** The filled box with an inset label that every field uses. */
export function FieldFrame({
  label,
  isInvalid,
  isFocused = false,
  trailing,
  children,
}: FieldFrameProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View
      style={[
        styles.frame,
        isNarrow && styles.narrow,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      <View style={styles.content}>
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexGrow: 1,
    minHeight: SIZES.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.field,
    borderCurve: 'continuous',
    borderWidth: 1.5,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  narrow: { paddingHorizontal: 10 },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
  content: { flex: 1, paddingVertical: 7 },
}));
