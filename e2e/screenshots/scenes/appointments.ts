import type { Scene } from '../scene';

const FAVOURITES = { favourites: { favourites: [{ unitType: 'province', unitId: '63', addedAt: 1 }] } };

export const scenes: Scene[] = [
  { name: 'appointments', route: '/appointments', height: 1100 },
  {
    name: 'appointments-favourites',
    route: '/appointments?decree=2026-398',
    options: { stores: FAVOURITES },
    height: 1100,
  },
  {
    name: 'appointments-province',
    route: '/appointments',
    height: 1100,
    prepare: async (page, pickText) => {
      await page.getByRole('button', { name: pickText('İl: Tümü', 'Province: All') }).click();
      await page.getByRole('radio', { name: /^Antalya/ }).click();
    },
  },
  {
    name: 'appointments-decrees',
    route: '/appointments',
    prepare: (page) => page.getByRole('button', { name: '2026/440' }).click(),
  },
  {
    name: 'appointments-cancellations',
    route: '/appointments',
    prepare: (page) => page.getByRole('textbox').fill('iptal'),
  },
  {
    name: 'appointments-no-matches',
    route: '/appointments',
    prepare: (page) => page.getByRole('textbox').fill('qqqq'),
  },
  { name: 'appointments-unknown', route: '/appointments?decree=1900-1' },
  { name: 'appointments-profile', route: '/people/ali-basturk' },
];
