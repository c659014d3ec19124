import { createInstance, type i18n } from 'i18next';

import { alerts } from './translations/alerts';
import { appointments } from './translations/appointments';
import { common } from './translations/common';
import { compare } from './translations/compare';
import { explore } from './translations/explore';
import { favourites } from './translations/favourites';
import { institutions } from './translations/institutions';
import { legislation } from './translations/legislation';
import { map } from './translations/map';
import { news } from './translations/news';
import { pdf } from './translations/pdf';
import { people } from './translations/people';
import { search } from './translations/search';
import { settings } from './translations/settings';
import { sync } from './translations/sync';
import { units } from './translations/units';

export type Language = 'tr' | 'en';

const NAMESPACES = {
  common,
  alerts,
  appointments,
  compare,
  explore,
  favourites,
  institutions,
  legislation,
  map,
  news,
  pdf,
  people,
  search,
  settings,
  sync,
  units,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Name]['tr'] };
  }
}

function createTranslator(language: Language): i18n {
  const namespaces = Object.fromEntries(Object.entries(NAMESPACES).map(([name, texts]) => [name, texts[language]]));
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: namespaces },
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** One instance for each language, so that a language switch is an ordinary re-render. */
export const translators: Record<Language, i18n> = { tr: createTranslator('tr'), en: createTranslator('en') };
