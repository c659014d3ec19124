import { useMutation, useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { FootnoteRow } from '@/components/Notice';
import { ScrollContent } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { MISSING_VALUE } from '@/lib/formatter';
import { spacing } from '@/lib/theme';
import { showToast } from '@/lib/toast';
import { useServices } from '@/services/services';

import { MAX_CACHE_BYTE_COUNT } from './pdfCache';
import { usePdfCache } from './usePdfCache';

export function CacheSettings(): ReactNode {
  const { t } = useTranslation(['pdf', 'common']);
  const { formatByteCount } = useFormatter();
  const { fileCache } = useServices();
  const pdfCache = usePdfCache();
  const [isConfirming, setIsConfirming] = useState(false);

  const {
    data: usage,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['cacheUsage'],
    async queryFn() {
      const pdfs = await pdfCache.listPdfs();
      return {
        pdfCount: pdfs.length,
        pdfByteCount: pdfs.reduce((sum, { byteCount }) => sum + byteCount, 0),
        imageByteCount: await fileCache.getImageByteCount(),
      };
    },
  });
  // The tab stays mounted while other screens fill the cache.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  const clearing = useMutation({
    mutationFn: () => Promise.all([pdfCache.clearPdfs(), fileCache.clearImages()]),
    onSuccess: () => showToast(t('cache.cleared')),
    onError: () => showToast(t('cache.clearFailed')),
    onSettled: () => refetch(),
  });

  function clearCache(): void {
    setIsConfirming(false);
    clearing.mutate();
  }

  return (
    <Section title={t('cache.title')}>
      <RowCard>
        <ListRow
          leading={<IconTile accent="legislation" icon="document-text" size={36} />}
          title={t('cache.pdfs')}
          subtitle={t('cache.pdfUsage', {
            fileCount: usage?.pdfCount ?? MISSING_VALUE,
            limit: MAX_CACHE_BYTE_COUNT / 1e6,
          })}
          value={usage ? formatByteCount(usage.pdfByteCount) : MISSING_VALUE}
        />
        <ListRow
          leading={<IconTile accent="news" icon="image" size={36} />}
          title={t('cache.images')}
          subtitle={t('cache.imageUsage')}
          value={usage ? formatByteCount(usage.imageByteCount) : MISSING_VALUE}
        />
        <FootnoteRow message={isError ? t('cache.readFailed') : t('cache.note')} />
        <View style={styles.action}>
          <Button
            variant="tinted"
            accent="danger"
            icon="trash-outline"
            label={t('cache.clear')}
            isBusy={clearing.isPending}
            onPress={() => setIsConfirming(true)}
          />
        </View>
      </RowCard>
      {isConfirming && (
        <Sheet title={t('cache.confirmTitle')} onClose={() => setIsConfirming(false)}>
          <ScrollContent contentContainerStyle={styles.confirmation}>
            <Text>{t('cache.confirmMessage')}</Text>
            <Button accent="danger" label={t('common:clear')} onPress={clearCache} />
            <Button variant="tinted" label={t('common:cancel')} onPress={() => setIsConfirming(false)} />
          </ScrollContent>
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  action: { padding: 14 },
  confirmation: { gap: spacing.md, paddingHorizontal: spacing.xl },
});
