import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useSettings } from '@/state/settings';

import { useBulkDownload } from './useBulkDownload';

/** Runs after each manifest check. It also runs at launch and on reconnection, to resume an interrupted download. */
export function useCoreTextDownload(): void {
  const lastSyncAt = useSettings((settings) => settings.lastSyncAt);
  const isOnline = useIsOnline();
  const startDownload = useBulkDownload();

  useEffect(() => {
    if (lastSyncAt !== null && isOnline) void startDownload('automatic');
  }, [isOnline, lastSyncAt, startDownload]);
}
