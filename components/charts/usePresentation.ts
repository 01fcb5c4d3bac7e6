import { useMemo } from 'react';

import type { ThemeColors } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { Translate } from '@/locales';
import type { Formatters } from '@/locales/formatters';

/** What the pure chart and table builders need from React context. */
export interface Presentation extends Formatters {
  translate: Translate;
  colors: ThemeColors;
}

export function usePresentation(): Presentation {
  const { translate } = useTranslation();
  const { colors } = useTheme();
  const formatters = useFormatters();
  return useMemo(() => ({ ...formatters, translate, colors }), [formatters, translate, colors]);
}
