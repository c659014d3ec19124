import { ALERT_TOPICS, type AlertTopic } from '@salname/dataset/alerts';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { PushUnavailableReason } from '@/services/push';
import { getPersistOptions } from '@/state/persistence';

interface AlertSettingsState {
  pushEnabled: boolean;
  topics: AlertTopic[];
  /** Set while the server may hold a registration. With `pushEnabled` false, an unregistration is pending. */
  installId: string | null;
  /** The request body that the server is known to hold, and when it was sent. */
  lastRegistration: { body: string; time: number } | null;
}

export const useAlertSettings = create<AlertSettingsState>()(
  persist(
    (): AlertSettingsState => ({
      pushEnabled: false,
      topics: [...ALERT_TOPICS],
      installId: null,
      lastRegistration: null,
    }),
    getPersistOptions('alerts'),
  ),
);

interface AlertStatus {
  /** Why the switch turned itself off. */
  unavailableReason: PushUnavailableReason | null;
  hasRequestFailed: boolean;
}

export const useAlertStatus = create<AlertStatus>(() => ({ unavailableReason: null, hasRequestFailed: false }));

export function setPushEnabled(pushEnabled: boolean, unavailableReason: PushUnavailableReason | null = null): void {
  useAlertStatus.setState({ unavailableReason, hasRequestFailed: false });
  useAlertSettings.setState({ pushEnabled });
}

export function setTopicEnabled(changedTopic: AlertTopic, isEnabled: boolean): void {
  useAlertSettings.setState(({ topics }) => ({
    topics: ALERT_TOPICS.filter((topic) => (topic === changedTopic ? isEnabled : topics.includes(topic))),
  }));
}
