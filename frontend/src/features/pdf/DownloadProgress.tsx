import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing, useTheme } from '@/lib/theme';
import type { TransferProgress } from '@/services/fileCache';

interface DownloadProgressProps {
  title: string;
  progress: TransferProgress;
  onCancel: () => void;
}

export function DownloadProgress({ title, progress, onCancel }: DownloadProgressProps): ReactNode {
  const { t } = useTranslation(['pdf', 'common']);
  const { formatByteCount } = useFormatter();
  const { accents } = useTheme();
  const { receivedByteCount, totalByteCount } = progress;
  const label = t('download.title');
  const totalText = totalByteCount ? ` / ${formatByteCount(totalByteCount)}` : '';

  return (
    <EmptyState icon="cloud-download-outline" accent="legislation" title={label} message={title}>
      <View style={styles.progress}>
        {totalByteCount ? (
          <ProgressBar label={label} accent="legislation" fraction={receivedByteCount / totalByteCount} />
        ) : (
          <ActivityIndicator aria-label={label} color={accents.legislation.color} />
        )}
        <Text variant="caption" style={styles.figures}>
          {receivedByteCount === 0 ? t('download.connecting') : formatByteCount(receivedByteCount) + totalText}
        </Text>
        <Button variant="tinted" accent="legislation" label={t('common:cancel')} onPress={onCancel} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: { width: 260, maxWidth: '100%', marginTop: spacing.md, gap: spacing.md },
  figures: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
