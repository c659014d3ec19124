import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/lib/toast';

/** Offers a retry when district geometry cannot be read. The rest of the map stays usable. */
export function useLoadFailureToast({ error, refetch }: UseQueryResult): void {
  const { t } = useTranslation(['map', 'common']);
  useEffect(() => {
    if (error) showToast(t('loadFailed'), { label: t('common:retry'), onPress: () => void refetch() });
  }, [error, refetch, t]);
}
