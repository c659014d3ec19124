import * as fc from 'fast-check';

import { createSortKey } from './sortKey';

function compareBySortKey(first: string, second: string) {
  return Number(createSortKey(first) > createSortKey(second)) - Number(createSortKey(first) < createSortKey(second));
}

it('sorts names in Turkish alphabetical order', () => {
  const expected = ['Çorum', 'Denizli', 'Iğdır', 'Isparta', 'İstanbul', 'İzmir', 'Sivas', 'Şırnak', 'Zonguldak'];
  expect([...expected].reverse().sort(compareBySortKey)).toEqual(expected);
});

it('ignores circumflexes', () => {
  expect(createSortKey('Kâhta')).toBe(createSortKey('Kahta'));
});

it('gives decomposed text the same key', () => {
  expect(createSortKey('İnegöl'.normalize('NFD'))).toBe(createSortKey('İnegöl'));
});

it("agrees with ICU's Turkish collation on any two words", () => {
  const collator = new Intl.Collator('tr', { sensitivity: 'base' });
  const word = fc.string({ unit: fc.constantFrom(...'acçdgğhıijoöpsştuüzCÇIİŞ'), maxLength: 4 });
  fc.assert(
    fc.property(word, word, (first, second) => compareBySortKey(first, second) === collator.compare(first, second)),
    { seed: 1, numRuns: 2000 },
  );
});
