import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import type { Language } from '@/lib/i18n';
import { useServices } from '@/services/services';

import { useAlertSettings } from './alertStores';
import { updateRegistration } from './updateRegistration';

/**
 * Updates the registration on launch, on a change of settings, language or connection, and on returning to the
 * foreground, which also detects a new token or a revoked permission.
 */
export function useDeviceRegistration(): void {
  const services = useServices();
  const hasApiUrl = services.api.baseUrl !== null;
  const language = useTranslation().i18n.language as Language;
  const isOnline = useIsOnline();
  const pushEnabled = useAlertSettings((settings) => settings.pushEnabled);
  const topics = useAlertSettings((settings) => settings.topics);
  // Mutations with one scope run in order, so that a slow POST cannot undo a later DELETE.
  const { mutate } = useMutation({
    scope: { id: 'deviceRegistration' },
    mutationFn: (alertLanguage: Language) => updateRegistration(services, alertLanguage),
  });

  useEffect(() => {
    if (!hasApiUrl) return;
    mutate(language);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') mutate(language);
    });
    return () => subscription.remove();
  }, [hasApiUrl, isOnline, language, mutate, pushEnabled, topics]);
}
