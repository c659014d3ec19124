import { randomUUID } from 'node:crypto';

import type { DeviceRegistration } from '@salname/dataset/alerts';

import type { Alert } from '../../backend/src/push/sender';

export function createAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    id: randomUUID(),
    payload: { type: 'news', id: 'n1' },
    texts: {
      tr: { title: 'Yeni karar', body: 'Atama kararı yayımlandı.' },
      en: { title: 'New decree', body: 'An appointment decree was published.' },
    },
    expiryTime: Math.floor(Date.now() / 1000) + 86_400,
    ...overrides,
  };
}

export function createRegistration(overrides: Partial<DeviceRegistration> = {}): DeviceRegistration {
  return {
    installId: randomUUID(),
    platform: 'ios',
    pushToken: `token-${randomUUID()}`,
    topics: ['news'],
    language: 'tr',
    ...overrides,
  };
}

/** The editor's arguments for an alert with the texts of `createAlert`. */
export function createSendAlertArguments(target: string, topic = 'news') {
  const { tr, en } = createAlert().texts;
  const textArguments = ['--title-tr', tr.title, '--body-tr', tr.body, '--title-en', en.title, '--body-en', en.body];
  return ['send-alert', '--topic', topic, '--target', target, ...textArguments];
}
