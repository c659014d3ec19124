import { openBundledDatabase } from '../../../../dev/testing/databases';
import { readPdfSource } from './pdfSource';

const API_URL = 'https://api.test';
const SHA256 = 'a'.repeat(64);
const MIRROR_URL = `${API_URL}/pdfs/${SHA256}.pdf`;

async function readWithMirror(mirroredId: string, documentId: string, apiUrl: string | null = API_URL) {
  const database = openBundledDatabase();
  await database.query('UPDATE documents SET pdfSha256 = ?, pdfByteCount = 9 WHERE id = ?', [SHA256, mirroredId]);
  return (await readPdfSource(database, apiUrl, documentId))!;
}

it('lists the mirror before the official URL', async () => {
  const { locations, document } = await readWithMirror('kanun-5442', 'kanun-5442');

  expect(locations.map(({ url }) => url)).toEqual([MIRROR_URL, document.pdfUrl]);
});

it('omits the mirror when the app has no backend', async () => {
  const { locations, document } = await readWithMirror('kanun-5442', 'kanun-5442', null);

  expect(locations.map(({ url }) => url)).toEqual([document.pdfUrl]);
});

it("gives a gazette duplicate its original's mirror and cache entry", async () => {
  const { locations, cacheKey } = await readWithMirror('aym-20251028-10', 'rg-20251028-10');

  expect(locations[0]?.url).toBe(MIRROR_URL);
  expect(cacheKey).toBe('aym-20251028-10');
});

it('returns null for an unknown id', async () => {
  expect(await readPdfSource(openBundledDatabase(), API_URL, 'unknown')).toBeNull();
});
