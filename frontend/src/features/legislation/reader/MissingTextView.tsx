import type { LegalDocument } from '@salname/dataset/records/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ScrollContent } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { spacing, useTheme } from '@/lib/theme';
import { useSettings } from '@/state/settings';

import { formatDownloadFailure, hasPdf } from '../documentLabels';
import { DocumentDetails, DocumentHeader } from './DocumentHeader';
import type { MissingText } from './useDocumentText';

const ICONS = {
  unsynced: 'sync-outline',
  unpublished: 'document-text-outline',
  notDownloaded: 'cloud-offline-outline',
  downloading: undefined,
  failed: 'alert-circle-outline',
} as const;

/** Says why a document has no body to read, and offers its PDF or its official page. */
export function MissingTextView({ document, state }: { document: LegalDocument; state: MissingText }): ReactNode {
  const { t } = useTranslation('legislation');
  const { accents, colors } = useTheme();
  const openUrl = useOpenUrl();
  // The bundled dataset lists no texts, so before the first sync it is unknown whether this one is published.
  const hasSynced = useSettings(({ lastSyncAt }) => lastSyncAt !== null);
  const reason = state.status === 'unpublished' && !hasSynced ? 'unsynced' : state.status;
  const { id, sourceUrl } = document;
  const buttonProps = { accent: 'legislation', variant: 'tinted', style: styles.button } as const;
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <DocumentHeader document={document} />
      <Card isPadded style={styles.card}>
        <IconTile accent={reason === 'failed' ? 'danger' : 'legislation'} icon={ICONS[reason]} size={56}>
          {reason === 'downloading' && <ActivityIndicator aria-hidden color={accents.legislation.color} />}
        </IconTile>
        <Text variant="subheading" role="heading" aria-live="polite" style={styles.text}>
          {t(`body.${reason}.title`)}
        </Text>
        <Text color={colors.secondaryText} style={styles.text}>
          {state.status === 'failed' && `${formatDownloadFailure(state.error, t)} `}
          {t(`body.${reason}.message`)}
        </Text>
        {state.status === 'failed' && (
          <Button {...buttonProps} variant="solid" label={t('retry', { ns: 'common' })} onPress={state.retry} />
        )}
        {reason !== 'downloading' && hasPdf(document) && (
          <Button {...buttonProps} icon="document-outline" label={t('body.readPdf')} href={`/documents/${id}/pdf`} />
        )}
        {reason !== 'downloading' && !hasPdf(document) && sourceUrl && (
          <Button
            {...buttonProps}
            icon="open-outline"
            label={t('body.readOfficialPage')}
            onPress={() => openUrl(sourceUrl)}
          />
        )}
      </Card>
      <DocumentDetails document={document} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  card: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xl },
  text: { textAlign: 'center', maxWidth: 420 },
  button: { width: '100%', maxWidth: 420, marginTop: spacing.xs },
});
