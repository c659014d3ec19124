export function useAlerts(): void {}
