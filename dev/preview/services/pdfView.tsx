import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';

import { getGeneratedAsset } from '@/services/generatedAssets';
import type { PdfViewProps, PdfViewService } from '@/services/pdfView';

function PdfView({ ref, label, onEvent }: PdfViewProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({ sendCommand: (command) => frame.current?.contentWindow?.postMessage(command) }));
  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<string>): void {
      if (source === frame.current?.contentWindow) onEvent(JSON.parse(data));
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onEvent]);

  // A frame is transparent only when its colour scheme matches its page's.
  const style = { flex: 1, border: 0, colorScheme: 'light' };
  return <iframe ref={frame} title={label} src={getGeneratedAsset('pdfViewer.html').uri} style={style} />;
}

export const previewPdfView: PdfViewService = { PdfView };
