import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { InvalidDataError } from '@salname/dataset/node/dataDirectory';
import type { LegalDocument } from '@salname/dataset/records/documents';

import type { Database } from '../../database/database';
import type { Change } from '../../publishing/changes';
import { storeFile } from '../../publishing/files';
import { decodeText } from '../decodeText';
import { importRecordFiles, listRecordFiles } from './directoryImport';
import { readTextMetadata } from './textMetadata';

export interface TextImportOptions {
  encoding?: string;
  /** Both apply to the texts that the metadata file does not list. */
  asOf?: string;
  quality?: string;
}

export async function storeText(
  database: Database,
  text: string,
): Promise<Pick<LegalDocument, 'textSha256' | 'textByteCount'>> {
  const content = Buffer.from(text);
  return { textSha256: await storeFile(database, 'text', content), textByteCount: content.length };
}

/** Imports `<directory>/<documentId>.txt`, with dates and qualities from `<directory>.csv` if it exists. */
export async function importTexts(
  database: Database,
  directory: string,
  { encoding, asOf, quality }: TextImportOptions = {},
): Promise<Change[]> {
  const files = await listRecordFiles('documents', directory, ['.txt']);
  const metadataPath = `${path.resolve(directory)}.csv`;
  const metadata = existsSync(metadataPath) ? await readTextMetadata(metadataPath) : undefined;

  return importRecordFiles(database, directory, files, async (transaction, { key, filePath }) => {
    const { textAsOfDate = null, textQuality } = metadata?.get(key) ?? { textAsOfDate: asOf, textQuality: quality };
    if (!textQuality) {
      throw new InvalidDataError([`${filePath}: Pass --quality, or list ${key} in ${metadataPath}`]);
    }
    const text = decodeText(filePath, await readFile(filePath), encoding).replace(/\r\n?/g, '\n');
    if (text.trim() === '') throw new InvalidDataError([`${filePath}: The file is empty`]);
    return { ...(await storeText(transaction, text)), textAsOfDate, textQuality };
  });
}
