import { Linking } from 'react-native';

import { useToast } from './useToast';
import { useTranslation } from './useTranslation';

/** Returns a function that opens a URL outside the app, and tells the user if it cannot. */
export function useOpenUrl(): (url: string) => void {
  const showToast = useToast();
  const { translate } = useTranslation();
  return (url) => {
    Linking.openURL(url).catch(() => showToast(translate('account.errors.linkFailed')));
  };
}
