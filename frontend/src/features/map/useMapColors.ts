import { useTheme } from '@/lib/theme';

import { darkMapColors, lightMapColors, type MapColors } from './model/mapColors';

export function useMapColors(): MapColors {
  return useTheme().isDark ? darkMapColors : lightMapColors;
}
