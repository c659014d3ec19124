const SYNC_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** A `lastSyncAt` in the future comes from a wrong clock, and would otherwise stop sync until then. */
export function isSyncDue(lastSyncAt: number | null, now: number): boolean {
  return lastSyncAt === null || lastSyncAt > now || now - lastSyncAt > SYNC_INTERVAL_MS;
}
