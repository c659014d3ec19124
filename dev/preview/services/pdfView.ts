import type { PdfViewService } from '@/services/pdfView';

export const previewPdfView: PdfViewService = {};
