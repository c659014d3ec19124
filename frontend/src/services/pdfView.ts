export type PdfViewService = object;
