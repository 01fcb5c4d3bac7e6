import { createContext, type ReactNode } from 'react';

import { createTranslate, type Language, type Translate } from '@/locales';

export interface Locale {
  language: Language;
  translate: Translate;
}

const LOCALES: Record<Language, Locale> = {
  ja: { language: 'ja', translate: createTranslate('ja') },
  en: { language: 'en', translate: createTranslate('en') },
};

export const LocaleContext = createContext<Locale>(LOCALES.ja);

interface LocaleProviderProps {
  language: Language;
  children: ReactNode;
}

export function LocaleProvider({ language, children }: LocaleProviderProps) {
  return <LocaleContext value={LOCALES[language]}>{children}</LocaleContext>;
}
