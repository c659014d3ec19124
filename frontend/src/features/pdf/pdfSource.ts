import type { LegalDocument } from '@salname/dataset/records/documents';
import type { SqlExecutor } from '@salname/dataset/sqlite/database';
import { readRecord } from '@salname/dataset/sqlite/rowReader';

export interface PdfLocation {
  url: string;
  /** Known only for the backend's mirror. */
  sha256: string | null;
  byteCount: number | null;
}

export interface PdfSource {
  document: LegalDocument;
  /** The id of the original row, so that a gazette duplicate shares its cache entry. */
  cacheKey: string;
  /** The mirror's digest. A cached copy with another digest is outdated. */
  currentSha256: string | null;
  /** In order of preference. Empty when the document has no PDF. */
  locations: PdfLocation[];
}

/** Returns null for an unknown `documentId`. */
export async function readPdfSource(
  database: SqlExecutor,
  apiBaseUrl: string | null,
  documentId: string,
): Promise<PdfSource | null> {
  const document = await readRecord(database, 'documents', documentId);
  if (!document) return null;
  const original =
    (document.duplicateOfId === null ? null : await readRecord(database, 'documents', document.duplicateOfId)) ??
    document;

  const locations: PdfLocation[] = [];
  const { pdfSha256, pdfByteCount } = original.pdfSha256 === null ? document : original;
  if (pdfSha256 !== null && apiBaseUrl !== null) {
    locations.push({ url: `${apiBaseUrl}/pdfs/${pdfSha256}.pdf`, sha256: pdfSha256, byteCount: pdfByteCount });
  }
  const officialUrl = original.pdfUrl ?? document.pdfUrl;
  if (officialUrl !== null) locations.push({ url: officialUrl, sha256: null, byteCount: null });

  return { document, cacheKey: original.id, currentSha256: pdfSha256, locations };
}
