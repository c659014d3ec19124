import fc from 'fast-check';

import { openBundledDatabase } from '../../../../../dev/testing/databases';
import { findLawReferences, readActIndex, resolveLawReference } from './lawReferences';
import { splitSpans } from './spans';

describe('spans', () => {
  test('sets apart the marker, the amendment note and the footnote mark', () => {
    const spans = splitSpans('C) (Değişik: 1/4/2001-9950/1 md.) İpler sarılır.[4]', []);
    expect(spans.filter(({ kind }) => kind !== 'plain')).toMatchObject([
      { kind: 'clauseMarker', text: 'C)' },
      { kind: 'amendmentNote', text: '(Değişik: 1/4/2001-9950/1 md.)' },
      { kind: 'footnoteMark', text: '[4]' },
    ]);
  });

  test('a parenthesis without a date is part of the provision', () => {
    expect(splitSpans('Ücret (Ek ödeme dahil) ödenir.', [])).toMatchObject([{ kind: 'plain' }]);
  });

  test('marks the words that match a search', () => {
    const spans = splitSpans('Şenlik başkanı karar verir.', ['senlik', 'baskan']);
    expect(spans.filter(({ isMatch }) => isMatch)).toMatchObject([{ text: 'Şenlik başkan' }]);
  });

  test('the spans of any paragraph concatenate to it', () => {
    const fragment = fc.constantFrom('a)', ' ', '(', ')', '(Ek: 1/4/2001', '[4]', '2559 sayılı ', 'Kanun', 'ip', 'İp');
    fc.assert(
      fc.property(fc.array(fragment, { maxLength: 30 }), (fragments) => {
        const text = fragments.join('');
        expect(splitSpans(text, ['ip']).reduce((joined, span) => joined + span.text, '')).toBe(text);
      }),
      { seed: 5442 },
    );
  });
});

describe('law references', () => {
  const dataset = openBundledDatabase();

  test.each([
    ['2559 sayılı Kanun', ['kanun-2559']],
    ['657 sayılı Kanunun eki', ['kanun-657']],
    ['8/5/1985 tarihli ve 3201 sayılı Kanun', ['kanun-3201-tertip-5']],
    ['3201 sayılı Emniyet Teşkilat Kanunu', ['kanun-3201']],
    ['2709 sayılı Türkiye Cumhuriyeti Anayasası', ['anayasa-2709']],
    ['375 sayılı Kanun Hükmünde Kararname', ['khk-375']],
    ['3 sayılı Cumhurbaşkanlığı Kararnamesi', ['cbk-3']],
    ['28/12/2005 tarihli ve 5442 sayılı Kanun', [null]],
    ['5442 sayılı Uçurtma Kanunu', [null]],
    ['9977 sayılı Kanun', [null]],
    ['7236 sayılı Resmî Gazete’de çıkan Kanun', []],
    ['ekli 3 sayılı cetvelde ve bu Kanunda', []],
    ['2010/657 sayılı Kanun', []],
  ])('%s links to %j', async (text, expectedIds) => {
    const actIndex = await readActIndex(dataset);
    expect(findLawReferences(text).map((reference) => resolveLawReference(reference, actIndex))).toEqual(expectedIds);
  });
});
