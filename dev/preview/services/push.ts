import { Asset } from 'expo-asset';

import type { PushService } from '@/services/push';

import { createFakePush } from '../../push/fakePush';
import { type LocalAlert, SAMPLE_ALERT } from '../../push/sampleAlert';

declare global {
  /** For the browser's console and for tests: shows a banner in place of the system's notification. */
  var emitAlert: (alert?: Partial<LocalAlert>, appState?: 'active' | 'background') => void;
}

const BANNER_STYLE = `position: fixed; inset: 12px 12px auto; z-index: 1; max-width: 420px; margin: auto;
  padding: 14px 16px; border-radius: 18px; background: #1e293b; color: #fff; font: 15px/1.4 system-ui;
  white-space: pre-line; cursor: pointer`;

const sound = Asset.fromModule(require('../../../frontend/assets/sounds/salname_alert.wav'));
const fakePush = createFakePush(localStorage.getItem('salname.preview.pushDenied') ? 'denied' : 'granted');

globalThis.emitAlert = (alert, appState = 'active') => {
  const { title, body, data } = { ...SAMPLE_ALERT, ...alert };
  const banner = document.createElement('div');
  banner.role = 'alert';
  banner.textContent = `${title}\n${body}`;
  banner.style.cssText = BANNER_STYLE;
  banner.onclick = () => {
    banner.remove();
    fakePush.emitOpen(data);
  };
  document.body.append(banner);
  // A browser refuses to play sound before the first interaction with the page.
  new Audio(sound.uri).play().catch(console.warn);
  if (appState === 'active') fakePush.emitReceive(data);
};

export const previewPush: PushService = fakePush;
