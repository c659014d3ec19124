import { buildCsv } from './csv';

test('a table has a byte order mark, semicolons and decimal commas', () => {
  expect(
    buildCsv([
      ['İl', 'Yoğunluk'],
      ['Şanlıurfa', 117.8],
    ]),
  ).toBe('\uFEFFİl;Yoğunluk\r\nŞanlıurfa;117,8');
});

test.each(['=1+1', '+90', '@A1', '-A1'])('the cell %s stays text', (cell) => {
  expect(buildCsv([[cell]])).toBe(`\uFEFF"'${cell}"`);
});

test('a negative figure stays a number', () => {
  expect(buildCsv([[-4.5]])).toBe('\uFEFF-4,5');
});
