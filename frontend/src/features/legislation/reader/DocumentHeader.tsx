import type { LegalDocument } from '@salname/dataset/records/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { FactRow } from '@/components/FactRow';
import { HeaderCard } from '@/components/HeaderCard';
import { FootnoteRow } from '@/components/Notice';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { spacing, TOUCH_TARGET_SIZE } from '@/lib/theme';

import { formatDocumentKind, formatDocumentNumber, hasPdf } from '../documentLabels';
import { formatCitation, formatIssueNumber } from './citation';
import { useCopyText } from './useQuotation';

const MAX_LARGE_TITLE_LENGTH = 24;

export function DocumentHeader({ document }: { document: LegalDocument }): ReactNode {
  const { t } = useTranslation('legislation');
  const { formatDate } = useFormatter();
  const { id, number, title, date } = document;
  const issueNumber = formatIssueNumber(document);
  const dateText = date ? formatDate(date) : t('undated');
  return (
    <HeaderCard
      accent="legislation"
      overline={[formatDocumentKind(document, t), number && formatDocumentNumber(number, t)]
        .filter(Boolean)
        .join(' · ')}
      title={title}
      titleVariant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
      subtitle={issueNumber ? t('gazetteIssue', { date: dateText, number: issueNumber }) : dateText}
    >
      {hasPdf(document) && (
        <Button variant="onDark" icon="document-outline" label={t('openPdf')} href={`/documents/${id}/pdf`} />
      )}
    </HeaderCard>
  );
}

export function DocumentDetails({ document }: { document: LegalDocument }): ReactNode {
  const { t } = useTranslation('legislation');
  const { formatDate } = useFormatter();
  const openUrl = useOpenUrl();
  const copyText = useCopyText();
  const { adoptionDate, issuer, sourceUrl } = document;
  const buttonProps = { variant: 'tinted', accent: 'legislation', style: styles.button } as const;
  return (
    <RowCard>
      {issuer && <FactRow label={t('details.issuer')} value={issuer} />}
      {adoptionDate && <FactRow label={t('details.adoptionDate')} value={formatDate(adoptionDate, 'long')} />}
      <View style={styles.actions}>
        {sourceUrl && (
          <Button
            {...buttonProps}
            role="link"
            icon="open-outline"
            label={t('officialPage')}
            onPress={() => openUrl(sourceUrl)}
          />
        )}
        <Button
          {...buttonProps}
          icon="copy-outline"
          label={t('details.copyCitation')}
          onPress={() => void copyText(formatCitation({ document, t, formatDate }), t('details.citationCopied'))}
        />
      </View>
      <FootnoteRow message={t('details.disclaimer')} />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: 10 },
  button: { flexGrow: 1, maxWidth: '100%', minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 10 },
});
