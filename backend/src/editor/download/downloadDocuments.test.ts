import type { ServerResponse } from 'node:http';

import { runEditor } from '../../../../dev/testing/backend';
import { startLoopbackServer } from '../../../../dev/testing/loopbackServer';
import { createSampleDatabase } from '../../../../dev/testing/publishing';
import { SAMPLE_DATASET } from '../../../../dev/testing/syncFixtures';
import { createTextPdf } from '../../../../dev/testing/textPdf';
import { readDraft } from '../../publishing/draft';
import { computeSha256 } from '../../publishing/files';
import { downloadDocuments } from './downloadDocuments';

const LINES = Array.from(
  { length: 12 },
  (_, index) => `Madde ${index + 1} - Bu satir yalnizca deneme icin yazilmis bir ornektir.`,
);
const TEXT_PDF = createTextPdf(LINES);
const SCANNED_PDF = createTextPdf(['Sayfa 1']);

const RESPONSES: Record<string, (response: ServerResponse) => void> = {
  '/text.pdf': (response) => response.end(TEXT_PDF),
  '/scan.pdf': (response) => response.end(SCANNED_PDF),
  '/moved.pdf': (response) => response.writeHead(302, { location: '/text.pdf' }).end(),
  '/page.pdf': (response) => response.end('<html>Sayfa bulunamadı</html>'),
  '/missing.pdf': (response) => response.writeHead(404).end(),
  '/busy.pdf': (response) => response.writeHead(429).end(),
  '/damaged.pdf': (response) => response.end('%PDF-1.4\n%%EOF'),
  '/cut.pdf': (response) => response.write(TEXT_PDF.subarray(0, 100), () => response.destroy()),
  '/huge.pdf': (response) => response.writeHead(200, { 'content-length': 260_000_000 }).write(TEXT_PDF),
};

/** Every document's pdfUrl points at the loopback mock. */
async function createMirror(...paths: string[]) {
  const requestedPaths: string[] = [];
  const server = await startLoopbackServer((request, response) => {
    requestedPaths.push(request.url!);
    RESPONSES[request.url!](response);
  });
  onTestFinished(server.close);
  const documents = paths.map((path, index) => ({
    ...SAMPLE_DATASET.documents[0],
    id: `belge-${index}`,
    pdfUrl: server.url + path,
  }));
  const { url, database } = await createSampleDatabase({ ...SAMPLE_DATASET, documents });
  const listRecords = async () => (await readDraft(database)).changes.map(({ record }) => record);
  return { url, database, requestedPaths, listRecords };
}

test('a PDF is mirrored into the draft with its text', async () => {
  const { database, listRecords } = await createMirror('/text.pdf');
  await downloadDocuments(database);
  const textSha256 = computeSha256(Buffer.from(`${LINES.join('\n')}\n`));
  expect(await listRecords()).toMatchObject([
    { pdfSha256: computeSha256(TEXT_PDF), textSha256, textQuality: 'pdf_text' },
  ]);
});

test('a scan is mirrored without a text', async () => {
  const { database, listRecords } = await createMirror('/scan.pdf');
  await downloadDocuments(database);
  expect(await listRecords()).toMatchObject([{ pdfSha256: computeSha256(SCANNED_PDF), textSha256: null }]);
});

test('a file that two documents share is fetched once and gives neither a text', async () => {
  const { database, requestedPaths, listRecords } = await createMirror('/text.pdf#page=1', '/text.pdf#page=9');
  await downloadDocuments(database);
  const expectedRecord = { pdfSha256: computeSha256(TEXT_PDF), textSha256: null };
  expect([requestedPaths, await listRecords()]).toMatchObject([['/text.pdf'], [expectedRecord, expectedRecord]]);
});

test('a redirect is followed', async () => {
  const { database } = await createMirror('/moved.pdf');
  expect(await downloadDocuments(database)).toEqual({ pdfCount: 1, problems: [] });
});

test('a second run fetches only what the first did not', async () => {
  const { database, requestedPaths } = await createMirror('/text.pdf', '/scan.pdf');
  await downloadDocuments(database, { limit: 1 });
  await downloadDocuments(database);
  expect(requestedPaths).toEqual(['/text.pdf', '/scan.pdf']);
});

test('named documents are fetched alone', async () => {
  const { database, requestedPaths } = await createMirror('/text.pdf', '/scan.pdf');
  await downloadDocuments(database, { documentIds: ['belge-1'] });
  expect(requestedPaths).toEqual(['/scan.pdf']);
});

test('status 429 ends the requests to that host', async () => {
  const { database, requestedPaths } = await createMirror('/busy.pdf', '/text.pdf');
  await downloadDocuments(database);
  expect(requestedPaths).toEqual(['/busy.pdf']);
});

test.each([
  ['/page.pdf', 'The file is not a PDF'],
  ['/missing.pdf', 'Status 404'],
  ['/damaged.pdf', 'The PDF cannot be read'],
  ['/cut.pdf', 'other side closed'],
  ['/huge.pdf', 'The PDF exceeds 200 MB'],
])('%s is reported and not stored', async (path, expectedMessage) => {
  const { database, listRecords } = await createMirror(path);
  const { problems } = await downloadDocuments(database);
  expect([problems, await listRecords()]).toEqual([[expect.stringContaining(`${path}: ${expectedMessage}`)], []]);
});

test('the command continues after a failure and exits with 1', async () => {
  const { url } = await createMirror('/missing.pdf', '/text.pdf');
  expect(await runEditor(url, ['download-documents'])).toEqual({
    exitCode: 1,
    stdout: 'PDFs mirrored into the draft: 1.\n',
    stderr: expect.stringMatching(/Downloading: 2\/2\n.*missing\.pdf: Status 404/),
  });
});
