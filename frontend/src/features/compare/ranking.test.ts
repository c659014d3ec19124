import { listUnits } from '@/database/units';
import { formatters } from '@/lib/formatter';
import { FIGURES, getRank } from '@/lib/unitFigures';

import { openBundledDatabase } from '../../../../dev/testing/databases';
import { buildRanking, rankingOptionsSchema } from './ranking';

const database = openBundledDatabase();

async function loadRanking(parameters: Record<string, string>) {
  const options = rankingOptionsSchema.parse(parameters);
  return buildRanking(await listUnits(database, options.type), options, formatters.tr);
}

it.each(FIGURES)("gives each district the rank by %s that the unit's own page computes", async (figure) => {
  const { rows } = await loadRanking({ figure, type: 'district' });
  const units = rows.map(({ unit }) => unit);
  expect(rows.map(({ rank }) => rank)).toEqual(units.map((unit) => getRank(unit, units, figure)));
});

it('gives equal values one rank and skips the next', async () => {
  const provinces = (await listUnits(database, 'province')).slice(0, 4);
  const units = provinces.map((unit, index) => ({ ...unit, population: [30, 20, 20, 10][index]! }));
  const { rows } = buildRanking(units, rankingOptionsSchema.parse({}), formatters.tr);
  expect(rows.map(({ rank }) => rank)).toEqual([1, 2, 2, 4]);
});

it('ranks the provinces of a region', async () => {
  const { scope, rows } = await loadRanking({ region: 'Ege' });
  expect([scope, rows[0]?.unit.name, rows[0]?.rank]).toEqual(['Ege · 8 il', 'İzmir', 1]);
});

it('ranks the districts of a province', async () => {
  expect((await loadRanking({ province: '63' })).scope).toBe('Şanlıurfa · 13 ilçe');
});

it('keeps the ranks in reverse order', async () => {
  expect((await loadRanking({ order: 'lowestFirst' })).rows[0]).toMatchObject({ rank: 81, unit: { name: 'Bayburt' } });
});

it('keeps a unit without the figure last in reverse order', async () => {
  const [first, ...others] = await listUnits(database, 'province');
  const options = rankingOptionsSchema.parse({ figure: 'density', order: 'lowestFirst' });
  const { rows } = buildRanking([{ ...first!, areaKm2: null }, ...others], options, formatters.tr);
  expect(rows.at(-1)).toMatchObject({ unit: { id: first!.id }, rank: null });
});

it('falls back to the defaults for malformed parameters', async () => {
  expect(await loadRanking({ figure: 'height', type: 'village' })).toEqual(await loadRanking({}));
});
