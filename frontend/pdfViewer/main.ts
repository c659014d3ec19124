import type { PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import type { ViewerCommand, ViewerEvent, ViewerFailureReason } from '@/services/pdfViewerProtocol';

import { enableDoubleTapZoom, enablePinchZoom } from './gestures';
import { loadDocument } from './loadDocument';
import { createPageViewer } from './pageViewer';
import { applyZoom, fitToWidth } from './zoom';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

const FAILURE_REASONS: Record<string, ViewerFailureReason> = {
  InvalidPDFException: 'damagedPdf',
  PasswordException: 'passwordProtected',
};

let viewer: PDFViewer | null = null;

function emitEvent(event: ViewerEvent): void {
  (window.ReactNativeWebView ?? window.parent).postMessage(JSON.stringify(event));
}

function emitFailure(error: Error): void {
  emitEvent({ type: 'failure', reason: FAILURE_REASONS[error.name] ?? 'viewerFailure' });
}

/** The keyboard changes only the height, and must not reset the zoom. */
function fitOnWidthChange(pageViewer: PDFViewer): void {
  let previousWidth = 0;
  new ResizeObserver(() => {
    // The width is 0 while another screen covers the viewer.
    const width = pageViewer.container.offsetWidth;
    if (width === 0) return;
    if (width === previousWidth) pageViewer.update();
    else fitToWidth(pageViewer);
    previousWidth = width;
  }).observe(pageViewer.container);
}

async function openDocument(fileUri: string, pageLabel: string): Promise<void> {
  const pdfDocument = await loadDocument(fileUri, () => emitEvent({ type: 'failure', reason: 'viewerFailure' }));
  const pageViewer = await createPageViewer(pdfDocument, pageLabel);
  function emitPosition(): void {
    emitEvent({ type: 'position', pageNumber: pageViewer.currentPageNumber, pageCount: pageViewer.pagesCount });
  }
  pageViewer.eventBus.on('pagechanging', emitPosition);
  fitOnWidthChange(pageViewer);
  enablePinchZoom(pageViewer);
  enableDoubleTapZoom(pageViewer);
  viewer = pageViewer;
  emitPosition();
}

function runCommand(command: ViewerCommand): void {
  switch (command.type) {
    case 'open':
      openDocument(command.fileUri, command.pageLabel).catch(emitFailure);
      break;
    case 'goToPage':
      viewer?.scrollPageIntoView({ pageNumber: command.pageNumber });
      break;
    case 'zoom':
      if (viewer) applyZoom(viewer, command.factor, { x: window.innerWidth / 2, y: window.innerHeight / 2 });
      break;
  }
}

// In a WebView the page is its own parent.
window.addEventListener('message', ({ source, data }) => {
  if (source === window.parent) runCommand(data);
});
emitEvent({ type: 'ready' });
