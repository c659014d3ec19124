import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { PdfViewProps } from '@/services/pdfView';

/** A test plays the viewer page with `fireEvent(view, 'event', viewerEvent)`, and reads `sendCommand`. */
export function createFakePdfView() {
  const sendCommand = jest.fn();
  function PdfView({ ref, label }: PdfViewProps) {
    useImperativeHandle(ref, () => ({ sendCommand }));
    return <View testID="pdf-view" aria-label={label} />;
  }
  return { PdfView, sendCommand };
}
