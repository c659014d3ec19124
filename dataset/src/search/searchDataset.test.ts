import * as fc from 'fast-check';

import { openBundledDatabase } from '../../../dev/testing/databases';
import type { SqlExecutor } from '../sqlite/database';
import { readRecords } from '../sqlite/rowReader';
import type { SearchGroup } from './groups';
import { isQueryTooShort, searchDataset } from './searchDataset';

const database = openBundledDatabase();

async function findHits(query: string, group?: SearchGroup) {
  const { groups } = await searchDataset(database, query, 100);
  return groups.filter((result) => !group || result.group === group).flatMap(({ hits }) => hits);
}

async function findFirstHit(query: string) {
  return (await searchDataset(database, query)).groups[0]?.hits[0];
}

describe('units', () => {
  it('acceptance check 5: sanliurfa finds Şanlıurfa first among the provinces', async () => {
    expect(await findFirstHit('sanliurfa')).toMatchObject({ group: 'provinces', name: 'Şanlıurfa' });
  });

  it('acceptance check 6: diyarbakr finds Diyarbakır', async () => {
    expect(await findFirstHit('diyarbakr')).toMatchObject({ group: 'provinces', name: 'Diyarbakır' });
  });

  it.each(
    Object.entries({
      Şanlıurfa: ['ŞANLIURFA', 'urfa', 'şanlı urfa', 'şanlı urf', '63', 'sanliu', 'urfa ili', 'urfa province'],
      Iğdır: ['igdir', 'IĞDIR', 'ığdır'],
      İzmir: ['İZMİR', 'IZMIR', "izmir'in"],
      Diyarbakır: ['diyarbakri', 'diyrabakr'],
      Hakkari: ['Hakkâri'],
      Kahta: ['kâhta'],
      Muğla: ['Muğla'.normalize('NFD')],
      Gaziantep: ['antep', 'gazi antpe'],
      Kahramanmaraş: ['maraş'],
      Afyonkarahisar: ['afyon'],
      Mersin: ['içel'],
      Ankara: ["Ankara'nın", '06', 'an'],
      Kahramankazan: ['kazan'],
      '19 Mayıs': ['ondokuzmayıs', 'on dokuz mayıs', '19mayıs'],
      Marmaraereğlisi: ['marmara ereğlisi'],
      Pendik: ['pendik ilçesi', 'pendik district', 'istanbul pendik'],
    }).flatMap(([name, queries]) => queries.map((query) => [query, name])),
  )('%s finds %s first', async (query, name) => {
    expect((await findFirstHit(query))?.name).toBe(name);
  });

  it.each(['bolu merkez', 'merkez bolu', 'bolu merkz', 'bolu merkez ilçesi', 'bolu central district'])(
    '%s finds the central district of Bolu',
    async (query) => expect((await findFirstHit(query))?.id).toBe('1199'),
  );

  it('finds every province first by its name, its aliases and its plate code', async () => {
    for (const { id, name, aliases } of await readRecords(database, 'provinces')) {
      for (const query of [id, name, ...aliases]) expect((await findFirstHit(query))?.id, query).toBe(id);
    }
  });

  it('finds every district first by its province and its name or alias', async () => {
    const provinceNames = new Map((await readRecords(database, 'provinces')).map(({ id, name }) => [id, name]));
    for (const { id, provinceId, name, aliases } of await readRecords(database, 'districts')) {
      for (const query of [name, ...aliases].map((alias) => `${provinceNames.get(provinceId)} ${alias}`)) {
        expect((await findFirstHit(query))?.id, query).toBe(id);
      }
    }
  });

  it('gives a term under five characters no typo', async () => {
    expect((await findHits('vam')).map(({ name }) => name)).not.toContain('Van');
  });

  it('gives a term under nine characters one typo only', async () => {
    expect(await findHits('trbazn', 'provinces')).toEqual([]);
  });
});

describe('ranking', () => {
  it('puts the exact İzmit above the similar İzmir, across groups', async () => {
    const units = (await findHits('izmit')).filter(({ group }) => group === 'provinces' || group === 'districts');
    expect(units.map(({ name }) => name)).toEqual(['İzmit', 'İzmir']);
  });

  it('orders districts of one name by population, each with its province', async () => {
    expect((await findHits('yenişehir', 'districts')).map(({ details }) => details)).toMatchObject([
      { unit: { provinceName: 'Mersin' } },
      { unit: { provinceName: 'Diyarbakır' } },
      { unit: { provinceName: 'Bursa' } },
    ]);
  });

  it('puts a whole name above a more populous prefix', async () => {
    expect((await findHits('marmara', 'districts')).map(({ name }) => name)).toEqual(['Marmara', 'Marmaraereğlisi']);
  });

  it('counts every match, whatever the limit', async () => {
    const [districts] = (await searchDataset(database, 'bolu ilçesi', 2)).groups;
    expect([districts?.hits.length, districts?.totalCount]).toEqual([2, 9]);
  });
});

describe('legislation', () => {
  it.each(['5442', '5442 sayılı kanun', 'law no. 5442', '5442 md', 'il idaresi', 'il id', '5442 sayılı il idaresi'])(
    '%s finds İl İdaresi Kanunu first',
    async (query) => expect(await findFirstHit(query)).toMatchObject({ id: 'kanun-5442', reference: undefined }),
  );

  it('puts the core law 657 above the older law with that number', async () => {
    expect((await findHits('657')).slice(0, 2).map(({ id }) => id)).toEqual(['kanun-657', 'kanun-657-tertip-3']);
  });

  it.each([
    ['5442 11/C', 'kanun-5442', { article: '11', clause: 'C' }],
    ['5442 md 11', 'kanun-5442', { article: '11' }],
    ['5442/11', 'kanun-5442', { article: '11' }],
    ['il idaresi kanunu 11/C', 'kanun-5442', { article: '11', clause: 'C' }],
    ['657/4', 'kanun-657', { article: '4' }],
    ['belediye kanunu ek madde 2', 'kanun-5393', { article: 'ek-2' }],
    ['anayasa md. 127', 'anayasa-2709', { article: '127' }],
    ['article 18 of municipality law', 'kanun-5393', { article: '18' }],
  ])('%s links to an article of %s', async (query, id, reference) => {
    expect(await findFirstHit(query)).toMatchObject({ id, reference });
  });

  it('tells a law from a decree with the same number', async () => {
    expect((await findFirstHit('3 sayılı kanun'))?.id).toBe('kanun-3');
    expect((await findFirstHit('3 sayılı Cumhurbaşkanlığı Kararnamesi'))?.id).toBe('cbk-3');
  });

  it('reads 2026/15 as the number of a circular', async () => {
    expect(await findFirstHit('2026/15')).toMatchObject({ details: { category: 'circular' }, reference: undefined });
  });

  it('leaves out a gazette row that repeats another row', async () => {
    const [duplicate] = await readRecords(database, 'documents', 'WHERE duplicateOfId IS NOT NULL LIMIT 1');
    const ids = (await findHits(duplicate!.title)).map(({ id }) => id);
    expect(ids).toContain(duplicate!.duplicateOfId);
    expect(ids).not.toContain(duplicate!.id);
  });

  it('lists court decisions as case law', async () => {
    expect((await findFirstHit('2021/63186'))?.group).toBe('caseLaw');
  });
});

describe('institutions and news', () => {
  it.each([
    ['ankara valiliği', 'Ankara Valiliği'],
    ['governorship of ankara', 'Ankara Valiliği'],
    ['ankara university', 'Ankara Üniversitesi'],
    ['pendik munic', 'Pendik Belediyesi'],
    ['bolu special prov', 'Bolu İl Özel İdaresi'],
    ['pendik district governorship', 'Pendik Kaymakamlığı'],
    ['pendik kaymakamlık', 'Pendik Kaymakamlığı'],
  ])('%s finds %s first', async (query, name) => {
    expect((await findFirstHit(query))?.name).toBe(name);
  });

  it('finds every news item and article in its group by its Turkish and English titles', async () => {
    for (const { id, kind, title, titleEn } of await readRecords(database, 'news')) {
      for (const query of [title, titleEn ?? title]) {
        const hits = await findHits(query, kind === 'article' ? 'articles' : 'news');
        expect(hits[0]?.id, query).toBe(id);
      }
    }
  });
});

describe('any input', () => {
  it.each(['2024/7', 'e-devlet', 'T.C.', '"il', 'AND', 'il NOT', 'NEAR(a b)', '*', 'name:', '_bolu', '\0', '😀😀'])(
    'answers %j',
    async (query) => expect(searchDataset(database, query)).resolves.toHaveProperty('groups'),
  );

  it.each(['a', 'il ', 'kanun ', '1/'])('answers 5,000 characters of %j', async (unit) => {
    await expect(searchDataset(database, unit.repeat(5000).slice(0, 5000))).resolves.toHaveProperty('groups');
  });

  const word = fc.constantFrom(
    ...'vali valisi kaymakamı governor of the who is kim district law 5442 11/C md ek sayılı bolu merkez kanun OR " *'.split(
      ' ',
    ),
  );
  const anyQuery = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(word, { maxLength: 5 }).map((words) => words.join(' ')),
  );

  it('gives each group distinct hits and a count that equals their number', async () => {
    const property = fc.asyncProperty(anyQuery, async (query) => {
      for (const { hits, totalCount } of (await searchDataset(database, query, 10_000)).groups) {
        expect([hits.length, new Set(hits.map(({ id }) => id)).size]).toEqual([totalCount, totalCount]);
      }
    });
    await fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('previews the start of the full list', async () => {
    const property = fc.asyncProperty(anyQuery, async (query) => {
      const { groups } = await searchDataset(database, query, 50);
      const expected = groups.map((result) => ({ ...result, hits: result.hits.slice(0, 2) }));
      expect((await searchDataset(database, query, 2)).groups).toEqual(expected);
    });
    await fc.assert(property, { seed: 2, numRuns: 300 });
  });

  it('treats one letter as too short', () => {
    expect(['a', ' Ş ', 'ab', '*', ''].map(isQueryTooShort)).toEqual([true, true, false, false, false]);
  });

  it.each([
    ['bolu', 1],
    ['diyrabakr', 2],
    ['diyrabakr valisi', 3],
  ])('answers %s with %i statements', async (query, statementCount) => {
    const spy = vi.fn(database.query);
    await searchDataset({ ...database, query: spy } as SqlExecutor, query);
    expect(spy).toHaveBeenCalledTimes(statementCount);
  });
});
