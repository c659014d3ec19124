import { setOnline } from '../../lib/preview';
import type { Scene } from '../scene';

const recentQueries = ['5442 11/C', 'urfa valisi', 'diyarbakr'].map((text) => ({ text, at: 0 }));
const options = { stores: { recentQueries: { recentQueries } } };

function getSearchRoute(query: string): string {
  return `/search?q=${encodeURIComponent(query)}`;
}

export const scenes: Scene[] = [
  { name: 'search-idle', route: '/search' },
  { name: 'search-too-short', route: getSearchRoute('a'), options },
  { name: 'search-offline', route: getSearchRoute('yenisehir'), options, prepare: (page) => setOnline(page, false) },
  { name: 'search-groups', route: getSearchRoute('vali'), height: 1700 },
  { name: 'search-alias', route: getSearchRoute('içel') },
  { name: 'search-office', route: getSearchRoute('urfa valisi'), options },
  { name: 'search-no-holder', route: getSearchRoute('bolu merkez kaymakamı') },
  { name: 'search-person-unit', route: getSearchRoute('davut gül gaziantep') },
  { name: 'search-district-office', route: getSearchRoute('kadıköy governor') },
  { name: 'search-article', route: getSearchRoute('5442 11/C') },
  { name: 'search-no-results', route: getSearchRoute('zzyzx') },
  {
    name: 'search-one-group',
    route: getSearchRoute('belediye'),
    prepare: (page, pickText) => page.getByRole('radio', { name: pickText('Kurumlar', 'Institutions') }).click(),
  },
  {
    name: 'search-empty-group',
    route: getSearchRoute('bolu'),
    prepare: async (page, pickText) => {
      await page.getByRole('radio', { name: pickText('İller', 'Provinces') }).click();
      await page.getByRole('textbox').fill('pendik');
    },
  },
];
