import * as fc from 'fast-check';

import { normalizeSearchText } from '../text/normalize';
import { parseLegalCitation } from './legalCitation';

const parseQuery = (query: string) => parseLegalCitation(normalizeSearchText(query));

it.each([
  ['5442 11/C', { article: '11', clause: 'C' }],
  ['5442/11-c', { article: '11', clause: 'C' }],
  ['5442 11c', { article: '11', clause: 'C' }],
  ['5442 m.11', { article: '11' }],
  ['5442 md11', { article: '11' }],
  ['5442 madde 11/2', { article: '11' }],
  ['5442 11. madde', { article: '11' }],
  ['5442 sayılı Kanunun 11 inci maddesi', { article: '11' }],
  ["5442 sayılı Kanun'un 11/C maddesi", { article: '11', clause: 'C' }],
  ['5442 ek madde 2', { article: 'ek-2' }],
  ['5393 m. 18/1-a', { article: '18', clause: 'A' }],
  ['5442 sayılı Kanunun 11 inci maddesinin (C) fıkrası uyarınca', { article: '11', clause: 'C' }],
  ['5442 s.k. 11', { article: '11' }],
  ['madde 11 5442', { article: '11' }],
  ['5442 ek 2', { article: 'ek-2' }],
  ['5442 GEÇİCİ 3. madde', { article: 'gecici-3' }],
  ['law 5442 provisional article 3', { article: 'gecici-3' }],
  ['article 11 of law no. 5442', { article: '11' }],
])('reads the article in %s', (query, reference) => {
  expect(parseQuery(query)?.reference).toEqual(reference);
});

it.each(['il idaresi', '19 mayıs', '112 acil çağrı', 'belediye 2'])('finds no citation in %s', (query) => {
  expect(parseQuery(query)).toBeNull();
});

it('reads any law and article number', () => {
  const separator = fc.constantFrom(' ', '/', ' md ', ' madde ', ' article ');
  const number = fc.integer({ min: 1, max: 9999 });
  const property = fc.property(number, separator, number, (law, marker, article) => {
    const expected = { subject: `${law}`, isNumber: true, reference: { article: `${article}` } };
    expect(parseQuery(`${law}${marker}${article}`)).toEqual(expected);
  });
  fc.assert(property, { seed: 1 });
});
