/** A message from the app to the viewer page in frontend/pdfViewer. */
export type ViewerCommand =
  /** `pageLabel` is the word for "page" that screen readers announce. */
  | { type: 'open'; fileUri: string; pageLabel: string }
  | { type: 'goToPage'; pageNumber: number }
  | { type: 'zoom'; factor: number };

export type ViewerFailureReason = 'damagedPdf' | 'passwordProtected' | 'viewerFailure';

export interface PagePosition {
  pageNumber: number;
  pageCount: number;
}

/** A message from the viewer page, sent as JSON. The page accepts `open` after it sends `ready`. */
export type ViewerEvent =
  { type: 'ready' } | ({ type: 'position' } & PagePosition) | { type: 'failure'; reason: ViewerFailureReason };

/** For `injectJavaScript`, which needs a last expression that the WebView can serialize. */
export function buildCommandScript(command: ViewerCommand): string {
  return `window.postMessage(${JSON.stringify(command)}, '*'); true;`;
}
