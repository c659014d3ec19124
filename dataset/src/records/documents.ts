import { z } from 'zod';

import { count, partialDate, sha256, slug, text, webUrl } from './fields';

export const DOCUMENT_SECTIONS = ['legislation', 'caselaw_circular', 'gazette', 'decision_case'] as const;

/** `regulation` is yönetmelik and `bylaw` is tüzük. */
export const DOCUMENT_TYPES = [
  'law',
  'presidential_decree',
  'regulation',
  'bylaw',
  'directive',
  'communique',
  'decision',
  'other',
] as const;

export const DOCUMENT_CATEGORIES = ['court_decision', 'circular', 'appointment_decision', 'audit_decision'] as const;

export const TEXT_QUALITIES = ['digital', 'pdf_text', 'pdf_text_restructured', 'ocr', 'ocr_model_corrected'] as const;

export const documentSchema = z.object({
  id: slug,
  section: z.enum(DOCUMENT_SECTIONS),
  docType: z.enum(DOCUMENT_TYPES).nullable(),
  category: z.enum(DOCUMENT_CATEGORIES).nullable(),
  number: text.nullable(),
  title: text,
  /** The gazette date, else the adoption date. */
  date: partialDate.nullable(),
  adoptionDate: partialDate.nullable(),
  gazetteNumber: text.nullable(),
  issuer: text.nullable(),
  sourceUrl: webUrl.nullable(),
  pdfUrl: webUrl.nullable(),
  isCore: z.boolean(),
  /** Set on a gazette row that repeats another section's row. */
  duplicateOfId: slug.nullable(),
  /** Digest of the UTF-8 body at `/texts/{sha256}`; null while the body is unpublished. */
  textSha256: sha256.nullable(),
  textByteCount: count.nullable(),
  textAsOfDate: partialDate.nullable(),
  textQuality: z.enum(TEXT_QUALITIES).nullable(),
  /** Digest of the mirror at `/pdfs/{sha256}.pdf`. */
  pdfSha256: sha256.nullable(),
  pdfByteCount: count.nullable(),
});

export type LegalDocument = z.infer<typeof documentSchema>;
