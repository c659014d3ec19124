import type { Scene } from '../scene';

const FAVOURITES = { favourites: { favourites: [{ unitType: 'province', unitId: '16', addedAt: 1 }] } };

export const scenes: Scene[] = [
  { name: 'compare', route: '/compare?units=63,27,21', height: 1600 },
  {
    name: 'compare-districts',
    route: '/compare?units=1395,2105,1783,08',
    height: 1600,
    prepare: (page, pickText) => page.getByRole('radio', { name: pickText('Kişi sayısı', 'Counts') }).click(),
  },
  { name: 'compare-one-unit', route: '/compare?units=63,9999' },
  { name: 'compare-empty', route: '/compare', options: { stores: FAVOURITES } },
  {
    name: 'compare-picker',
    route: '/compare',
    prepare: async (page, pickText) => {
      await page.getByRole('button', { name: pickText('İl veya ilçe ekle', 'Add a province or district') }).click();
      await page.getByRole('textbox').fill('yenişehir');
    },
  },
  { name: 'rankings', route: '/rankings' },
  { name: 'rankings-province', route: '/rankings?figure=change&type=district&province=08' },
  { name: 'rankings-region', route: '/rankings?figure=development&type=district&region=Ege' },
  { name: 'rankings-unknown', route: '/rankings?type=district&province=99' },
];
