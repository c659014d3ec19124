import type { Scene } from '../scene';

const viewedSnapshot = { holderId: null, population: 1, populationYear: 2024, newsIds: [] };
const favourites = [
  { unitType: 'province', unitId: '63', addedAt: 4, viewedSnapshot },
  { unitType: 'district', unitId: '1783', addedAt: 3 },
  { unitType: 'district', unitId: '1199', addedAt: 2 },
  { unitType: 'province', unitId: '16', addedAt: 1 },
];

export const scenes: Scene[] = [
  { name: 'explore', route: '/explore' },
  { name: 'provinces', route: '/provinces' },
  {
    name: 'provinces-by-population',
    route: '/provinces',
    prepare: (page, pickText) =>
      page.getByRole('radio', { name: pickText('Nüfus', 'Population'), exact: true }).click(),
  },
  { name: 'provinces-no-matches', route: '/provinces', prepare: (page) => page.getByRole('textbox').fill('xyz') },
  { name: 'districts', route: '/districts' },
  {
    name: 'districts-province-filter',
    route: '/districts',
    prepare: (page, pickText) => page.getByRole('button', { name: pickText('İl: Tümü', 'Province: All') }).click(),
  },
  { name: 'province', route: '/provinces/63' },
  { name: 'province-whole', route: '/provinces/46', height: 2700 },
  { name: 'district', route: '/districts/1783', height: 1900 },
  { name: 'district-central', route: '/districts/1199' },
  { name: 'district-unconfirmed', route: '/districts/1919' },
  { name: 'unit-unknown', route: '/provinces/99' },
  {
    name: 'history',
    route: '/provinces/16/history',
    prepare: (page) => page.getByRole('textbox').last().fill('01012025'),
  },
  {
    name: 'history-gap',
    route: '/provinces/16/history',
    prepare: (page) => page.getByRole('textbox').last().fill('01011990'),
  },
  { name: 'history-empty', route: '/districts/1219/history' },
  { name: 'people', route: '/people' },
  { name: 'person', route: '/people/erol-ayyildiz', height: 1300 },
  { name: 'institutions', route: '/institutions' },
  { name: 'institution', route: '/institutions/adana-valiligi' },
  { name: 'favourites', route: '/favourites', options: { stores: { favourites: { favourites } } } },
  { name: 'favourites-empty', route: '/favourites' },
  { name: 'about', route: '/about', height: 1900 },
];
