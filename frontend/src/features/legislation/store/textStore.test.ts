import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { LegalDocument } from '@salname/dataset/records/documents';
import type { Database } from '@salname/dataset/sqlite/database';

import { openBundledDatabase } from '../../../../../dev/testing/databases';
import { createFictionalLaw, FICTIONAL_LAW_TEXT } from '../../../../../dev/testing/fictionalLaw';
import { createDatabaseFiles } from '../../../../../dev/testing/fileStorage';
import { startLoopbackServer } from '../../../../../dev/testing/loopbackServer';
import { computeSha256, createNodeApi } from '../../../../../dev/testing/nodeApi';
import { createTemporaryDirectory } from '../../../../../dev/testing/temporaryDirectory';
import {
  downloadText,
  downloadTexts,
  listPendingDocuments,
  removeOrphanedTexts,
  storeText,
  type TextServices,
} from './downloadTexts';
import { readBlocks, readOutline, readStoredText, readStoredTexts } from './readText';
import { findInText, searchTexts } from './searchTexts';
import { createTextDatabase, TEXT_FILE_NAME } from './textDatabase';
import type { StoredText } from './types';
import { removeTexts } from './writeText';

const AMENDED_TEXT = 'Madde 1 – Balonlar serbesttir.';
const law = createFictionalLaw();
const amendedLaw = createFictionalLaw({}, AMENDED_TEXT);

let bodies: Map<string, string>;
let requestCount: number;
let server: Awaited<ReturnType<typeof startLoopbackServer>>;
let directory: string;
let textDatabase: Database;
let services: TextServices;

beforeEach(async () => {
  bodies = new Map([FICTIONAL_LAW_TEXT, AMENDED_TEXT].map((text) => [`/texts/${computeSha256(text)}`, text]));
  requestCount = 0;
  server = await startLoopbackServer((request, response) => {
    requestCount += 1;
    const body = bodies.get(request.url ?? '');
    response.writeHead(body ? 200 : 404).end(body);
  });
  directory = createTemporaryDirectory();
  textDatabase = createTextDatabase(createDatabaseFiles(directory));
  services = { api: createNodeApi(server.url), textDatabase };
});

afterEach(() => server.close());

async function getStoredLaw() {
  return (await readStoredText(textDatabase, law.id)) as StoredText;
}

async function searchLabels(query: string) {
  return (await searchTexts(textDatabase, query)).map(({ block }) => block.section.label);
}

describe('download', () => {
  test('a stored text is not downloaded again', async () => {
    await downloadText(services, law);
    await downloadText(services, law);
    expect(requestCount).toBe(1);
  });

  test('two concurrent downloads store one copy', async () => {
    await Promise.all([downloadText(services, law), downloadText(services, law)]);
    expect(await searchLabels('makara')).toEqual(['Ek Madde 2']);
  });

  test('a body with the wrong hash is refused', async () => {
    bodies.set(`/texts/${law.textSha256}`, AMENDED_TEXT);
    await expect(downloadText(services, law)).rejects.toMatchObject({ reason: 'checksumMismatch' });
    expect(await readStoredTexts(textDatabase)).toEqual([]);
  });

  test('a changed text replaces the old one, in search too', async () => {
    await downloadText(services, law);
    await downloadText(services, amendedLaw);
    expect([await searchLabels('makara'), await searchLabels('balon')]).toEqual([[], ['Madde 1']]);
  });

  test('a full disk during a replacement leaves the old text whole', async () => {
    await downloadText(services, amendedLaw);
    await textDatabase.executeScript('PRAGMA max_page_count = 1');
    await expect(downloadText(services, law)).rejects.toThrow('disk is full');
    const blocks = await readBlocks(textDatabase, await getStoredLaw(), 0, 10);
    expect(blocks.map(({ text }) => text)).toEqual(['Madde 1', 'Balonlar serbesttir.']);
    expect(await searchLabels('balon')).toEqual(['Madde 1']);
  });

  test('a missing text does not stop the texts after it', async () => {
    const missingLaw = createFictionalLaw({ id: 'kanun-9902' }, 'Yayımlanmadı.');
    await expect(downloadTexts(services, [missingLaw, law])).rejects.toMatchObject({ status: 404 });
    expect(await readStoredTexts(textDatabase)).toMatchObject([{ documentId: law.id }]);
  });

  test('a cancelled download keeps the texts that it completed', async () => {
    const controller = new AbortController();
    const documents = [law, { ...amendedLaw, id: 'kanun-9902' }];
    const download = downloadTexts(services, documents, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    await expect(download).rejects.toMatchObject({ reason: 'aborted' });
    expect(await readStoredTexts(textDatabase)).toHaveLength(1);
  });
});

describe('upkeep', () => {
  async function openDataset(publishedIds: string[]) {
    const dataset = openBundledDatabase();
    for (const id of publishedIds) {
      await dataset.query('UPDATE documents SET textSha256 = ? WHERE id = ?', [amendedLaw.textSha256, id]);
    }
    return dataset;
  }
  const getIds = (documents: LegalDocument[]) => documents.map(({ id }) => id);

  test('the automatic download takes core texts only', async () => {
    const dataset = await openDataset(['kanun-5442', 'kanun-237']);
    expect(getIds(await listPendingDocuments(dataset, textDatabase, 'automatic'))).toEqual(['kanun-5442']);
  });

  test('the automatic download also takes a stored text that has changed', async () => {
    await downloadText(services, { ...law, id: 'kanun-237' });
    const dataset = await openDataset(['kanun-237']);
    expect(getIds(await listPendingDocuments(dataset, textDatabase, 'automatic'))).toEqual(['kanun-237']);
  });

  test('a text is removed with its document, but not when only its hash is missing', async () => {
    await downloadTexts(services, [law, { ...law, id: 'kanun-237' }]);
    await removeOrphanedTexts(await openDataset([]), textDatabase);
    expect(await readStoredTexts(textDatabase)).toMatchObject([{ documentId: 'kanun-237' }]);
  });

  test('a removed text is gone from search', async () => {
    await downloadText(services, law);
    await removeTexts(textDatabase, [law.id]);
    expect(await searchLabels('makara')).toEqual([]);
  });
});

describe('search', () => {
  beforeEach(() => downloadText(services, law));

  test('ignores Turkish letters, case and suffixes', async () => {
    expect(await searchLabels('FIRTINA ucurtma')).toEqual(['Madde 11']);
  });

  test('lists an article once', async () => {
    expect(await searchLabels('şenlik başkanı')).toEqual(['Madde 11']);
  });

  test('matches a number whole', async () => {
    expect(await searchLabels('255')).toEqual([]);
  });

  test.each(['"il', 'AND', '*', 'ip NEAR(', 'body:', 've', '', 'ip '.repeat(2000)])(
    'accepts query %#',
    async (query) => {
      await expect(
        Promise.all([searchLabels(query), findInText(textDatabase, await getStoredLaw(), query)]),
      ).resolves.toBeDefined();
    },
  );

  test('find in document matches consecutive words only', async () => {
    const text = await getStoredLaw();
    expect(await findInText(textDatabase, text, 'kayip esy')).toHaveLength(1);
    expect(await findInText(textDatabase, text, 'kayip cadir')).toEqual([]);
  });

  test('find in document ignores other texts', async () => {
    await downloadText(services, { ...amendedLaw, id: 'kanun-9902' });
    expect(await findInText(textDatabase, await getStoredLaw(), 'balon')).toEqual([]);
  });
});

test.each([
  ['its header', 0],
  ['a page that opening does not read', 8192],
])('a file that is corrupt from %s is emptied and stores texts again', async (_, offset) => {
  await downloadText(services, law);
  await textDatabase.close();
  const filePath = path.join(directory, TEXT_FILE_NAME);
  writeFileSync(filePath, readFileSync(filePath).fill(0xff, offset));
  const reopenedDatabase = createTextDatabase(createDatabaseFiles(directory));

  expect(await readStoredTexts(reopenedDatabase)).toEqual([]);
  await downloadText({ ...services, textDatabase: reopenedDatabase }, law);
  expect(await readStoredTexts(reopenedDatabase)).toHaveLength(1);
});

test('the contents list a title without its closing colon', async () => {
  await storeText(textDatabase, law, Buffer.from('Amaç:\n\nMadde 1 – İpler sarılır.'));
  const text = (await readStoredText(textDatabase, law.id)) as StoredText;
  expect(await readOutline(textDatabase, text)).toMatchObject([{ title: 'Amaç' }]);
});
