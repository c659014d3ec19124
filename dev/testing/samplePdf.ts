interface SamplePdfOptions {
  pageCount?: number;
  title?: string;
  /** Entries added to the document catalog, such as an `/OpenAction`. */
  catalogEntries?: string;
  /** Entries added to every page, such as `/Annots`. */
  pageEntries?: string;
}

function buildPageContent(title: string, pageNumber: number) {
  const lines = Array.from(
    { length: 32 },
    (_, index) => `(Line ${index + 1} of a generated page, set in a standard font that the file does not embed.) '`,
  );
  return `BT /F1 24 Tf 60 770 Td (${title}, page ${pageNumber}) Tj /F1 12 Tf 0 -16 Td 21 TL ${lines.join(' ')} ET`;
}

/** Builds a valid A4 PDF of ASCII text. */
export function createSamplePdf(options: SamplePdfOptions = {}) {
  const { pageCount = 3, title = 'Sample', catalogEntries = '', pageEntries = '' } = options;
  const pageObjectNumbers = Array.from({ length: pageCount }, (_, index) => 4 + 2 * index);
  const objects = [
    `<< /Type /Catalog /Pages 2 0 R ${catalogEntries} >>`,
    `<< /Type /Pages /Count ${pageCount} /Kids [${pageObjectNumbers.map((number) => `${number} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Times-Roman >>',
    ...pageObjectNumbers.flatMap((number, index) => {
      const content = buildPageContent(title, index + 1);
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F1 3 0 R >> >>
          /Contents ${number + 1} 0 R ${pageEntries} >>`,
        `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
      ];
    }),
  ];

  let body = '%PDF-1.7\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer);
}
