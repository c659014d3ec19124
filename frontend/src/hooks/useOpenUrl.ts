import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/lib/toast';

/** Returns a function that opens a web page in the system browser. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  return (url) => void openURL(url).catch(() => showToast(t('linkFailed')));
}
