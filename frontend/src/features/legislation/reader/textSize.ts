import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { getPersistOptions } from '@/state/persistence';

export const FONT_SIZES = [14, 16, 18, 20, 23];
const LINE_HEIGHT_RATIO = 26 / 16;

export const useTextSize = create<{ fontSize: number }>()(
  persist(() => ({ fontSize: 16 }), getPersistOptions('readerTextSize')),
);

export function getTextMetrics(fontSize: number): { fontSize: number; lineHeight: number } {
  return { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };
}
