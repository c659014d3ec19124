import type { LegalDocument } from '@salname/dataset/records/documents';

import type { Formatter } from '@/lib/formatter';

import { isMachineRead, type Translate } from '../documentLabels';
import type { Block, SectionSummary, StoredText } from '../store/types';

export interface CitationContext {
  document: LegalDocument;
  t: Translate;
  formatDate: Formatter['formatDate'];
}

/** An act is cited as "5442 sayılı …". The number of any other document is that of a decision or a case. */
function formatDocumentName({ document: { docType, number, title }, t }: CitationContext): string {
  if (number === null || title.split(/[\s()]+/).includes(number)) return title;
  const isAct = docType === 'law' || docType === 'presidential_decree' || docType === 'other';
  return isAct ? t('citation.act', { number, title }) : `${title} (${number})`;
}

function formatProvision({ label, origin }: SectionSummary, clause: string | null): string {
  const provision = clause ? `${label}/${clause}` : `${label}`;
  return origin ? `${origin}, ${provision}` : provision;
}

/** A supplementary issue repeats the day's number. A gazette URL, as in `20261231M5-16.pdf`, tells it apart. */
export function formatIssueNumber({ gazetteNumber, sourceUrl, pdfUrl }: LegalDocument): string | null {
  const supplementNumber = /\/\d{8}M(\d+)[-.]/.exec(`${sourceUrl} ${pdfUrl}`)?.[1];
  return gazetteNumber && supplementNumber ? `${gazetteNumber}, ${supplementNumber}. Mükerrer` : gazetteNumber;
}

export function formatCitation(
  context: CitationContext,
  section?: SectionSummary,
  clause: string | null = null,
): string {
  const { document, t, formatDate } = context;
  const subject = [formatDocumentName(context), section && formatProvision(section, clause)].filter(Boolean).join(', ');
  const date = document.date && formatDate(document.date, 'long');
  const number = formatIssueNumber(document);
  // Without a gazette number, `date` can be the adoption date.
  const publication = date && number ? t('citation.gazette', { date, number }) : date;
  return publication ? `${subject} (${publication}).` : `${subject}.`;
}

/**
 * Quotes an article, or its heading and one clause, above its citation. The footnotes that the
 * quoted text refers to follow, because one can record that a court annulled the provision.
 */
export function formatQuotation(
  context: CitationContext,
  text: Pick<StoredText, 'asOfDate' | 'quality'>,
  articleBlocks: Block[],
  clauseRange?: { startIndex: number; endIndex: number; clause: string | null },
): string {
  const { document, t, formatDate } = context;
  const isQuoted = ({ index, kind }: Block): boolean =>
    !clauseRange || kind === 'heading' || (index >= clauseRange.startIndex && index < clauseRange.endIndex);
  const body = articleBlocks
    .filter((block) => block.kind !== 'footnote' && isQuoted(block))
    .map((block) => block.text.replace('\n', ' – '))
    .join('\n');
  const footnotes = articleBlocks
    .filter((block) => block.kind === 'footnote' && body.includes(block.text.split(' ')[0] as string))
    .map((block) => block.text);
  const source = [
    formatCitation(context, articleBlocks[0]?.section, clauseRange?.clause),
    text.asOfDate && `${t('asOf', { date: formatDate(text.asOfDate, 'long') })}.`,
    isMachineRead(text.quality) && t('machineReadMessage'),
    document.sourceUrl,
  ];
  return [body, source.filter(Boolean).join('\n'), footnotes.join('\n')].filter(Boolean).join('\n\n');
}
