import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ErrorState, NotFoundState } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useDatasetQuery } from '@/database/useDatasetQuery';
import { showToast } from '@/lib/toast';
import { useServices } from '@/services/services';

import { DownloadProgress } from './DownloadProgress';
import { PageSkeleton } from './PageSkeleton';
import { PdfFailureState } from './PdfFailureState';
import { PdfReader } from './PdfReader';
import { type PdfSource, readPdfSource } from './pdfSource';
import { usePdfCache } from './usePdfCache';
import { usePdfFile } from './usePdfFile';

export function PdfScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('pdf');
  const { baseUrl } = useServices().api;
  const query = useDatasetQuery(['pdfSource', id], (database) => readPdfSource(database, baseUrl, id));

  if (query.data) return <PdfFileScreen source={query.data} />;
  return (
    <Screen title={t('title')}>
      {query.isPending && <PageSkeleton />}
      {query.isError && <ErrorState error={query.error} onRetry={() => void query.refetch()} />}
      {query.isSuccess && <NotFoundState />}
    </Screen>
  );
}

function PdfFileScreen({ source }: { source: PdfSource }): ReactNode {
  const { t } = useTranslation();
  const { fileCache } = useServices();
  const pdfCache = usePdfCache();
  const { query, progress, cancelDownload } = usePdfFile(source);
  const { title } = source.document;
  const file = !query.isFetching && query.data?.status === 'available' ? query.data : null;
  const retry = (): void => void query.refetch();

  function sharePdf(fileName: string): void {
    fileCache.sharePdf(fileName, title).catch(() => showToast(t('shareFailed')));
  }

  function downloadAgain(fileName: string): void {
    pdfCache.removePdf(fileName).then(retry, retry);
  }

  function renderContent(): ReactNode {
    if (progress) return <DownloadProgress title={title} progress={progress} onCancel={cancelDownload} />;
    if (query.isFetching || query.isPending) return <PageSkeleton />;
    if (query.isError) return <ErrorState error={query.error} onRetry={retry} />;
    if (query.data.status === 'unavailable') {
      return <PdfFailureState reason={query.data.reason} source={source} onRetry={retry} />;
    }
    const { fileName, isOutdated } = query.data;
    return (
      <PdfReader
        key={query.dataUpdatedAt}
        source={source}
        fileName={fileName}
        isOutdated={isOutdated}
        onRetry={(reason) => (reason === 'damagedPdf' ? downloadAgain(fileName) : retry())}
      />
    );
  }

  return (
    <Screen
      title={title}
      actions={file && <IconButton icon="share-outline" label={t('share')} onPress={() => sharePdf(file.fileName)} />}
    >
      {renderContent()}
    </Screen>
  );
}
