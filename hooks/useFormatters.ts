import { useMemo } from 'react';

import { createFormatters, type Formatters } from '@/locales/formatters';

import { useToday } from './useToday';
import { useTranslation } from './useTranslation';

export function useFormatters(): Formatters {
  const { language } = useTranslation();
  const today = useToday();
  return useMemo(() => createFormatters(language, today), [language, today]);
}
