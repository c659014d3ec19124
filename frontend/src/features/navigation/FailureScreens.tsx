import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, NotFoundState } from '@/components/QueryView';
import { Screen } from '@/components/Screen';

import { AppearanceProvider } from './AppearanceProvider';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title={useTranslation().t('appName')}>
      <NotFoundState />
    </Screen>
  );
}

/** Replaces the root layout after a render error, so it brings its own providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppearanceProvider>
      <Screen>
        <ErrorState error={error} onRetry={() => void retry()} />
      </Screen>
    </AppearanceProvider>
  );
}
