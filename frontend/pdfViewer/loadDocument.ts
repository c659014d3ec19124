import { getDocument, GlobalWorkerOptions, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { InlineResourceFactory, readResource } from './resources';

/** Uses XMLHttpRequest, because Android's `fetch` does not read `file:` URIs. */
function readFile(fileUri: string): Promise<ArrayBuffer> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', fileUri);
    request.responseType = 'arraybuffer';
    request.onload = () => resolve(request.response);
    request.onerror = () => reject(new Error(`Cannot read ${fileUri}`));
    request.send();
  });
}

export async function loadDocument(fileUri: string, onWorkerError: () => void): Promise<PDFDocumentProxy> {
  const workerScript = new Blob([readResource('pdf.worker.js')], { type: 'text/javascript' });
  GlobalWorkerOptions.workerPort = new Worker(URL.createObjectURL(workerScript));
  GlobalWorkerOptions.workerPort.addEventListener('error', onWorkerError);
  return getDocument({
    data: await readFile(fileUri),
    isEvalSupported: false,
    useWorkerFetch: false,
    StandardFontDataFactory: InlineResourceFactory,
    WasmFactory: InlineResourceFactory,
    // A WebView's system fonts differ by phone, and Android has none of the standard PDF fonts.
    useSystemFonts: false,
  }).promise;
}
