import { useLocales } from 'expo-localization';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { type Language, translators } from '@/lib/i18n';
import { darkTheme, lightTheme, ThemeContext } from '@/lib/theme';
import { useServices } from '@/services/services';
import { useSettings } from '@/state/settings';

const LIGHT_NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: lightTheme.colors.background },
};
const DARK_NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: darkTheme.colors.background },
};

/** The first of the system's preferred languages that the app has, else English. */
function useSystemLanguage(): Language {
  const locale = useLocales().find(({ languageCode }) => languageCode === 'tr' || languageCode === 'en');
  return locale?.languageCode === 'tr' ? 'tr' : 'en';
}

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const language = useSettings((settings) => settings.language);
  const theme = useSettings((settings) => settings.theme);
  const systemLanguage = useSystemLanguage();
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  const { systemTheme } = useServices();
  useEffect(() => void systemTheme.setTheme(theme), [systemTheme, theme]);
  return (
    <I18nextProvider i18n={translators[language === 'system' ? systemLanguage : language]}>
      <ThemeContext value={isDark ? darkTheme : lightTheme}>
        <ThemeProvider value={isDark ? DARK_NAVIGATION_THEME : LIGHT_NAVIGATION_THEME}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          {children}
        </ThemeProvider>
      </ThemeContext>
    </I18nextProvider>
  );
}
