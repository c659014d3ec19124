import type { PdfViewService } from '../pdfView';

export const devicePdfView: PdfViewService = {};
