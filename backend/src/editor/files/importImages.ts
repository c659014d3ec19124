import path from 'node:path';

import { InvalidDataError } from '@salname/dataset/node/dataDirectory';
import sharp from 'sharp';

import type { Database } from '../../database/database';
import type { Change } from '../../publishing/changes';
import { IMAGE_PATH_PREFIX, storeFile } from '../../publishing/files';
import { foldName } from '../tables/foldName';
import { importRecordFiles, listEntryNames, listRecordFiles, type RecordFile } from './directoryImport';

const IMAGE_TABLES = ['provinces', 'districts', 'institutions', 'news', 'people'] as const;
const IMAGE_EXTENSIONS = ['.jpg', '.jpeg', '.png', '.webp', '.avif', '.tif', '.tiff'];

const COVER = { column: 'coverUrl', maximumPixels: 1280 };
const PHOTO = { column: 'photoUrl', maximumPixels: 512 };

/** The output has no metadata, so a camera's GPS position is never published. */
async function resizeImage(filePath: string, maximumPixels: number): Promise<Buffer> {
  try {
    return await sharp(filePath, { autoOrient: true })
      .resize(maximumPixels, maximumPixels, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer();
  } catch (error) {
    throw new InvalidDataError([`${filePath}: ${(error as Error).message}`]);
  }
}

async function listImageFiles(directory: string): Promise<RecordFile[]> {
  const entries = (await listEntryNames(directory)).map((name) => ({
    entryPath: path.join(directory, name),
    table: IMAGE_TABLES.find((table) => table === foldName(name)),
  }));
  const tableList = IMAGE_TABLES.join(', ');
  if (entries.every(({ table }) => table === undefined)) {
    throw new InvalidDataError([`${directory}: Expected a subdirectory named ${tableList}`]);
  }
  const files: RecordFile[] = [];
  for (const { entryPath, table } of entries) {
    if (table) files.push(...(await listRecordFiles(table, entryPath, IMAGE_EXTENSIONS)));
    else console.warn(`Skipped ${entryPath}: expected a subdirectory named ${tableList}`);
  }
  return files;
}

/** Imports `<directory>/<table>/<id>.<extension>` as a person's photo or another record's cover. */
export async function importImages(database: Database, directory: string): Promise<Change[]> {
  const files = await listImageFiles(directory);
  return importRecordFiles(database, directory, files, async (transaction, { table, filePath }) => {
    const { column, maximumPixels } = table === 'people' ? PHOTO : COVER;
    const sha256 = await storeFile(transaction, 'image', await resizeImage(filePath, maximumPixels));
    return { [column]: `${IMAGE_PATH_PREFIX}${sha256}` };
  });
}
