import { useAdapters } from './useAdapters';
import { useOpenUrl } from './useOpenUrl';
import { useTranslation } from './useTranslation';

interface LegalLinks {
  openTerms: () => void;
  openPrivacyPolicy: () => void;
}

export function useLegalLinks(): LegalLinks {
  const { apiBaseUrl } = useAdapters();
  const { language } = useTranslation();
  const openUrl = useOpenUrl();
  return {
    openTerms: () => openUrl(`${apiBaseUrl}/legal/terms?lang=${language}`),
    openPrivacyPolicy: () => openUrl(`${apiBaseUrl}/legal/privacy?lang=${language}`),
  };
}
