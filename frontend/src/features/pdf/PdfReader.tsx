import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/Notice';
import { createThemedStyles, spacing } from '@/lib/theme';
import type { PdfViewHandle } from '@/services/pdfView';
import type { PagePosition, ViewerEvent, ViewerFailureReason } from '@/services/pdfViewerProtocol';
import { useServices } from '@/services/services';

import { PageSkeleton } from './PageSkeleton';
import { PdfFailureState } from './PdfFailureState';
import type { PdfSource } from './pdfSource';
import { PdfToolbar } from './PdfToolbar';

interface PdfReaderProps {
  source: PdfSource;
  fileName: string;
  isOutdated: boolean;
  onRetry: (reason: ViewerFailureReason) => void;
}

export function PdfReader({ source, fileName, isOutdated, onRetry }: PdfReaderProps): ReactNode {
  const { t } = useTranslation('pdf');
  const styles = useStyles();
  const { fileCache, pdfView } = useServices();
  const view = useRef<PdfViewHandle>(null);
  const [position, setPosition] = useState<PagePosition | null>(null);
  const [failureReason, setFailureReason] = useState<ViewerFailureReason | null>(null);

  function handleEvent(event: ViewerEvent): void {
    switch (event.type) {
      case 'ready':
        view.current?.sendCommand({ type: 'open', fileUri: fileCache.getFileUri(fileName), pageLabel: t('page') });
        break;
      case 'position':
        setPosition(event);
        break;
      case 'failure':
        setFailureReason(event.reason);
        break;
    }
  }

  if (failureReason) {
    return <PdfFailureState reason={failureReason} source={source} onRetry={() => onRetry(failureReason)} />;
  }
  return (
    <>
      {isOutdated && (
        <View style={styles.notice}>
          <Notice icon="time-outline" message={t('outdated')} />
        </View>
      )}
      <View style={styles.pages}>
        <pdfView.PdfView ref={view} label={source.document.title} onEvent={handleEvent} />
        {!position && (
          <View style={styles.overlay}>
            <PageSkeleton />
          </View>
        )}
      </View>
      {position && <PdfToolbar position={position} onCommand={(command) => view.current?.sendCommand(command)} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  pages: { flex: 1, backgroundColor: colors.border, borderTopWidth: 1, borderColor: colors.border },
  overlay: { position: 'absolute', inset: 0 },
}));
