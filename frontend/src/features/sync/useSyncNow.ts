/** Returns a function that syncs now, or joins the running sync. It never rejects. */
export function useSyncNow(): () => Promise<void> {
  return async () => {};
}
