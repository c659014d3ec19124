import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { type AccentName, spacing } from '@/lib/theme';
import type { ViewerFailureReason } from '@/services/pdfViewerProtocol';

import { MAX_CACHE_BYTE_COUNT } from './pdfCache';
import type { PdfSource } from './pdfSource';
import type { PdfUnavailableReason } from './resolvePdf';

type FailureReason = PdfUnavailableReason | ViewerFailureReason;
type Action = 'retry' | 'openInBrowser' | 'openDocument';

/** The first action is the primary one. */
const PRESENTATIONS: Record<FailureReason, { icon: IconName; accent: AccentName; actions: Action[] }> = {
  offline: { icon: 'cloud-offline-outline', accent: 'favourites', actions: ['retry', 'openDocument'] },
  noPdf: { icon: 'document-outline', accent: 'legislation', actions: ['openDocument'] },
  aborted: { icon: 'stop-circle-outline', accent: 'legislation', actions: ['retry'] },
  transferFailure: { icon: 'alert-circle-outline', accent: 'danger', actions: ['retry', 'openInBrowser'] },
  invalidResponse: { icon: 'alert-circle-outline', accent: 'danger', actions: ['retry', 'openInBrowser'] },
  tooLarge: { icon: 'expand-outline', accent: 'favourites', actions: ['openInBrowser'] },
  damagedPdf: { icon: 'alert-circle-outline', accent: 'danger', actions: ['retry', 'openInBrowser'] },
  passwordProtected: { icon: 'lock-closed-outline', accent: 'favourites', actions: ['openInBrowser'] },
  viewerFailure: { icon: 'alert-circle-outline', accent: 'danger', actions: ['retry', 'openInBrowser'] },
};

interface PdfFailureStateProps {
  reason: FailureReason;
  source: PdfSource;
  onRetry: () => void;
}

export function PdfFailureState({ reason, source, onRetry }: PdfFailureStateProps): ReactNode {
  const { t } = useTranslation(['pdf', 'common']);
  const router = useRouter();
  const openUrl = useOpenUrl();
  const { icon, accent, actions } = PRESENTATIONS[reason];
  // The official URL, where there is one, is last.
  const browserUrl = source.locations.at(-1)?.url;
  const buttons = {
    retry: { label: t('common:retry'), onPress: onRetry },
    openInBrowser: browserUrl ? { label: t('openInBrowser'), onPress: () => openUrl(browserUrl) } : null,
    openDocument: { label: t('openDocument'), onPress: () => router.dismissTo(`/documents/${source.document.id}`) },
  };

  return (
    <EmptyState
      icon={icon}
      accent={accent}
      title={t(`failures.${reason}.title`)}
      message={t(`failures.${reason}.message`, { limit: MAX_CACHE_BYTE_COUNT / 1e6 })}
    >
      <View style={styles.actions}>
        {actions.map((action, index) => {
          const button = buttons[action];
          return (
            button && (
              <Button key={action} {...button} accent="legislation" variant={index === 0 ? 'solid' : 'tinted'} />
            )
          );
        })}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  actions: { minWidth: 220, maxWidth: '100%', marginTop: spacing.md, gap: spacing.sm },
});
