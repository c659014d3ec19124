import { useAlertNavigation } from './useAlertNavigation';
import { useDeviceRegistration } from './useDeviceRegistration';

export function useAlerts(): void {
  useDeviceRegistration();
  useAlertNavigation();
}
