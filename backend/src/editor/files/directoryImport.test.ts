import path from 'node:path';

import sharp from 'sharp';

import { createSampleDatabase, writeTemporaryFiles } from '../../../../dev/testing/publishing';
import { SAMPLE_DATASET } from '../../../../dev/testing/syncFixtures';
import { createTextPdf } from '../../../../dev/testing/textPdf';
import { readDraft } from '../../publishing/draft';
import { computeSha256 } from '../../publishing/files';
import { publishDraft } from '../../publishing/publish';
import { importImages } from './importImages';
import { importPdfs } from './importPdfs';
import { importTexts } from './importTexts';

const [firstId, secondId] = SAMPLE_DATASET.documents.map(({ id }) => id);
const PDF = createTextPdf(['Ornek']);

async function createImport(files: Record<string, string | Buffer>) {
  const { database } = await createSampleDatabase();
  const listFiles = () => database.selectFrom('files').selectAll().execute();
  return { database, directory: writeTemporaryFiles(files), listFiles };
}

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
}

describe('texts', () => {
  test('take their date and quality from the table beside the directory', async () => {
    const { database, directory } = await createImport({
      [`texts/${firstId}.txt`]: 'Örnek',
      'texts.csv': `documentId;textAsOfDate;textQuality\n${firstId};02.01.2027;ocr`,
    });
    const [{ record }] = await importTexts(database, path.join(directory, 'texts'));
    const textSha256 = computeSha256(Buffer.from('Örnek'));
    expect(record).toMatchObject({ textSha256, textByteCount: 6, textAsOfDate: '2027-01-02', textQuality: 'ocr' });
  });

  test('are stored as UTF-8 with Unix line ends', async () => {
    const { database, directory, listFiles } = await createImport({
      [`${firstId}.TXT`]: Buffer.from('\xfe\r\n', 'latin1'),
    });
    await importTexts(database, directory, { encoding: 'windows-1254', quality: 'digital' });
    expect((await listFiles())[0].content.toString()).toBe('ş\n');
  });

  test('need a quality', async () => {
    const { database, directory } = await createImport({ [`${firstId}.txt`]: 'Örnek' });
    await expect(importTexts(database, directory)).rejects.toThrow('Pass --quality');
  });

  test('are refused with the row of a bad metadata cell', async () => {
    const { database, directory } = await createImport({
      [`texts/${firstId}.txt`]: 'Örnek',
      'texts.csv': `documentId,textAsOfDate,textQuality\n${firstId},,good`,
    });
    await expect(importTexts(database, path.join(directory, 'texts'))).rejects.toThrow(
      'texts.csv:2: textQuality = "good"',
    );
  });
});

describe('PDFs', () => {
  test("fill their document's columns", async () => {
    const { database, directory } = await createImport({ [`${firstId}.pdf`]: PDF, '.DS_Store': '' });
    expect(await importPdfs(database, directory)).toMatchObject([
      { key: firstId, record: { pdfSha256: computeSha256(PDF), pdfByteCount: PDF.length } },
    ]);
  });

  test('are all checked in one run', async () => {
    const { database, directory } = await createImport({
      [`${firstId}.pdf`]: '<html></html>',
      [`${secondId}.pdf`]: PDF.subarray(0, 100),
      'unknown.pdf': PDF,
    });
    await expect(importPdfs(database, directory)).rejects.toThrow(/not a PDF\n.*truncated\n.*No record unknown/);
  });

  test('are not saved when one is bad', async () => {
    const { database, directory, listFiles } = await createImport({ [`${firstId}.pdf`]: PDF, 'unknown.pdf': PDF });
    await expect(importPdfs(database, directory)).rejects.toThrow();
    expect([await listFiles(), (await readDraft(database)).changes]).toEqual([[], []]);
  });
});

describe('images', () => {
  test.each([
    ['provinces/14.jpg', 'coverUrl', { width: 1280, height: 640 }],
    ['people/deniz-ornek.JPG', 'photoUrl', { width: 512, height: 256 }],
  ])('%s is resized and becomes %s', async (fileName, column, expectedSize) => {
    const { database, directory, listFiles } = await createImport({
      [fileName]: await createImage(3000, 1500).toBuffer(),
    });
    const [{ record }] = await importImages(database, directory);
    const [{ sha256, content }] = await listFiles();
    expect(record![column]).toBe(`/images/${sha256}`);
    expect(await sharp(content).metadata()).toMatchObject({ format: 'webp', ...expectedSize });
  });

  test('are turned upright and lose their metadata', async () => {
    const photo = await createImage(200, 100).withMetadata({ orientation: 6 }).toBuffer();
    const { database, directory, listFiles } = await createImport({ 'provinces/14.jpg': photo });
    await importImages(database, directory);
    const { width, height, exif } = await sharp((await listFiles())[0].content).metadata();
    expect([width, height, exif]).toEqual([100, 200, undefined]);
  });

  test('can be published', async () => {
    const { database, directory } = await createImport({ 'provinces/14.jpg': await createImage(20, 10).toBuffer() });
    await importImages(database, directory);
    expect(await publishDraft(database)).toMatchObject({ version: 2 });
  });

  test.each([
    ['a file that is no image', 'provinces/14.jpg', /14\.jpg: .*unsupported image format/],
    ['a directory without a table subdirectory', '14.jpg', /Expected a subdirectory named provinces/],
    ['a directory without images', 'provinces/14.heic', /No files to import/],
  ])('%s is refused', async (_name, fileName, expectedMessage) => {
    const { database, directory } = await createImport({ [fileName]: 'text' });
    await expect(importImages(database, directory)).rejects.toThrow(expectedMessage);
  });

  test('outside a table subdirectory are reported as skipped', async () => {
    const image = await createImage(20, 10).toBuffer();
    const { database, directory } = await createImport({ 'provinces/14.jpg': image, 'district/1346.jpg': image });
    const warn = vi.spyOn(console, 'warn').mockImplementation(() => {});
    onTestFinished(() => warn.mockRestore());
    await importImages(database, directory);
    expect(warn.mock.calls).toEqual([[expect.stringContaining(`Skipped ${path.join(directory, 'district')}:`)]]);
  });

  test('are found in a subdirectory of any letter case', async () => {
    const { database, directory } = await createImport({ 'Provinces/14.jpg': await createImage(20, 10).toBuffer() });
    expect(await importImages(database, directory)).toMatchObject([{ table: 'provinces', key: '14' }]);
  });

  test('two files for one record are refused', async () => {
    const image = await createImage(20, 10).toBuffer();
    const { database, directory } = await createImport({ 'provinces/14.jpg': image, 'provinces/14.jpeg': image });
    await expect(importImages(database, directory)).rejects.toThrow('is also for 14');
  });
});
