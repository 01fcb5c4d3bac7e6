import type { ReactNode } from 'react';

import { LocaleProvider } from '@/contexts/LocaleContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useAppSelector } from '@/hooks/useRedux';
import { selectLanguage } from '@/store/settingsSlice';

import { SystemAppearance } from './SystemAppearance';

/** Applies the stored language and appearance. */
export function SettingsProvider({ children }: { children: ReactNode }) {
  const language = useAppSelector(selectLanguage);
  const appearance = useAppSelector((state) => state.settings.appearance);
  return (
    <ThemeProvider appearance={appearance}>
      {/* Before the children, so that a screen's own StatusBar takes precedence. */}
      <SystemAppearance appearance={appearance} />
      <LocaleProvider language={language}>{children}</LocaleProvider>
    </ThemeProvider>
  );
}
