import { readFileSync } from 'node:fs';
import path from 'node:path';

import { EXTERNAL_DATA_DIRECTORY } from '@salname/dataset/node/paths';
import type { LegalDocument } from '@salname/dataset/records/documents';
import { readRecords } from '@salname/dataset/sqlite/rowReader';

import { openBundledDatabase } from './databases';

export interface CorpusText {
  document: LegalDocument;
  text: string;
}

/** Reads every external text with its document record. Throws when the external data is absent. */
export async function readTextCorpus(): Promise<CorpusText[]> {
  const database = openBundledDatabase();
  const documents = new Map((await readRecords(database, 'documents')).map((document) => [document.id, document]));
  await database.close();
  const rows = readFileSync(path.join(EXTERNAL_DATA_DIRECTORY, 'texts.csv'), 'utf8').trim().split(/\r?\n/).slice(1);
  return rows.map((row) => {
    const [id = '', textAsOfDate, textQuality] = row.split(',');
    const text = readFileSync(path.join(EXTERNAL_DATA_DIRECTORY, 'texts', `${id}.txt`), 'utf8');
    return {
      document: { ...documents.get(id), textAsOfDate: textAsOfDate || null, textQuality } as LegalDocument,
      text,
    };
  });
}
