import { readFile, stat } from 'node:fs/promises';

import { InvalidDataError } from '@salname/dataset/node/dataDirectory';
import type { LegalDocument } from '@salname/dataset/records/documents';

import type { Database } from '../../database/database';
import type { Change } from '../../publishing/changes';
import { storeFile } from '../../publishing/files';
import { importRecordFiles, listRecordFiles } from './directoryImport';

/** The size of the app's PDF cache. */
const MAXIMUM_PDF_MEGABYTES = 200;
const TRAILER_BYTE_COUNT = 2048;

export function checkPdfSize(origin: string, byteCount: number): void {
  if (byteCount <= MAXIMUM_PDF_MEGABYTES * 1024 * 1024) return;
  throw new InvalidDataError([`${origin}: The PDF exceeds ${MAXIMUM_PDF_MEGABYTES} MB, the most that the app opens`]);
}

/** Official sites answer a wrong URL with an HTML page and status 200. */
export function checkPdfContent(origin: string, content: Buffer): void {
  if (content.toString('latin1', 0, 5) !== '%PDF-') throw new InvalidDataError([`${origin}: The file is not a PDF`]);
  if (!content.subarray(-TRAILER_BYTE_COUNT).includes('%%EOF')) {
    throw new InvalidDataError([`${origin}: The PDF is truncated`]);
  }
}

export async function storePdf(
  database: Database,
  content: Buffer,
): Promise<Pick<LegalDocument, 'pdfSha256' | 'pdfByteCount'>> {
  return { pdfSha256: await storeFile(database, 'pdf', content), pdfByteCount: content.length };
}

/** Imports `<directory>/<documentId>.pdf`. */
export async function importPdfs(database: Database, directory: string): Promise<Change[]> {
  const files = await listRecordFiles('documents', directory, ['.pdf']);
  return importRecordFiles(database, directory, files, async (transaction, { filePath }) => {
    checkPdfSize(filePath, (await stat(filePath)).size);
    const content = await readFile(filePath);
    checkPdfContent(filePath, content);
    return storePdf(transaction, content);
  });
}
