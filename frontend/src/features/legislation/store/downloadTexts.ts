import type { LegalDocument } from '@salname/dataset/records/documents';
import type { Database, SqlExecutor } from '@salname/dataset/sqlite/database';
import { readRecords } from '@salname/dataset/sqlite/rowReader';

import { downloadBytes, DownloadError } from '@/lib/download';
import type { ApiService } from '@/services/api';

import { parseLegalText } from '../parser/parseLegalText';
import { readStoredText, readStoredTexts } from './readText';
import type { StoredText } from './types';
import { removeTexts, writeText } from './writeText';

const MAX_TEXT_BYTE_COUNT = 8_000_000;

export interface TextServices {
  api: ApiService;
  textDatabase: Database;
}

export type PublishedDocument = LegalDocument & { textSha256: string };

export function hasPublishedText(document: LegalDocument): document is PublishedDocument {
  return document.textSha256 !== null;
}

export async function storeText(textDatabase: Database, document: PublishedDocument, bytes: Uint8Array): Promise<void> {
  const sections = await parseLegalText(new TextDecoder().decode(bytes), document);
  const { id: documentId, textSha256: sha256, textAsOfDate: asOfDate, textQuality: quality } = document;
  await writeText(textDatabase, { documentId, sha256, asOfDate, quality }, sections);
}

/** Downloads, verifies and stores a text. On any failure the previous version stays. */
export async function downloadText(
  { api, textDatabase }: TextServices,
  document: PublishedDocument,
  signal?: AbortSignal,
): Promise<void> {
  const isStored = async (): Promise<boolean> =>
    (await readStoredText(textDatabase, document.id))?.sha256 === document.textSha256;
  if (await isStored()) return;
  const options = { maxByteCount: MAX_TEXT_BYTE_COUNT, expectedSha256: document.textSha256, signal };
  const bytes = await downloadBytes(api, `/texts/${document.textSha256}`, options);
  // The reader and the background download can ask for one text together.
  if (!(await isStored())) await storeText(textDatabase, document, bytes);
}

/** `automatic` is the core texts, and the stored texts that have changed. */
export type DownloadScope = 'automatic' | 'all';

/** Core texts first, then smallest first, so that an interrupted download has stored what matters most. */
export async function readPublishedDocuments(dataset: SqlExecutor): Promise<PublishedDocument[]> {
  const clause = 'WHERE textSha256 IS NOT NULL AND duplicateOfId IS NULL ORDER BY isCore DESC, textByteCount';
  return (await readRecords(dataset, 'documents', clause)).filter(hasPublishedText);
}

export function selectPendingDocuments(
  documents: PublishedDocument[],
  storedTexts: StoredText[],
  scope: DownloadScope,
): PublishedDocument[] {
  const storedHashes = new Map(storedTexts.map(({ documentId, sha256 }) => [documentId, sha256]));
  return documents
    .filter(({ id, isCore }) => scope === 'all' || isCore || storedHashes.has(id))
    .filter(({ id, textSha256 }) => storedHashes.get(id) !== textSha256);
}

export async function listPendingDocuments(
  dataset: SqlExecutor,
  textDatabase: SqlExecutor,
  scope: DownloadScope,
): Promise<PublishedDocument[]> {
  return selectPendingDocuments(await readPublishedDocuments(dataset), await readStoredTexts(textDatabase), scope);
}

function isFaultOfOneText(error: unknown): boolean {
  if (!(error instanceof DownloadError)) return false;
  return error.reason === 'checksumMismatch' || error.reason === 'tooLarge' || error.status === 404;
}

/**
 * Downloads `documents` in order. A missing or damaged text is skipped, and its error is thrown
 * at the end; any other failure, such as a lost connection or a full disk, is thrown at once.
 */
export async function downloadTexts(
  services: TextServices,
  documents: PublishedDocument[],
  { signal, onProgress }: { signal?: AbortSignal; onProgress?: (completedCount: number) => void } = {},
): Promise<void> {
  let skippedTextError: unknown;
  for (const [index, document] of documents.entries()) {
    try {
      await downloadText(services, document, signal);
    } catch (error) {
      if (!isFaultOfOneText(error)) throw error;
      skippedTextError = error;
    }
    onProgress?.(index + 1);
  }
  if (skippedTextError) throw skippedTextError;
}

/** A record without a hash keeps its text: a newer bundle has no hashes until the next sync. */
export async function removeOrphanedTexts(dataset: SqlExecutor, textDatabase: Database): Promise<void> {
  const storedIds = (await readStoredTexts(textDatabase)).map(({ documentId }) => documentId);
  const orphans = await dataset.query<{ id: string }>(
    'SELECT value AS id FROM json_each(?) WHERE value NOT IN (SELECT documents.id FROM documents)',
    [JSON.stringify(storedIds)],
  );
  await removeTexts(
    textDatabase,
    orphans.map(({ id }) => id),
  );
}
