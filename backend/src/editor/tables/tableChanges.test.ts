import path from 'node:path';

import { readDataDirectory } from '@salname/dataset/node/dataDirectory';
import { DATA_DIRECTORY } from '@salname/dataset/node/paths';
import { type Dataset, tableColumns, type TableName } from '@salname/dataset/tables';
import ExcelJS from 'exceljs';

import { writeTemporaryFiles } from '../../../../dev/testing/publishing';
import { GOVERNOR, GOVERNOR_POSTING, SAMPLE_DATASET } from '../../../../dev/testing/syncFixtures';
import { applyChanges } from '../../publishing/changes';
import { createTableChanges } from './tableChanges';
import { readTableFile } from './tableFile';

const { provinces } = readDataDirectory(DATA_DIRECTORY).dataset;
const DATASET = { ...SAMPLE_DATASET, provinces };
const NEW_POSTING_HEADER = 'personId;title;unitId;startDate;sourceId\n';

interface Options {
  fileName?: string;
  dataset?: Dataset;
  encoding?: string;
  sheet?: string;
  ignoredColumns?: string[];
}

async function createChanges(
  table: TableName,
  content: string | Buffer,
  { fileName = 'table.csv', dataset = DATASET, ...options }: Options = {},
) {
  const columns = tableColumns[table].map(({ name }) => name);
  const rows = await readTableFile(path.join(writeTemporaryFiles({ [fileName]: content }), fileName), {
    ...options,
    columns,
  });
  return createTableChanges({ table, filePath: fileName, rows, ...options }, dataset);
}

async function readRecords(...parameters: Parameters<typeof createChanges>) {
  return (await createChanges(...parameters)).map(({ record }) => record);
}

async function readWorkbook(
  table: TableName,
  sheets: Record<string, unknown[][]>,
  { sheet, numberFormat }: { sheet?: string; numberFormat?: string } = {},
) {
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(sheets)) workbook.addWorksheet(name).addRows(rows);
  if (numberFormat) workbook.worksheets[0].getCell('B2').numFmt = numberFormat;
  return readRecords(table, Buffer.from(await workbook.xlsx.writeBuffer()), { fileName: 'table.xlsx', sheet });
}

describe('one edit in different forms', () => {
  const expectedRecords = [{ ...provinces.find(({ id }) => id === '06'), name: 'Çığşehir', areaKm2: 1234.5 }];
  const windows1254File = Buffer.from('id;name;areaKm2\r\n6;\xc7\xfd\xf0\xfeehir;1.234,5\r\n', 'latin1');

  test.each([
    ['a clean file', 'id,name,areaKm2\n06,Çığşehir,1234.5\n'],
    ['Turkish Excel', '\ufeffİl yüzölçümleri, 2026;;\r\n;;\r\nid;name;areaKm2\r\n6;Çığşehir;1.234,5\r\n;;\r\n'],
    ['tabs', 'id\tname\tareaKm2\n6\tÇığşehir\t1234,5'],
    ['other letter case and order', 'AREA KM2,İD,Name\n1234.5,06,Çığşehir\n'],
    ['stray spaces and empty rows', '\n id , name ,areaKm2\n\n 06 , "Çığşehir " ,\u00a01234.5\n\n'],
    ['mixed line ends', 'sep=,\rid,name,areaKm2\r\n06,Çığşehir,1234.5\n'],
    ['decomposed letters', 'id,name,areaKm2\n06,Çığşehir,1234.5\n'.normalize('NFD')],
    ['a repeated header', 'id,name,areaKm2\nid,name,areaKm2\n06,Çığşehir,1234.5\n'],
  ])('is read from %s, and other columns stay unchanged', async (_name, content) => {
    expect(await readRecords('provinces', content)).toEqual(expectedRecords);
  });

  test('is read from XLSX', async () => {
    const rows = [['İller'], [], ['id', 'name', 'areaKm2'], [6, 'Çığşehir', { formula: '1234+0.5', result: 1234.5 }]];
    expect(await readWorkbook('provinces', { Notlar: [['Örnek']], Sayfa1: rows })).toEqual(expectedRecords);
  });

  test('is read from Windows-1254 with the encoding option', async () => {
    expect(await readRecords('provinces', windows1254File, { encoding: 'windows-1254' })).toEqual(expectedRecords);
  });

  test('is refused in Windows-1254 without it', async () => {
    await expect(readRecords('provinces', windows1254File)).rejects.toThrow('--encoding windows-1254');
  });

  test('is refused in UTF-8 with the wrong encoding option', async () => {
    await expect(readRecords('provinces', 'id;name\n6;Çığşehir', { encoding: 'windows-1254' })).rejects.toThrow(
      'is UTF-8',
    );
  });
});

describe('a workbook', () => {
  const dateRows = [
    ['id', 'endDate'],
    [GOVERNOR_POSTING.id, new Date('2026-11-01')],
  ];

  test.each([
    ['dd.mm.yyyy', '2026-11-01'],
    ['mmm-yy', '2026-11'],
  ])('gives a date cell shown as %s the value %s', async (numberFormat, endDate) => {
    expect(await readWorkbook('postings', { Sayfa1: dateRows }, { numberFormat })).toMatchObject([{ endDate }]);
  });

  test('is refused when Excel turned a document number into a date', async () => {
    const rows = [
      ['id', 'number'],
      [SAMPLE_DATASET.documents[0].id, new Date('2024-07-01')],
    ];
    await expect(readWorkbook('documents', { Sayfa1: rows })).rejects.toThrow('turned this cell into a date');
  });

  test('keeps a formula result of 0', async () => {
    const rows = [
      ['id', 'villageCount'],
      [14, { formula: '1-1', result: 0 }],
    ];
    expect(await readWorkbook('provinces', { Sayfa1: rows })).toMatchObject([{ villageCount: 0 }]);
  });

  test('never clears a value for a formula without a result', async () => {
    const rows = [
      ['id', 'villageCount'],
      [14, { formula: '1+1' }],
    ];
    await expect(readWorkbook('provinces', { Sayfa1: rows })).rejects.toThrow('spreadsheet error');
  });

  test('with two matching sheets asks which one', async () => {
    await expect(readWorkbook('postings', { Eski: dateRows, Yeni: dateRows })).rejects.toThrow(
      '--sheet with one of "Eski", "Yeni"',
    );
  });

  test('is read from the named sheet', async () => {
    expect(await readWorkbook('postings', { Eski: [['id']], Yeni: dateRows }, { sheet: 'Yeni' })).toHaveLength(1);
  });
});

describe('a new posting', () => {
  const content = `${NEW_POSTING_HEADER}deniz-ornek;Vali;6;25.11.2026;sample-source`;

  test('needs neither an id nor a unit type', async () => {
    expect(await readRecords('postings', content)).toEqual([
      { ...GOVERNOR_POSTING, id: expect.stringMatching(/^posting-/), unitId: '06', startDate: '2026-11-25' },
    ]);
  });

  test('gets the same id when its file is imported again', async () => {
    const changes = await createChanges('postings', content);
    expect(await createChanges('postings', content, { dataset: applyChanges(DATASET, changes) })).toEqual(changes);
  });

  test('is refused when the appointment is recorded under another id', async () => {
    await expect(
      readRecords('postings', `${NEW_POSTING_HEADER}deniz-ornek;Vali;14;12.02.2024;sample-source`),
    ).rejects.toThrow('deniz-ornek-14 has this person');
  });
});

test('an empty cell clears its value', async () => {
  expect(await readRecords('provinces', 'id,areaKm2\n14,\n')).toMatchObject([{ areaKm2: null }]);
});

test('population rows are keyed by unit and year', async () => {
  expect(await createChanges('population', 'unitId;year;population\n6;2030;5.900.000')).toMatchObject([
    { key: '06:2030', record: { unitType: 'province', population: 5_900_000 } },
  ]);
});

test('an ignored column is skipped', async () => {
  const content = 'id,fullName,Notlar\ndeniz-ornek,Deniz Örnek,arandı';
  expect(await readRecords('people', content, { ignoredColumns: ['notlar'] })).toEqual([GOVERNOR]);
});

test('every problem is reported in one run with its file, row, column and value', async () => {
  const content = 'Başlık\n\nid;startDate;unitId\ndeniz-ornek-14;31.02.2026;14\nilke-deneme-gerede;01/02/2026;Gerede\n';
  await expect(readRecords('postings', content)).rejects.toMatchObject({
    problems: [
      expect.stringMatching(/^table\.csv:4: startDate = "31\.02\.2026": Expected "unknown" or a calendar date/),
      expect.stringMatching(/^table\.csv:5: startDate = "01\/02\/2026": Ambiguous date/),
      'table.csv:5: unitId = "Gerede": Expected a plate code or a TÜİK code',
    ],
  });
});

test('a mistyped id is one problem, which names the id', async () => {
  await expect(readRecords('postings', 'id;endDate\ndeniz-ornek-41;25.11.2026')).rejects.toMatchObject({
    problems: [expect.stringMatching(/^table\.csv:2: id = "deniz-ornek-41": No such record\. To add it, .*personId/)],
  });
});

test('an empty unitId is one problem, although unitType follows from it', async () => {
  await expect(readRecords('population', 'unitId;year;population\n;2030;100')).rejects.toMatchObject({
    problems: ['table.csv:2: unitId = "": A value is required'],
  });
});

test.each([
  ['an empty file', '', 'No header row found'],
  ['a header alone', 'id,fullName\n', 'No rows follow the header'],
  ['a header without id', 'fullName\nAda Örnek\n', 'The header needs id'],
  ['an unknown column', 'id,fullNme\ndeniz-ornek,Ada\n', 'table.csv:1: Column "fullNme" is unknown'],
  ['a repeated column', 'id,fullName,FULLNAME\nada,Ada,Ada\n', 'Column "FULLNAME" is repeated'],
  ['a repeated id', 'id,fullName\nada,Ada\nada,Eda\n', 'table.csv:3: id = "ada": Repeats table.csv:2'],
  ['a truncated row', 'id,fullName,photoUrl\ndeniz-ornek,Deniz\n', 'table.csv:2: Expected 3 cells, found 2'],
  ['an unquoted comma', 'id,fullName\nada,Örnek, Ada\n', 'table.csv:2: Cell 3 holds "Ada"'],
  ['an unclosed quote', 'id,fullName\nada,"Ada\n', 'Quote Not Closed'],
  ['a footer row', 'id,fullName\nada,Ada\nToplam,1\n', 'table.csv:3: id = "Toplam": No such record'],
  ['a new record without a required column', 'id\nada\n', 'To add it, the file needs fullName'],
])('%s is refused', async (_name, content, expectedMessage) => {
  await expect(readRecords('people', content)).rejects.toThrow(expectedMessage);
});

test.each(['table.xls', 'table.xlsb', 'table.xlsm', 'table.ods'])('%s is refused by its format', async (fileName) => {
  await expect(readRecords('people', Buffer.from([0xff]), { fileName })).rejects.toThrow('Save the table as XLSX');
});

test('a directory is refused by its path', async () => {
  const directory = writeTemporaryFiles({});
  await expect(readTableFile(directory)).rejects.toThrow(`${directory}: Expected a CSV or XLSX file`);
});
