import * as fc from 'fast-check';

import { findHighlightRanges } from './highlight';

function getHighlights(text: string, ...terms: string[]) {
  return findHighlightRanges(text, terms).map(({ start, end }) => text.slice(start, end));
}

it('highlights the typed prefix in its original spelling', () => {
  expect(getHighlights('Şanlıurfa', 'sanli')).toEqual(['Şanlı']);
});

it('keeps combining marks inside the range of decomposed text', () => {
  expect(getHighlights('Muğla'.normalize('NFD'), 'mug')).toEqual(['Muğ'.normalize('NFD')]);
});

it('prefers the longest term, which is the correction', () => {
  expect(getHighlights('Diyarbakır', 'diyarbak', 'diyarbakir')).toEqual(['Diyarbakır']);
});

it('highlights an everyday name at the end of the official one', () => {
  expect(getHighlights('Şanlıurfa', 'urfa')).toEqual(['urfa']);
});

it('ignores a short term inside a word', () => {
  expect(getHighlights('Tatil', 'il')).toEqual([]);
});

it('joins adjacent words into one range', () => {
  expect(getHighlights('İl İdaresi Kanunu', 'il', 'idaresi')).toEqual(['İl İdaresi']);
});

it('gives ordered, disjoint ranges inside any text', () => {
  const text = fc.string({ unit: fc.constantFrom(..."aâİış\u0306 '-😀ß×") });
  const terms = fc.array(fc.string({ unit: fc.constantFrom(...'ais'), minLength: 1, maxLength: 4 }));
  const property = fc.property(text, terms, (displayText, termList) => {
    const ranges = findHighlightRanges(displayText, termList);
    const offsets = [0, ...ranges.flatMap(({ start, end }) => [start, end]), displayText.length];
    expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
