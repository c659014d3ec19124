import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing, useTheme } from '@/lib/theme';

import { type DocumentKind, formatDocumentKind, formatDocumentNumber, getDocumentKind } from '../documentLabels';
import type { DocumentSummary } from './libraryQueries';

const KIND_ICONS: Partial<Record<DocumentKind, IconName>> = {
  law: 'book',
  court_decision: 'hammer',
  audit_decision: 'calculator',
  appointment_decision: 'people',
  circular: 'mail',
};

interface DocumentRowProps {
  document: DocumentSummary;
  showsKind: boolean;
  isStored: boolean;
}

export function DocumentRow({ document, showsKind, isStored }: DocumentRowProps): ReactNode {
  const { t } = useTranslation('legislation');
  const { formatDate } = useFormatter();
  const { accents } = useTheme();
  const { id, title, number, gazetteNumber, date } = document;
  const details = [
    showsKind && formatDocumentKind(document, t),
    number ? formatDocumentNumber(number, t) : gazetteNumber && t('gazetteNumber', { number: gazetteNumber }),
    date ? formatDate(date) : t('undated'),
  ];
  return (
    <ListRow
      href={`/documents/${id}`}
      leading={<IconTile accent="legislation" icon={KIND_ICONS[getDocumentKind(document)] ?? 'document-text'} />}
      title={title}
      titleLineCount={4}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        isStored && (
          <View accessible role="img" aria-label={t('library.stored')} style={styles.storedMark}>
            <Icon name="arrow-down-circle" size={18} color={accents.people.color} />
          </View>
        )
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, storedMark: { marginTop: spacing.md } });
