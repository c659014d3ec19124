import { File } from 'expo-file-system';
import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { PdfViewProps, PdfViewService } from '../pdfView';
import { buildCommandScript } from '../pdfViewerProtocol';
import { getAssetFile } from './assets';
import { getPdfRootDirectory } from './fileCache';

const VIEWER_FILE_NAME = 'pdfViewer.html';

/** iOS lets a page read one directory, which must contain the page itself. */
async function copyViewerToCache(): Promise<File> {
  const viewerFile = new File(getPdfRootDirectory(), VIEWER_FILE_NAME);
  await (await getAssetFile(VIEWER_FILE_NAME)).copy(viewerFile, { overwrite: true });
  return viewerFile;
}

function isViewerUrl(url: string): boolean {
  return url.startsWith('file:') && url.endsWith(`/${VIEWER_FILE_NAME}`);
}

function PdfView({ ref, label, onEvent }: PdfViewProps): ReactNode {
  const webView = useRef<WebView>(null);
  const [viewerFile, setViewerFile] = useState<File | null>(null);
  const reportFailure = (): void => onEvent({ type: 'failure', reason: 'viewerFailure' });
  const reportCopyFailure = useEffectEvent(reportFailure);

  useImperativeHandle(ref, () => ({
    sendCommand: (command) => webView.current?.injectJavaScript(buildCommandScript(command)),
  }));
  useEffect(() => {
    copyViewerToCache().then(setViewerFile, () => reportCopyFailure());
  }, []);

  if (!viewerFile) return null;
  return (
    <WebView
      ref={webView}
      aria-label={label}
      source={{ uri: viewerFile.uri }}
      allowFileAccess
      allowFileAccessFromFileURLs
      allowingReadAccessToURL={viewerFile.parentDirectory.uri}
      // A URL outside `originWhitelist` would open in the system browser, so the callback refuses it instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => isViewerUrl(url)}
      allowsLinkPreview={false}
      // The page scrolls and zooms by itself, and its text layer must stay aligned with the canvas.
      bounces={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      onMessage={({ nativeEvent }) => onEvent(JSON.parse(nativeEvent.data))}
      onError={reportFailure}
      onContentProcessDidTerminate={reportFailure}
      onRenderProcessGone={reportFailure}
      style={styles.webView}
    />
  );
}

export const devicePdfView: PdfViewService = { PdfView };

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
