import type { ComponentType, Ref } from 'react';

import type { ViewerCommand, ViewerEvent } from './pdfViewerProtocol';

export interface PdfViewHandle {
  sendCommand(command: ViewerCommand): void;
}

export interface PdfViewProps {
  ref: Ref<PdfViewHandle>;
  label: string;
  onEvent: (event: ViewerEvent) => void;
}

export interface PdfViewService {
  /** Hosts the viewer page, which opens one file in its lifetime and can read the file cache. */
  PdfView: ComponentType<PdfViewProps>;
}
