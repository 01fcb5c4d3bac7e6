import { useContext } from 'react';

import { type Locale, LocaleContext } from '@/contexts/LocaleContext';

export function useTranslation(): Locale {
  return useContext(LocaleContext);
}
