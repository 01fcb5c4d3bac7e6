import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/theme';

export function FieldHint({ message }: { message: string }): ReactElement {
  return (
    <AppText variant="caption" color="muted" style={{ paddingHorizontal: SPACING.tight }}>
      {message}
    </AppText>
  );
}
