import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { showToast } from '@/lib/toast';

import { useAlertSettings, useAlertStatus } from './alertStores';

/** Says why alerts do not follow the switches, if they do not. */
export function AlertNotice(): ReactNode {
  const { t } = useTranslation(['alerts', 'common']);
  const { pushEnabled, topics } = useAlertSettings();
  const { unavailableReason, hasRequestFailed } = useAlertStatus();

  if (unavailableReason === 'denied') {
    return (
      <>
        <Notice icon="notifications-off-outline" message={t('denied')} />
        <Button
          variant="tinted"
          icon="settings-outline"
          label={t('common:openSettings')}
          onPress={() => void openSettings().catch(() => showToast(t('common:linkFailed')))}
        />
      </>
    );
  }
  if (hasRequestFailed) {
    return (
      <Notice icon="cloud-offline-outline" message={t(pushEnabled ? 'registrationFailed' : 'unregistrationFailed')} />
    );
  }
  return pushEnabled && topics.length === 0 && <Notice message={t('noTopics')} />;
}
