import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

export type AccentName =
  'primary' | 'districts' | 'people' | 'institutions' | 'legislation' | 'news' | 'favourites' | 'danger';

export interface Accent {
  /** Icons, shapes and chart lines. */
  color: string;
  /** Text on a card, the background or `tint`. */
  text: string;
  /** A soft background. */
  tint: string;
  /** A fill under white text. */
  solid: string;
}

export interface Theme {
  isDark: boolean;
  colors: Record<
    'background' | 'card' | 'border' | 'strongBorder' | 'muted' | 'text' | 'secondaryText' | 'navigation',
    string
  >;
  accents: Record<AccentName, Accent>;
  cardShadow: string;
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;
export const radii = { control: 14, card: 18, header: 22, pill: 999 } as const;
export const TOUCH_TARGET_SIZE = 44;

export const fonts = {
  medium: 'PlusJakartaSans_500Medium',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extrabold: 'PlusJakartaSans_800ExtraBold',
} as const;

/** Colours on the header card and the tab bar, which are dark in both themes. */
export const onDarkColors = {
  text: '#FFFFFF',
  secondaryText: '#CBD5E1',
  inactive: '#94A3B8',
  surface: 'rgba(255,255,255,0.07)',
  border: 'rgba(255,255,255,0.12)',
} as const;

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    background: '#F8FAFC',
    card: '#FFFFFF',
    border: '#E2E8F0',
    strongBorder: '#CBD5E1',
    muted: '#E9EEF5',
    text: '#0F172A',
    secondaryText: '#58687F',
    navigation: '#0F172A',
  },
  accents: {
    primary: { color: '#4F46E5', text: '#4338CA', tint: '#EEF0FF', solid: '#4F46E5' },
    districts: { color: '#0284C7', text: '#0369A1', tint: '#E3F2FB', solid: '#0277B5' },
    people: { color: '#059669', text: '#066A4C', tint: '#DBF8E9', solid: '#047857' },
    institutions: { color: '#C2410C', text: '#9A3412', tint: '#FCEDE4', solid: '#C2410C' },
    legislation: { color: '#7C3AED', text: '#6D28D9', tint: '#F1EAFE', solid: '#7C3AED' },
    news: { color: '#DB2777', text: '#BE185D', tint: '#FDE9F2', solid: '#D42371' },
    favourites: { color: '#B45309', text: '#92400E', tint: '#FEF3C7', solid: '#B45309' },
    danger: { color: '#DC2626', text: '#B91C1C', tint: '#FEE8E8', solid: '#DC2626' },
  },
  cardShadow: '0 2px 8px rgba(15,23,42,0.05)',
};

function createDarkAccent(name: AccentName, color: string, tint: string): Accent {
  return { color, text: color, tint, solid: lightTheme.accents[name].solid };
}

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#090E14',
    card: '#111923',
    border: '#253244',
    strongBorder: '#37475E',
    muted: '#1A2533',
    text: '#F3F6FB',
    secondaryText: '#91A0B5',
    navigation: '#182233',
  },
  accents: {
    primary: createDarkAccent('primary', '#818CF8', '#1A2042'),
    districts: createDarkAccent('districts', '#38BDF8', '#0F2A3D'),
    people: createDarkAccent('people', '#34D399', '#0E2F29'),
    institutions: createDarkAccent('institutions', '#FB923C', '#35221A'),
    legislation: createDarkAccent('legislation', '#A78BFA', '#251F45'),
    news: createDarkAccent('news', '#F472B6', '#361C32'),
    favourites: createDarkAccent('favourites', '#FBBF24', '#332913'),
    danger: createDarkAccent('danger', '#F87171', '#391A1F'),
  },
  cardShadow: '0 2px 8px rgba(0,0,0,0.25)',
};

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme once, and returns the hook that selects the active one. */
export function createThemedStyles<Styles extends Record<string, ViewStyle | TextStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
