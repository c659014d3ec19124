import { type ComponentProps, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/lib/theme';

import { getSyncFailure } from './syncFailure';
import { useSyncProgress } from './syncStores';
import { useSyncNow, useSyncQuery } from './useSyncNow';

function useSyncNotice(): ComponentProps<typeof Notice> | null {
  const { t } = useTranslation('sync');
  const { formatByteCount } = useFormatter();
  const { isFetching, error, data: result } = useSyncQuery();
  const { progress } = useSyncProgress();
  const isOnline = useIsOnline();

  if (isFetching) {
    const message =
      progress.phase === 'downloading'
        ? t('progress.downloading', { size: formatByteCount(progress.receivedByteCount) })
        : t(`progress.${progress.phase}`);
    return { message, icon: 'cloud-download-outline', accent: 'primary' };
  }
  if (!isOnline) return { message: t('offline'), icon: 'cloud-offline-outline' };
  if (error) {
    const message = `${t(`failures.${getSyncFailure(error)}`)} ${t('dataKept')}`;
    return { message, icon: 'alert-circle-outline', accent: 'danger' };
  }
  if (!result) return null;
  const message = result.outcome === 'updated' ? t('updated') : t('current');
  return { message, icon: 'checkmark-circle-outline', accent: 'people' };
}

/** The "Sync now" button, with the progress or result of the latest sync under it. */
export function SyncControls(): ReactNode {
  const { t } = useTranslation('sync');
  const { isFetching } = useSyncQuery();
  const syncNow = useSyncNow();
  const notice = useSyncNotice();

  // A screen reader announces results only once the user has asked for a sync.
  const [wasPressed, setWasPressed] = useState(false);
  const announcement = wasPressed && !isFetching ? notice?.message : undefined;
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <View style={styles.container}>
      <Button
        label={t(isFetching ? 'syncing' : 'syncNow')}
        icon="sync-outline"
        isBusy={isFetching}
        onPress={() => void syncNow().then(() => setWasPressed(true))}
      />
      {notice && <Notice {...notice} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { padding: 14, gap: spacing.md } });
