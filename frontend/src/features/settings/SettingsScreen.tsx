import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScrollContent } from '@/components/Screen';
import { AlertSettings } from '@/features/alerts/AlertSettings';
import { OfflineTextSettings } from '@/features/legislation/OfflineTextSettings';
import { CacheSettings } from '@/features/pdf/CacheSettings';
import { SyncSettings } from '@/features/sync/SyncSettings';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.settings')} isTab>
      <ScrollContent>
        <AlertSettings />
        <SyncSettings />
        <OfflineTextSettings />
        <CacheSettings />
      </ScrollContent>
    </Screen>
  );
}
