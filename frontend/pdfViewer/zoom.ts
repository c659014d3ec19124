import type { PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import { getPageViews } from './pageViewer';

/** Relative to the scale at which the first page fills the width. */
const MAX_ZOOM = 6;

export interface Point {
  x: number;
  y: number;
}

/** Returns the scale at which a page that is now `pageWidth` pixels wide fills the width. */
function getFitScale(viewer: PDFViewer, pageWidth: number): number {
  return (viewer.currentScale * viewer.container.clientWidth) / pageWidth;
}

function getInitialScale(viewer: PDFViewer): number {
  return getFitScale(viewer, viewer.getPageView(0).width);
}

export function getZoom(viewer: PDFViewer): number {
  return viewer.currentScale / getInitialScale(viewer);
}

export function fitToWidth(viewer: PDFViewer): void {
  viewer.currentScale = getInitialScale(viewer);
}

/** Limits `factor` to the range between "the widest page fits" and MAX_ZOOM. */
export function clampZoomFactor(viewer: PDFViewer, factor: number): number {
  const maxPageWidth = Math.max(...getPageViews(viewer).map(({ width }) => width));
  const minFactor = getFitScale(viewer, maxPageWidth) / viewer.currentScale;
  return Math.min(Math.max(factor, minFactor), MAX_ZOOM / getZoom(viewer));
}

/** Redraws at the new scale, and scrolls the content that was at `origin` to `destination`. */
export function applyZoom(viewer: PDFViewer, factor: number, origin: Point, destination = origin): void {
  const anchorPage =
    document.elementFromPoint(origin.x, origin.y)?.closest('.page') ??
    viewer.getPageView(viewer.currentPageNumber - 1).div;
  const before: DOMRect = anchorPage.getBoundingClientRect();
  viewer.currentScale *= clampZoomFactor(viewer, factor);
  const after: DOMRect = anchorPage.getBoundingClientRect();
  const appliedFactor = after.width / before.width;
  viewer.container.scrollBy(
    after.left + (origin.x - before.left) * appliedFactor - destination.x,
    after.top + (origin.y - before.top) * appliedFactor - destination.y,
  );
}
