import * as fc from 'fast-check';

import { normalizeSearchText } from './normalize';

it.each([
  ['Turkish letters in both cases', 'ÇĞIİÖŞÜ çğıiöşü', 'cgiiosu cgiiosu'],
  ['circumflexes', 'Hakkâri Resmî USÛL', 'hakkari resmi usul'],
  ['decomposed letters', 'İZMİR Muğla'.normalize('NFD'), 'izmir mugla'],
  ['a suffix after a straight apostrophe', "Ankara'nın valisi", 'ankara valisi'],
  ['a suffix after a typographic apostrophe', 'İzmir’in', 'izmir'],
  ['a suffix after a number', "5442'nin", '5442'],
  ['quotation marks, keeping the quoted word', "'Bolu' ili", 'bolu ili'],
  ['spacing', ' il \t\u00a0idaresi\n', 'il idaresi'],
  ['punctuation', '5442 11/C, T.C.', '5442 11 c t c'],
])('folds %s', (_, text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

describe('for any text', () => {
  const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(..."İIıiğŞâ' ’-1") }));
  const check = (predicate: (text: string) => boolean) => fc.assert(fc.property(anyText, predicate), { seed: 1 });

  it('gives ASCII words separated by single spaces', () => {
    check((text) => /^([a-z0-9]+( [a-z0-9]+)*)?$/.test(normalizeSearchText(text)));
  });

  it('is idempotent', () => {
    check((text) => normalizeSearchText(normalizeSearchText(text)) === normalizeSearchText(text));
  });

  it('gives the same result for NFC and NFD', () => {
    check((text) => normalizeSearchText(text.normalize('NFC')) === normalizeSearchText(text.normalize('NFD')));
  });
});
