import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { FootnoteRow, Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { ScrollContent } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useDatasetQuery } from '@/database/useDatasetQuery';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/lib/theme';
import { showToast } from '@/lib/toast';

import { formatDownloadFailure } from './documentLabels';
import { readPublishedDocuments, selectPendingDocuments } from './store/downloadTexts';
import { readStoreByteCount } from './store/readText';
import type { StoredText } from './store/types';
import { removeTexts } from './store/writeText';
import { invalidateTextQueries, STORED_TEXTS_KEY, useStoredTexts, useTextDatabase } from './textQueries';
import { useBulkDownload, useBulkDownloadState } from './useBulkDownload';

function RemovalSheet({ texts, onClose }: { texts: StoredText[]; onClose: () => void }): ReactNode {
  const { t } = useTranslation('legislation');
  const database = useTextDatabase();
  const queryClient = useQueryClient();
  const removal = useMutation({
    async mutationFn() {
      await removeTexts(
        database,
        texts.map(({ documentId }) => documentId),
      );
      await invalidateTextQueries(queryClient);
    },
    onError: () => showToast(t('failures.storage')),
    onSettled: onClose,
  });
  return (
    <Sheet title={t('offline.removeTitle')} onClose={onClose}>
      <ScrollContent contentContainerStyle={styles.sheet}>
        <Text>{t('offline.removeMessage')}</Text>
        <Button
          label={t('offline.removeConfirm')}
          accent="danger"
          isBusy={removal.isPending}
          onPress={() => removal.mutate()}
        />
      </ScrollContent>
    </Sheet>
  );
}

function DownloadProgress({ onCancel }: { onCancel: () => void }): ReactNode {
  const { t } = useTranslation('legislation');
  const { completedCount, totalCount } = useBulkDownloadState();
  const label = t('offline.progress', { completedCount, totalCount });
  return (
    <View style={styles.actions}>
      <Text variant="caption">{label}</Text>
      <ProgressBar label={label} accent="legislation" fraction={completedCount / totalCount} />
      <Button label={t('offline.cancel')} variant="tinted" accent="legislation" onPress={onCancel} />
    </View>
  );
}

export function OfflineTextSettings(): ReactNode {
  const { t } = useTranslation('legislation');
  const { formatByteCount } = useFormatter();
  const isOnline = useIsOnline();
  const database = useTextDatabase();
  const startDownload = useBulkDownload();
  const { controller, totalCount, error } = useBulkDownloadState();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { data: texts = [], isError } = useStoredTexts();
  const { data: publishedDocuments = [] } = useDatasetQuery(['publishedDocuments'], readPublishedDocuments);
  const { data: storeByteCount = 0 } = useQuery({
    queryKey: [STORED_TEXTS_KEY, 'byteCount'],
    queryFn: () => readStoreByteCount(database),
  });

  const pendingDocuments = selectPendingDocuments(publishedDocuments, texts, 'all');
  const pendingByteCount = pendingDocuments.reduce((sum, { textByteCount }) => sum + (textByteCount ?? 0), 0);
  const isDownloading = controller !== null && totalCount > 0;
  const hasPendingTexts = pendingDocuments.length > 0;

  function getSubtitle(): string {
    if (isError) return t('failures.storage');
    if (hasPendingTexts) return t('offline.pending', { total: pendingDocuments.length });
    return t(publishedDocuments.length > 0 ? 'offline.complete' : 'offline.unpublished');
  }

  return (
    <Section title={t('offline.title')}>
      <RowCard>
        <ListRow
          leading={<IconTile accent="legislation" icon="library" size={36} />}
          title={texts.length > 0 ? t('offline.stored', { total: texts.length }) : t('offline.empty')}
          subtitle={getSubtitle()}
          value={texts.length > 0 ? formatByteCount(storeByteCount) : undefined}
        />
        {isDownloading && <DownloadProgress onCancel={() => controller.abort()} />}
        {!isDownloading && (hasPendingTexts || texts.length > 0) && (
          <View style={styles.actions}>
            {hasPendingTexts && !isOnline && (
              <Notice icon="cloud-offline-outline" message={t('offline.needsNetwork')} />
            )}
            {hasPendingTexts && isOnline && error !== null && (
              <Notice accent="danger" icon="alert-circle-outline" message={formatDownloadFailure(error, t)} />
            )}
            {hasPendingTexts && (
              <Button
                label={t('offline.downloadAll', { size: formatByteCount(pendingByteCount) })}
                icon="cloud-download-outline"
                accent="legislation"
                variant="tinted"
                disabled={!isOnline}
                onPress={() => void startDownload('all')}
              />
            )}
            {texts.length > 0 && (
              <Button
                label={t('offline.remove')}
                icon="trash-outline"
                accent="danger"
                variant="tinted"
                onPress={() => setIsConfirmingRemoval(true)}
              />
            )}
          </View>
        )}
        <FootnoteRow message={t('offline.note')} />
      </RowCard>
      {isConfirmingRemoval && <RemovalSheet texts={texts} onClose={() => setIsConfirmingRemoval(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: { padding: 14, gap: spacing.sm },
  sheet: { gap: spacing.lg },
});
