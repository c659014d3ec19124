import { useTranslation } from 'react-i18next';

import { showToast } from '@/lib/toast';
import { useServices } from '@/services/services';

export function useShareText(): (text: string) => void {
  const { t } = useTranslation();
  const { sharing } = useServices();
  return (text) => void sharing.shareText(text).catch(() => showToast(t('shareFailed')));
}
