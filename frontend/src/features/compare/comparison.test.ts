import { formatters } from '@/lib/formatter';

import { openBundledDatabase } from '../../../../dev/testing/databases';
import { createBarScale } from './barScale';
import { buildFigureGroups } from './figureGroups';
import { buildPopulationSeries, type SeriesMode } from './populationSeries';
import { loadComparison, parseUnitIds } from './queries';

const database = openBundledDatabase();
const HOPA = '1395';
/** Split from Hopa in 2017. */
const KEMALPASA = '2105';

async function loadSeries(unitIds: string[], mode: SeriesMode) {
  return buildPopulationSeries((await loadComparison(database, unitIds)).units, mode, formatters.en);
}

async function loadGroups(unitIds: string[]) {
  return buildFigureGroups(await loadComparison(database, unitIds), formatters.en);
}

describe('the units parameter', () => {
  it('accepts spaces, repeats and a plate code without its zero', () => {
    expect(parseUnitIds('63, 6,,63')).toEqual(['63', '06']);
  });

  it('keeps the first four known units in their order', async () => {
    const comparison = await loadComparison(database, ['63', '9999', '27', '21', '01', '02']);
    expect(comparison).toMatchObject({
      units: [{ id: '63' }, { id: '27' }, { id: '21' }, { id: '01' }],
      unknownIds: ['9999'],
      isTruncated: true,
    });
  });
});

describe('the population series', () => {
  it('indexes series of different lengths on their first common year', async () => {
    const { pointsByUnit } = await loadSeries([HOPA, KEMALPASA], 'index');
    expect(pointsByUnit.map((points) => points[0])).toEqual(Array(2).fill({ year: 2017, value: 100 }));
  });

  it('keeps every year of each series as counts', async () => {
    const { pointsByUnit } = await loadSeries([HOPA, KEMALPASA], 'count');
    expect(pointsByUnit.map((points) => points.length)).toEqual([19, 9]);
  });

  it('notes a series that starts late', async () => {
    const { notes } = await loadSeries([HOPA, KEMALPASA], 'index');
    expect(notes).toContain('Kemalpaşa, Artvin: the series starts in 2017.');
  });

  it('notes the year of a possible district split', async () => {
    const { notes } = await loadSeries([HOPA, '63'], 'index');
    expect(notes[0]).toMatch(/^Hopa, Artvin: the province gained a district in 2017/);
  });

  it('has no notes for provinces', async () => {
    expect((await loadSeries(['63', '08'], 'index')).notes).toEqual([]);
  });

  it('notes a unit with no series and still indexes the others', async () => {
    const [first, second] = (await loadComparison(database, ['63', '27'])).units;
    const series = buildPopulationSeries([{ ...first!, series: [] }, second!], 'index', formatters.en);
    expect(series).toMatchObject({
      title: 'Population, 2007 = 100',
      notes: ['Şanlıurfa: no yearly population figures.'],
    });
  });
});

describe('the figures', () => {
  it('measures the change of a province from 2018 beside a district', async () => {
    const group = (await loadGroups(['08', HOPA])).find(({ figure }) => figure === 'change');
    expect(group).toMatchObject({ title: 'Population change (%), 2018–2025', bars: [{ value: -3.7 }, { value: 8 }] });
  });

  it('separates the development ranks of provinces and districts', async () => {
    const groups = (await loadGroups(['08', HOPA])).filter(({ figure }) => figure === 'development');
    expect(groups.map(({ title }) => title)).toEqual([
      'Province development rank, 2017',
      'District development rank, 2022',
    ]);
  });

  it("names each unit's year where the years differ", async () => {
    const comparison = await loadComparison(database, ['63', '27']);
    comparison.units[0]!.populationYear = 2026;
    expect(buildFigureGroups(comparison, formatters.en)[0]).toMatchObject({
      title: 'Population',
      bars: [{ label: 'Şanlıurfa · 2026' }, { label: 'Gaziantep · 2025' }],
    });
  });
});

describe('a bar', () => {
  it('runs left of zero for a negative value', () => {
    expect(createBarScale('change', [-10, 30])(-10)).toEqual({ start: 25, end: 0 });
  });

  it('is longest for development rank 1', () => {
    expect(createBarScale('development', [1, 81])(1)).toEqual({ start: 0, end: 100 });
  });

  it('is empty for a missing value', () => {
    expect(createBarScale('area', [null, 5])(null)).toEqual({ start: 0, end: 0 });
  });
});
