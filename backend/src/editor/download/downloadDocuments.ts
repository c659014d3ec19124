import { InvalidDataError } from '@salname/dataset/node/dataDirectory';
import type { LegalDocument } from '@salname/dataset/records/documents';

import type { Database } from '../../database/database';
import { createUpsert } from '../../publishing/changes';
import { editDraft, readDraft } from '../../publishing/draft';
import { getTodayInTurkiye } from '../arguments';
import { storePdf } from '../files/importPdfs';
import { storeText } from '../files/importTexts';
import { createProgress } from '../progress';
import { downloadPdf, RateLimitError } from './downloadPdf';
import { createThrottledFetch } from './hostThrottle';
import { extractPdfText } from './pdfText';

export interface DownloadOptions {
  /** Empty for every document. */
  documentIds?: string[];
  limit?: number;
}

export interface DownloadResult {
  pdfCount: number;
  problems: string[];
}

function getFileUrl({ pdfUrl }: LegalDocument): string | undefined {
  return pdfUrl?.split('#')[0];
}

function getHostname(url: string): string {
  return URL.canParse(url) ? new URL(url).hostname : '';
}

function listPendingUrls(documents: LegalDocument[], { documentIds = [], limit }: DownloadOptions): string[] {
  const unknownIds = documentIds.filter((id) => !documents.some((document) => document.id === id && document.pdfUrl));
  if (unknownIds.length > 0) throw new InvalidDataError(unknownIds.map((id) => `No document ${id} with a pdfUrl`));

  const urls = documents
    .filter(({ id, pdfSha256 }) => pdfSha256 === null && (documentIds.length === 0 || documentIds.includes(id)))
    .sort((first, second) => Number(second.isCore) - Number(first.isCore) || (first.id < second.id ? -1 : 1))
    .flatMap((document) => getFileUrl(document) ?? []);
  return [...new Set(urls)].slice(0, limit);
}

/** Each file is saved in its own transaction, which is what lets an interrupted run resume. */
async function saveDownload(database: Database, url: string, content: Buffer): Promise<void> {
  const text = await extractPdfText(content).catch((error: Error) => {
    throw new InvalidDataError([`${url}: The PDF cannot be read: ${error.message}`]);
  });
  await editDraft(database, async ({ documents }, transaction) => {
    const matches = documents.filter((document) => getFileUrl(document) === url);
    const pdfColumns = await storePdf(transaction, content);

    // A file that several documents share is a whole gazette issue, whose text belongs to none of them.
    const [owner, otherOwner] = matches.filter(({ duplicateOfId }) => duplicateOfId === null);
    const textColumns =
      text !== null && owner?.textSha256 === null && !otherOwner
        ? { ...(await storeText(transaction, text)), textAsOfDate: getTodayInTurkiye(), textQuality: 'pdf_text' }
        : undefined;

    return matches
      .filter(({ pdfSha256 }) => pdfSha256 === null)
      .map((document) =>
        createUpsert('documents', { ...document, ...pdfColumns, ...(document === owner && textColumns) }, url),
      );
  });
}

/** Mirrors into the draft the PDFs that it lacks, core documents first. Hosts are worked in parallel. */
export async function downloadDocuments(database: Database, options: DownloadOptions = {}): Promise<DownloadResult> {
  const urls = listPendingUrls((await readDraft(database)).dataset.documents, options);
  const fetchThrottled = createThrottledFetch();
  const reportProgress = createProgress('Downloading', urls.length);
  const result: DownloadResult = { pdfCount: 0, problems: [] };

  async function downloadFromHost(hostname: string): Promise<void> {
    for (const url of urls.filter((candidate) => getHostname(candidate) === hostname)) {
      try {
        await saveDownload(database, url, await downloadPdf(url, fetchThrottled));
        result.pdfCount += 1;
      } catch (error) {
        if (!(error instanceof InvalidDataError)) throw error;
        result.problems.push(...error.problems);
        if (error instanceof RateLimitError) return;
      }
      reportProgress();
    }
  }
  await Promise.all([...new Set(urls.map(getHostname))].map(downloadFromHost));
  return result;
}
