import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Skeleton, type SkeletonLayout } from './Skeleton';
import { Text } from './Text';

export function ErrorState({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      accent="danger"
      title={t('error.title')}
      message={t('error.message')}
      action={{ label: t('retry'), onPress: onRetry }}
    >
      <Text variant="footnote" selectable numberOfLines={3}>
        {error.message}
      </Text>
    </EmptyState>
  );
}

export function NotFoundState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="help-circle-outline"
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{ label: t('notFound.action'), href: '/search' }}
    />
  );
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data | null>;
  layout: SkeletonLayout;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, error and unknown-id (null) states, or else its data. */
export function QueryView<Data>({ query, layout, children }: QueryViewProps<Data>): ReactNode {
  if (query.isPending) return <Skeleton layout={layout} />;
  if (query.isError) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return query.data === null ? <NotFoundState /> : children(query.data);
}
