import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function NoMatchesState({ onReset }: { onReset: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="funnel-outline"
      title={t('noMatches.title')}
      message={t('noMatches.message')}
      action={{ label: t('noMatches.action'), onPress: onReset }}
    />
  );
}
