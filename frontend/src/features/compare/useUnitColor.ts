import { type AccentName, useTheme } from '@/lib/theme';

const SERIES_ACCENTS: AccentName[] = ['primary', 'institutions', 'people', 'districts'];

/** Returns the colour that a compared unit has in its chip, line and bars. */
export function useUnitColor(units: { id: string }[]): (unitId: string) => string {
  const { accents } = useTheme();
  return (unitId) => accents[SERIES_ACCENTS[units.findIndex(({ id }) => id === unitId)] ?? 'primary'].color;
}
