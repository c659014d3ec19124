import { parseDecreeTable } from './decreeTable';

const HEADER = ['ADI VE SOYADI', 'ESKİ GÖREVİ', 'YENİ GÖREVİ'];
const CELLS = ['Ada DENEME', 'Kars Valisi', 'Van Valisi'];
const EXPECTED_ROW = { rowNumber: 1, name: 'Ada DENEME', previousPost: 'Kars Valisi', newPost: 'Van Valisi' };

function parseCells(...table: string[][]) {
  return parseDecreeTable(table.map((cells, index) => ({ rowNumber: index + 1, cells })));
}

it('ignores a title above the header', () => {
  expect(parseCells(['LİSTE'], HEADER, CELLS)).toEqual([{ ...EXPECTED_ROW, lineNumber: 3 }]);
});

it('ignores the header that each page repeats', () => {
  expect(parseCells(HEADER, CELLS, HEADER)).toMatchObject([EXPECTED_ROW]);
});

it('finds the columns in any order', () => {
  expect(parseCells(HEADER.toReversed(), CELLS.toReversed())).toMatchObject([EXPECTED_ROW]);
});

it('joins the lines of a wrapped cell', () => {
  expect(parseCells(HEADER, ['Ada\u00a0DENEME', 'Kars\nValisi', 'Van  Valisi'])).toMatchObject([EXPECTED_ROW]);
});

it('names the expected columns when the header is missing', () => {
  expect(() => parseCells(CELLS)).toThrow('ADI SOYADI');
});

it('rejects a table with no rows', () => {
  expect(() => parseCells(HEADER)).toThrow('no rows');
});
