import { randomBytes } from 'node:crypto';

import { createTestDatabase, startTestServer } from '../../../dev/testing/backend';
import { computeSha256, storeFile } from '../publishing/files';

const text = Buffer.from('Örnek metin. '.repeat(100));
const pdf = randomBytes(2_500_000);
const image = randomBytes(1000);

const FILES = [
  { kind: 'text', content: text, path: `/texts/${computeSha256(text)}`, type: 'text/plain; charset=utf-8' },
  { kind: 'pdf', content: pdf, path: `/pdfs/${computeSha256(pdf)}.pdf`, type: 'application/pdf' },
  { kind: 'image', content: image, path: `/images/${computeSha256(image)}`, type: 'image/webp' },
] as const;

let serverUrl: string;

beforeAll(async () => {
  const { url, database, drop } = await createTestDatabase();
  for (const { kind, content } of FILES) await storeFile(database, kind, content);
  const server = await startTestServer(url);
  serverUrl = server.url;
  return () => server.stop().then(drop);
});

describe.each(FILES)('a stored $kind', ({ content, path, type }) => {
  test('is served whole', async () => {
    const response = await fetch(serverUrl + path);
    expect(computeSha256(Buffer.from(await response.arrayBuffer()))).toBe(computeSha256(content));
  });

  test('is typed and immutable', async () => {
    const { headers } = await fetch(serverUrl + path, { method: 'HEAD' });
    expect([headers.get('content-type'), headers.get('cache-control')]).toEqual([
      type,
      expect.stringContaining('immutable'),
    ]);
  });

  test('answers 304 to its ETag', async () => {
    const response = await fetch(serverUrl + path, { headers: { 'if-none-match': `W/"${computeSha256(content)}"` } });
    expect(response.status).toBe(304);
  });

  test('is not found under another digest', async () => {
    expect((await fetch(serverUrl + path.replace(/[0-9a-f]{64}/, '0'.repeat(64)))).status).toBe(404);
  });

  test('is refused under a malformed digest', async () => {
    expect((await fetch(serverUrl + path.replace(/[0-9a-f]{64}/, 'abc'))).status).toBe(400);
  });
});

test('a text is compressed', async () => {
  expect((await fetch(serverUrl + FILES[0].path)).headers.get('content-encoding')).toBe('gzip');
});
