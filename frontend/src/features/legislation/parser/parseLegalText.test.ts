import fc from 'fast-check';

import { FICTIONAL_LAW_TEXT } from '../../../../../dev/testing/fictionalLaw';
import { countCharacters, joinSections } from '../../../../../dev/testing/textContent';
import { parseLegalText, type TextTraits } from './parseLegalText';

const DIGITAL: TextTraits = { textQuality: 'digital', category: null };
const PRINTED: TextTraits = { textQuality: 'pdf_text', category: null };
const FULL_LINE = 'Şenlik alanındaki bütün uçurtmalar her sabah görevliler tarafından tek tek sayılır ve';

async function parseArticles(text: string, traits = DIGITAL) {
  return (await parseLegalText(text, traits)).filter(({ kind }) => kind === 'article');
}

async function parseParagraphs(text: string, traits = DIGITAL) {
  return (await parseLegalText(text, traits)).flatMap(({ paragraphs }) => paragraphs);
}

describe('article headings', () => {
  test.each([
    ['Madde 1 – ', 'Madde 1', ['1']],
    ['MADDE 1- ', 'MADDE 1', ['1']],
    ['Madde\n1 –\n', 'Madde 1', ['1']],
    ['Madde\n\n1\n\n–\n', 'Madde 1', ['1']],
    ['Madde 11/A- ', 'Madde 11/A', ['11/A']],
    ['Madde 25/a- ', 'Madde 25/a', ['25/A']],
    ['Ek Madde 2 – ', 'Ek Madde 2', ['ek-2']],
    ['Ek\nMadde 2 – ', 'Ek Madde 2', ['ek-2']],
    ['GEÇİCİ MADDE 3- ', 'GEÇİCİ MADDE 3', ['gecici-3']],
    ['Muvakkat Madde 3 – ', 'Muvakkat Madde 3', ['gecici-3']],
    ['Geçici Madde – ', 'Geçici Madde', ['gecici']],
    ['Ek Geçici Madde 1 – ', 'Ek Geçici Madde 1', ['ek-gecici-1']],
    ['Mükerrer Madde 4 – ', 'Mükerrer Madde 4', ['mukerrer-4']],
    ['Madde 5-7 – ', 'Madde 5-7', ['5', '6', '7']],
    ['MADDE 5 ila 7 - ', 'MADDE 5 ila 7', ['5', '6', '7']],
    ['MADDE 5-6-7-\n', 'MADDE 5-6-7', ['5', '6', '7']],
  ])('%j is a heading', async (heading, label, articleKeys) => {
    expect(await parseArticles(`${heading}İpler sarılır.`)).toMatchObject([
      { label, articleKeys, paragraphs: ['İpler sarılır.'] },
    ]);
  });

  test('a number that starts the body is not the end of a range', async () => {
    expect(await parseArticles('MADDE 1-9901 sayılı Kanun uygulanır.')).toMatchObject([{ articleKeys: ['1'] }]);
  });

  test('a title follows an em dash', async () => {
    expect(await parseArticles('MADDE 1 — Amaç\n\n(1) İpler sarılır.', PRINTED)).toMatchObject([
      { label: 'MADDE 1', title: 'Amaç', paragraphs: ['(1) İpler sarılır.'] },
    ]);
  });

  test('a title that precedes the heading belongs to that article', async () => {
    expect(await parseArticles('Madde 1 – İpler sarılır.\n\nKuyruk\nboyu\n\nMadde 2 – Kuyruk ölçülür.')).toMatchObject([
      { title: null, paragraphs: ['İpler sarılır.'] },
      { title: 'Kuyruk boyu' },
    ]);
  });

  test('the last item of an unpunctuated list is not the next title', async () => {
    const [first] = await parseArticles('Madde 1 – Gereçler:\n\na) Makara\n\nb) Çıta\n\nMadde 2 – Kuyruk ölçülür.');
    expect(first?.paragraphs.at(-1)).toBe('b) Çıta');
  });

  test('lower-case madde at the start of a wrapped line is not a heading', async () => {
    expect(await parseArticles('Madde 1 – Bu konuda ek\nmadde 2 - hükümleri uygulanır.')).toHaveLength(1);
  });

  test('a quoted heading is not a heading', async () => {
    expect(await parseArticles('MADDE 1- Şu madde eklenmiştir.\n\n“MADDE 5- İpler sarılır.”')).toHaveLength(1);
  });

  test('the headings inside a quoted passage are not headings', async () => {
    const text = 'MADDE 1- Eklenmiştir.\n\n“İp\n\nMADDE 2- Sarılır.\n\nMADDE 9- Kesilir.”\n\nMADDE 2- Yürürlüğe girer.';
    expect(await parseArticles(text)).toMatchObject([{ label: 'MADDE 1' }, { paragraphs: ['Yürürlüğe girer.'] }]);
  });

  test('a ruling has no articles of its own', async () => {
    expect(await parseArticles('Madde 1 – İpler sarılır.', { ...DIGITAL, category: 'court_decision' })).toEqual([]);
  });

  test('an unincorporated article names its source and takes no key of the act', async () => {
    const text = `Geçici Madde 1 – İpler sarılır.\n\n9901 SAYILI KANUNA\n\nİŞLENEMEYEN HÜKÜMLER
\n1) 2/5/2010 tarihli ve 9960 sayılı Kanunun geçici maddesi:\n\nGeçici Madde 1 – Fener yakılır.`;
    expect(await parseArticles(text)).toMatchObject([
      { articleKeys: ['gecici-1'], origin: null },
      { articleKeys: [], origin: '2/5/2010 tarihli ve 9960 sayılı Kanunun geçici maddesi' },
    ]);
  });

  test('an article whose number repeats names its chapter', async () => {
    const text = `BİRİNCİ BÖLÜM\n\nİpler\n\nGEÇİCİ MADDE 1- Sarılır.\n\nİKİNCİ BÖLÜM\n\nFenerler\n\nGEÇİCİ MADDE 1- Yakılır.`;
    expect(await parseArticles(text)).toMatchObject([
      { origin: 'BİRİNCİ BÖLÜM İpler' },
      { origin: 'İKİNCİ BÖLÜM Fenerler' },
    ]);
  });

  test('a cell of the amendment table is not a heading', async () => {
    const table = (await parseLegalText(FICTIONAL_LAW_TEXT, DIGITAL)).at(-1);
    expect(table).toMatchObject({
      kind: 'appendix',
      paragraphs: ['Değiştiren Kanun · Maddeler · Tarih', '9950 · 1 · 1/5/2001', '9960 · Ek Madde 2 · 1/6/2010'],
    });
  });
});

describe('paragraphs', () => {
  test('a division takes the title below it', async () => {
    const [, division] = await parseLegalText(FICTIONAL_LAW_TEXT, DIGITAL);
    expect(division).toMatchObject({ kind: 'division', label: 'BİRİNCİ BÖLÜM', title: 'Genel Hükümler' });
  });

  test('a text without articles reads as paragraphs', async () => {
    expect(await parseLegalText('İpler\nsarılır.\r\n\r\nFener\nyakılır.', DIGITAL)).toMatchObject([
      { kind: 'text', paragraphs: ['İpler sarılır.', 'Fener yakılır.'] },
    ]);
  });

  test('a lone clause marker joins its text', async () => {
    expect(await parseParagraphs('D)\n\n(Değişik: 1/4/2001-9950/1\n\nmd.)\nİpler sarılır.')).toEqual([
      'D) (Değişik: 1/4/2001-9950/1 md.) İpler sarılır.',
    ]);
  });

  test('a sentence continues after an omission and its footnote mark', async () => {
    expect(await parseParagraphs('İpler gerekirse (…)\n[4]\n\nKurul tarafından sarılır.')).toEqual([
      'İpler gerekirse (…)[4] Kurul tarafından sarılır.',
    ]);
  });

  test('a printed clause starts a paragraph without a blank line', async () => {
    expect(await parseParagraphs(`a) ${FULL_LINE}\nyazılır,\nb) Fener yakılır.`, PRINTED)).toHaveLength(2);
  });

  test('a wrapped reference to a clause does not start a paragraph', async () => {
    expect(await parseParagraphs(`${FULL_LINE}\n(a) bendine göre yazılır.`, PRINTED)).toHaveLength(1);
  });

  test('a word that was hyphenated in print is joined', async () => {
    expect(await parseParagraphs('Bütün uçurt-\nmalar sayılır.', PRINTED)).toEqual(['Bütün uçurtmalar sayılır.']);
  });

  test('a compound that wraps at its hyphen keeps it', async () => {
    expect(await parseParagraphs('Bir teknik-\nekonomik etüt.', PRINTED)).toEqual(['Bir teknik-ekonomik etüt.']);
  });
});

describe('footnotes', () => {
  test('a closing footnote moves to the article that has its mark', async () => {
    const article = (await parseArticles(FICTIONAL_LAW_TEXT)).find(({ articleKeys }) => articleKeys[0] === '11');
    expect(article?.footnotes.map((footnote) => footnote.slice(0, 12))).toEqual(['[2] 2/5/2010', '[3] Çanın ye']);
  });

  test('a page footnote is taken out of the sentence that it interrupts', async () => {
    const text = `MADDE 1- (1) İpler sarılır.1\n(2) ${FULL_LINE}\n
1 2/5/2010 tarihli ve 9960 sayılı Kanunla bu fıkra\ndeğiştirilmiştir.\ndeftere yazılır.`;
    expect(await parseArticles(text, PRINTED)).toMatchObject([
      {
        paragraphs: ['(1) İpler sarılır.[1]', `(2) ${FULL_LINE} deftere yazılır.`],
        footnotes: ['[1] 2/5/2010 tarihli ve 9960 sayılı Kanunla bu fıkra değiştirilmiştir.'],
      },
    ]);
  });

  test('a number that ends a wrapped line is not taken for a footnote mark', async () => {
    const text = `${FULL_LINE} Kanunun 1\ninci maddesi uygulanır.\n\n1 2/5/2010 tarihli Kanunla değiştirilmiştir.`;
    expect(await parseParagraphs(text, PRINTED)).toEqual([`${FULL_LINE} Kanunun 1 inci maddesi uygulanır.`]);
  });

  test('a footnote under a rule is not a numbered paragraph', async () => {
    const text = 'MADDE 1- (1) İpler sarılır.\n\n______\n\n(1) Bu fıkra değiştirilmiştir.\n\n(2) Fener yakılır.';
    expect(await parseArticles(text)).toMatchObject([
      { paragraphs: ['(1) İpler sarılır.', '(2) Fener yakılır.'], footnotes: ['(1) Bu fıkra değiştirilmiştir.'] },
    ]);
  });
});

describe('properties', () => {
  const options = { seed: 5442, numRuns: 400 };
  const traits = fc.constantFrom(DIGITAL, PRINTED);

  test('no arrangement of legal fragments loses or adds content', async () => {
    const fragment = fc.constantFrom(
      ...['Madde', 'MADDE 2-', 'Ek', 'Geçici Madde –', 'MADDE 3 — Amaç', '1', '–', '[1]', '[2]', 'a)', '(1)', '(…)'],
      ...['BİRİNCİ BÖLÜM', 'İŞLENEMEYEN HÜKÜMLER', 'GÖSTERİR LİSTE', '(Ek:', '1/4/2001', 'md.)', '“', '”', '_____'],
      ...[
        'İpler',
        'sarılır.',
        'sarılır.1',
        'uçurt-',
        '1 2/5/2010 tarihli',
        'eklenmiştir.',
        '| ip |',
        '4734',
        'M',
        'adde',
      ],
    );
    const text = fc
      .array(fc.tuple(fragment, fc.constantFrom(' ', '\n', '\n\n')), { maxLength: 60, size: 'max' })
      .map((parts) => parts.flat().join(''));
    await fc.assert(
      fc.asyncProperty(text, traits, async (source, sourceTraits) => {
        expect(countCharacters(joinSections(await parseLegalText(source, sourceTraits)))).toEqual(
          countCharacters(source),
        );
      }),
      options,
    );
  });

  test('arbitrary Unicode keeps its content', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary', size: 'large' }), traits, async (source, sourceTraits) => {
        expect(countCharacters(joinSections(await parseLegalText(source, sourceTraits)))).toEqual(
          countCharacters(source),
        );
      }),
      options,
    );
  });

  test('the positions of line wraps do not change a digital text', async () => {
    const expectedSections = await parseLegalText(FICTIONAL_LAW_TEXT, DIGITAL);
    await fc.assert(
      fc.asyncProperty(fc.infiniteStream(fc.constantFrom(' ', ' ', '\n')), async (separators) => {
        const text = FICTIONAL_LAW_TEXT.replace(/ /g, () => separators.next().value);
        expect(await parseLegalText(text, DIGITAL)).toEqual(expectedSections);
      }),
      { ...options, numRuns: 100 },
    );
  });
});

test.each(['İKİNCİBÖLÜM', 'İKİNCİ KISlM'])('mistyped heading %s stays out of the previous article', async (label) => {
  const [article] = await parseArticles(`Madde 1 – İpler sarılır.\n\n${label}\n\nFenerler\n\nMadde 2 – Fener yakılır.`);
  expect(article?.paragraphs).toEqual(['İpler sarılır.']);
});

test('a page number in a digital text stays out of the paragraphs', async () => {
  expect(await parseParagraphs('Madde 1 – İpler sarılır.\n\n6204\n\nFener yakılır.\n\n6205')).not.toContain('6204');
});

test('a table cell is not taken for a page number', async () => {
  expect(await parseParagraphs('Madde 1 – İp boyları:\n\nKeten ipler,\n\n1500')).toContain('1500');
});

test('a repeated footnote mark after an item is not read as a number', async () => {
  const text = 'Madde 1 – İpler sarılır.\n[1]\n\nMadde 2 – a) Kopan uçurtmayı,\n1\n\n[1]\n\nKurgusal bir dipnot.';
  expect((await parseArticles(text))[1]).toMatchObject({
    paragraphs: ['a) Kopan uçurtmayı,[1]'],
    footnotes: ['[1] Kurgusal bir dipnot.'],
  });
});

test('a publication detail stays on the line of its label', async () => {
  expect(await parseParagraphs('Sayı :\n\n99001\n\nSayfa :\n\n3')).toEqual(['Sayı : 99001', 'Sayfa : 3']);
});
