import type { Database, SqlExecutor } from '@salname/dataset/sqlite/database';
import { migrateDatabase, type Migration } from '@salname/dataset/sqlite/migrate';

import { createCacheDatabase, type DatabaseFiles } from '@/database/recoverableDatabase';
import type { FileCacheService, TransferOptions } from '@/services/fileCache';

import { downloadPdf, type VerifiedFile } from './downloadPdf';
import type { PdfSource } from './pdfSource';

export const MAX_CACHE_BYTE_COUNT = 200_000_000;
const DOWNLOAD_TIMEOUT_MS = 15_000;
const DATABASE_FILE_NAME = 'pdfCache.db';

// `useOrder` is a counter, not a time, so a clock change cannot reorder the entries.
const MIGRATIONS: Migration[] = [
  (transaction) =>
    transaction.executeScript(`
      CREATE TABLE cachedPdfs (
        fileName TEXT PRIMARY KEY,
        sha256 TEXT NOT NULL,
        byteCount INTEGER NOT NULL,
        useOrder INTEGER NOT NULL
      )`),
];

export interface CachedPdf extends VerifiedFile {
  fileName: string;
}

/** A least-recently-used cache. A PDF is cached when it has a row and a file of the row's size. */
export class PdfCache {
  private readonly partialFileNames = new Set<string>();
  private downloadCount = 0;

  constructor(
    private readonly database: Database,
    private readonly files: FileCacheService,
    private readonly limits = { maxByteCount: MAX_CACHE_BYTE_COUNT, timeoutMs: DOWNLOAD_TIMEOUT_MS },
  ) {}

  /** Marks the PDF as the most recently used. */
  findPdf(cacheKey: string): Promise<CachedPdf | null> {
    return this.runExclusively(async (transaction, pdfs) => {
      const pdf = pdfs.find(({ fileName }) => fileName === getFileName(cacheKey)) ?? null;
      if (pdf) await saveAsMostRecent(transaction, pdf);
      return pdf;
    });
  }

  /** Replaces an earlier copy only after the new one is verified. Throws PdfDownloadError. */
  async downloadPdf({ cacheKey, locations }: PdfSource, options: TransferOptions): Promise<CachedPdf> {
    this.downloadCount += 1;
    const partialFileName = `${cacheKey}.${this.downloadCount}.part`;
    this.partialFileNames.add(partialFileName);
    try {
      const file = await downloadPdf(this.files, locations, partialFileName, { ...options, ...this.limits });
      const pdf = { ...file, fileName: getFileName(cacheKey) };
      await this.runExclusively(async (transaction) => {
        await this.files.renameFile(partialFileName, pdf.fileName);
        await saveAsMostRecent(transaction, pdf);
        await this.evictOverLimit(transaction);
      });
      return pdf;
    } finally {
      await this.files.deleteFile(partialFileName);
      this.partialFileNames.delete(partialFileName);
    }
  }

  removePdf(fileName: string): Promise<void> {
    return this.runExclusively((transaction) => this.deleteEntry(transaction, fileName));
  }

  listPdfs(): Promise<CachedPdf[]> {
    return this.runExclusively(async (_transaction, pdfs) => pdfs);
  }

  /** A download in progress continues, and is cached when it ends. */
  clearPdfs(): Promise<void> {
    return this.runExclusively(async (transaction, pdfs) => {
      for (const { fileName } of pdfs) await this.deleteEntry(transaction, fileName);
    });
  }

  /** Transactions run one at a time, so they also serialize the changes to the directory. */
  private runExclusively<Result>(
    work: (transaction: SqlExecutor, pdfs: CachedPdf[]) => Promise<Result>,
  ): Promise<Result> {
    return this.database.runTransaction(async (transaction) =>
      work(transaction, await this.reconcileEntries(transaction)),
    );
  }

  /** Removes rows whose file the OS purged, and files that a killed process left without a row. */
  private async reconcileEntries(transaction: SqlExecutor): Promise<CachedPdf[]> {
    const byteCounts = new Map((await this.files.listFiles()).map(({ name, byteCount }) => [name, byteCount]));
    const intactPdfs: CachedPdf[] = [];
    for (const pdf of await readPdfs(transaction)) {
      if (byteCounts.get(pdf.fileName) === pdf.byteCount) intactPdfs.push(pdf);
      else await this.deleteEntry(transaction, pdf.fileName);
      byteCounts.delete(pdf.fileName);
    }
    for (const fileName of byteCounts.keys()) {
      if (!this.partialFileNames.has(fileName)) await this.files.deleteFile(fileName);
    }
    return intactPdfs;
  }

  private async evictOverLimit(transaction: SqlExecutor): Promise<void> {
    let totalByteCount = 0;
    for (const { fileName, byteCount } of await readPdfs(transaction)) {
      totalByteCount += byteCount;
      if (totalByteCount > this.limits.maxByteCount) await this.deleteEntry(transaction, fileName);
    }
  }

  private async deleteEntry(transaction: SqlExecutor, fileName: string): Promise<void> {
    await this.files.deleteFile(fileName);
    await transaction.query('DELETE FROM cachedPdfs WHERE fileName = ?', [fileName]);
  }
}

/** The share sheet shows this name. A document id is a slug, so it is a safe file name. */
function getFileName(cacheKey: string): string {
  return `${cacheKey}.pdf`;
}

/** Returns the most recently used first. */
function readPdfs(transaction: SqlExecutor): Promise<CachedPdf[]> {
  return transaction.query<CachedPdf>('SELECT fileName, sha256, byteCount FROM cachedPdfs ORDER BY useOrder DESC');
}

async function saveAsMostRecent(transaction: SqlExecutor, { fileName, sha256, byteCount }: CachedPdf): Promise<void> {
  await transaction.query('REPLACE INTO cachedPdfs SELECT ?, ?, ?, coalesce(max(useOrder), 0) + 1 FROM cachedPdfs', [
    fileName,
    sha256,
    byteCount,
  ]);
}

/** The table has its own file, because an app update can replace the dataset's. */
export function createPdfDatabase(storage: DatabaseFiles): Database {
  return createCacheDatabase(storage, DATABASE_FILE_NAME, (database) => migrateDatabase(database, MIGRATIONS));
}
