// pdf_viewer.mjs reads the global that pdf.mjs sets, so pdf.mjs must be imported first.
import { AnnotationEditorType, AnnotationMode, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import {
  EventBus,
  GenericL10n,
  PDFLinkService,
  type PDFPageView,
  PDFViewer,
} from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import { getElement } from './dom';

/** 20 MB a canvas. Above it, pdf.js draws the visible part of the page on a second, sharp canvas. */
const MAX_CANVAS_PIXEL_COUNT = 5_242_880;
const RETAINED_PAGE_DISTANCE = 2;

export function getPageViews(viewer: PDFViewer): PDFPageView[] {
  return Array.from({ length: viewer.pagesCount }, (_, index) => viewer.getPageView(index));
}

/** pdf.js keeps the ten pages that it drew last, however far away they are. */
function releaseDistantPages(viewer: PDFViewer): void {
  for (const pageView of viewer.getCachedPageViews() as Set<PDFPageView>) {
    if (Math.abs(Number(pageView.id) - viewer.currentPageNumber) <= RETAINED_PAGE_DISTANCE || !pageView.canvas)
      continue;
    const { top, bottom } = pageView.div.getBoundingClientRect();
    if (bottom < -window.innerHeight || top > 2 * window.innerHeight) pageView.destroy();
  }
}

/** Resolves when the pages are laid out. The viewer has no scripting manager, so no PDF script runs. */
export async function createPageViewer(pdfDocument: PDFDocumentProxy, pageLabel: string): Promise<PDFViewer> {
  const eventBus = new EventBus();
  const linkService = new PDFLinkService({ eventBus, ignoreDestinationZoom: true });
  linkService.externalLinkEnabled = false;
  const viewer = new PDFViewer({
    container: getElement('container'),
    viewer: getElement('pages'),
    eventBus,
    linkService,
    // Without this option pdf.js writes its English labels over the ones below.
    l10n: new GenericL10n(''),
    annotationMode: AnnotationMode.ENABLE,
    annotationEditorMode: AnnotationEditorType.DISABLE,
    enableAutoLinking: false,
    removePageBorders: true,
    maxCanvasPixels: MAX_CANVAS_PIXEL_COUNT,
  });
  linkService.setViewer(viewer);
  linkService.setDocument(pdfDocument);
  eventBus.on('updateviewarea', () => releaseDistantPages(viewer));

  await new Promise((resolve, reject) => {
    eventBus.on('pagesinit', resolve);
    viewer.setDocument(pdfDocument);
    viewer.pagesPromise.catch(reject);
  });
  for (const { div, id } of getPageViews(viewer)) div.ariaLabel = `${pageLabel} ${id}`;
  return viewer;
}
