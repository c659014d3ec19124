import * as fc from 'fast-check';

import { openBundledDatabase } from '../../../dev/testing/databases';
import { computeEditDistance } from '../../../dev/testing/editDistance';
import { getAllowedEditCount, isWithinEdits } from './editDistance';
import { findCorrections } from './vocabulary';

it('allows one edit from five characters, two from nine and none in a number', () => {
  expect(['bolu', 'izmir', 'istanbul', 'gaziantep', '12345'].map(getAllowedEditCount)).toEqual([0, 1, 1, 2, 0]);
});

it('agrees with the textbook edit distance', () => {
  const word = fc.string({ unit: fc.constantFrom(...'abc'), maxLength: 6 });
  const property = fc.property(word, word, fc.nat(2), (first, second, editCount) => {
    expect(isWithinEdits(first, second, editCount)).toBe(computeEditDistance(first, second) <= editCount);
  });
  fc.assert(property, { seed: 1, numRuns: 5000 });
});

it('finds the same corrections as a scan of the vocabulary', async () => {
  const database = openBundledDatabase();
  const words = (await database.query<{ word: string }>('SELECT word FROM searchWords')).map(({ word }) => word);
  const letter = fc.constantFrom(...'aeiklr');
  const edit = fc.tuple(fc.nat(8), letter, fc.constantFrom('insert', 'delete', 'substitute', 'transpose'));
  const misspelling = fc.tuple(fc.constantFrom(...words), fc.array(edit, { maxLength: 2 })).map(([word, edits]) => {
    const letters = [...word];
    for (const [index, newLetter, kind] of edits) {
      if (kind === 'transpose') letters.splice(index, 0, ...letters.splice(index, 2).reverse());
      else letters.splice(index, kind === 'insert' ? 0 : 1, kind === 'delete' ? '' : newLetter);
    }
    return letters.join('');
  });

  const property = fc.asyncProperty(misspelling, async (term) => {
    const expected = words.filter((word) => word !== term && isWithinEdits(term, word, getAllowedEditCount(term)));
    expect((await findCorrections(database, [term])).get(term)?.sort() ?? []).toEqual(expected);
  });
  await fc.assert(property, { seed: 1, numRuns: 1000 });
});
