import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** A scanned gazette page still has its headings and signatures as text, which stay below this count. */
const MINIMUM_LETTERS_PER_PAGE = 400;
/** Allows for a blank or signature page, but not for a text cover on a scanned annex. */
const MINIMUM_TEXT_PAGE_SHARE = 0.75;

async function readPageTexts(content: Buffer): Promise<string[]> {
  const task = getDocument({ data: new Uint8Array(content), isEvalSupported: false, verbosity: VerbosityLevel.ERRORS });
  try {
    const pdf = await task.promise;
    const pageTexts: string[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
      pageTexts.push(items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join(''));
    }
    return pageTexts;
  } finally {
    await task.destroy();
  }
}

/** Returns the text layer, or null for a scan. Rejects if the PDF cannot be parsed. */
export async function extractPdfText(content: Buffer): Promise<string | null> {
  const pageTexts = await readPageTexts(content);
  const textPageCount = pageTexts.filter(
    (text) => text.replace(/\P{L}/gu, '').length >= MINIMUM_LETTERS_PER_PAGE,
  ).length;
  if (textPageCount === 0 || textPageCount < pageTexts.length * MINIMUM_TEXT_PAGE_SHARE) return null;
  return `${pageTexts.join('\n').normalize('NFC').trim()}\n`;
}
