import type { LegalDocument } from '@salname/dataset/records/documents';
import type { TFunction } from 'i18next';

import { isDiskFullError } from '@/database/sqliteErrors';
import { DownloadError } from '@/lib/download';

export type Translate = TFunction<'legislation'>;
export type DocumentKind = NonNullable<LegalDocument['docType'] | LegalDocument['category']>;

export function getDocumentKind({ category, docType }: Pick<LegalDocument, 'category' | 'docType'>): DocumentKind {
  return category ?? docType ?? 'other';
}

/** The type `other` holds the Constitution and the decree laws, which their titles identify. */
export function formatDocumentKind(
  document: Pick<LegalDocument, 'category' | 'docType' | 'title'>,
  t: Translate,
): string {
  const kind = getDocumentKind(document);
  if (kind === 'other' && document.title.endsWith('Anayasası')) return t('constitution');
  if (kind === 'other' && /Kanun Hükmünde Kararname/.test(document.title)) return t('decreeLaw');
  return t(`kinds.${kind}`);
}

/** A case number carries its own prefix, as in `E. 2025/144`. */
export function formatDocumentNumber(number: string, t: Translate): string {
  return /^\d/.test(number) ? t('number', { number }) : number;
}

export function isMachineRead(quality: LegalDocument['textQuality']): boolean {
  return quality === 'ocr' || quality === 'ocr_model_corrected';
}

export function formatDownloadFailure(error: unknown, t: Translate): string {
  if (isDiskFullError(error)) return t('failures.diskFull');
  if (!(error instanceof DownloadError)) return t('failures.storage');
  if (error.reason === 'checksumMismatch' || error.reason === 'tooLarge') return t('failures.damaged');
  return t(error.reason === 'httpStatus' ? 'failures.refused' : 'failures.unreachable');
}

export function hasPdf({ pdfUrl, pdfSha256 }: LegalDocument): boolean {
  return pdfUrl !== null || pdfSha256 !== null;
}

/** For the header bar, which has no room for a title. */
export function formatShortName(document: LegalDocument, t: Translate): string {
  const kind = formatDocumentKind(document, t);
  if (!document.number || !/^\d+$/.test(document.number)) return kind;
  return document.docType === 'law' ? document.number : `${kind} ${document.number}`;
}
