import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Language } from '@/lib/i18n';

import { getPersistOptions } from './persistence';

export interface Settings {
  language: 'system' | Language;
  theme: 'system' | 'light' | 'dark';
  /** The time of the last successful sync, in milliseconds since the epoch. */
  lastSyncAt: number | null;
}

export const useSettings = create<Settings>()(
  persist((): Settings => ({ language: 'system', theme: 'system', lastSyncAt: null }), getPersistOptions('settings')),
);
