import { type AlertPayload, alertPayloadSchema, getAlertTargetTable } from '@salname/dataset/alerts';
import type { SqlExecutor } from '@salname/dataset/sqlite/database';
import { readRecord } from '@salname/dataset/sqlite/rowReader';
import { type Href, usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { useDatabase } from '@/database/useDatasetQuery';
import { useSyncNow } from '@/features/sync/useSyncNow';
import { getUnitPath } from '@/lib/routes';
import { showToast } from '@/lib/toast';
import { useServices } from '@/services/services';

function getTargetPath({ type, id }: AlertPayload): Href {
  if (type === 'unit') return getUnitPath(id);
  return type === 'document' ? `/documents/${id}` : `/news/${id}`;
}

async function hasTarget(database: SqlExecutor, payload: AlertPayload): Promise<boolean> {
  const record = await readRecord(database, getAlertTargetTable(payload), payload.id).catch(() => null);
  return record !== null;
}

/** Opens the record of a tapped alert. Every alert starts a sync, since it announces data that may be newer. */
export function useAlertNavigation(): void {
  const { t } = useTranslation(['alerts', 'common']);
  const { push } = useServices();
  const database = useDatabase();
  const router = useRouter();
  const pathname = usePathname();
  const syncNow = useSyncNow();

  async function openTarget(payload: AlertPayload): Promise<void> {
    const isStored = await hasTarget(database, payload);
    const sync = syncNow();
    if (!isStored) {
      showToast(t('loadingTarget'));
      await sync;
      if (!(await hasTarget(database, payload))) {
        showToast(t('targetUnavailable'), { label: t('common:retry'), onPress: () => void openTarget(payload) });
        return;
      }
      Toast.hide();
    }
    const path = getTargetPath(payload);
    if (path !== pathname) router.push(path);
  }

  const handleOpen = useEffectEvent((data: unknown) => {
    const payload = alertPayloadSchema.safeParse(data).data;
    if (payload) void openTarget(payload);
  });
  const handleReceive = useEffectEvent(() => void syncNow());

  useEffect(() => push.onOpen((data) => handleOpen(data)), [push]);
  useEffect(() => push.onReceive(() => handleReceive()), [push]);
}
