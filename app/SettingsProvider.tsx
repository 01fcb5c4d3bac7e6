import type { ReactNode } from 'react';

import { LocaleProvider } from '@/contexts/LocaleContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useAppSelector } from '@/hooks/useRedux';
import { selectLanguage } from '@/store/settingsSlice';

/** Applies the stored language and appearance. */
export function SettingsProvider({ children }: { children: ReactNode }) {
  const language = useAppSelector(selectLanguage);
  const appearance = useAppSelector((state) => state.settings.appearance);
  return (
    <ThemeProvider appearance={appearance}>
      <LocaleProvider language={language}>{children}</LocaleProvider>
    </ThemeProvider>
  );
}
