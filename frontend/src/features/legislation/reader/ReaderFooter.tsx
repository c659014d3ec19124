import type { LegalDocument } from '@salname/dataset/records/documents';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useBottomInset } from '@/hooks/useLayout';
import { createThemedStyles, spacing, useTheme } from '@/lib/theme';

import { hasPdf, isMachineRead } from '../documentLabels';
import type { StoredText } from '../store/types';
import { TextSizeSheet } from './TextSizeSheet';

/** Keeps the text's provenance in view, because a link can open it far below its header. */
export function ReaderFooter({ document, text }: { document: LegalDocument; text: StoredText }): ReactNode {
  const { t } = useTranslation('legislation');
  const styles = useStyles();
  const { accents, colors } = useTheme();
  const { formatDate } = useFormatter();
  const [isChoosingSize, setIsChoosingSize] = useState(false);
  const isOutdated = document.textSha256 !== null && document.textSha256 !== text.sha256;
  const warnings = [isMachineRead(text.quality) && t('machineRead'), isOutdated && t('outdated')].filter(Boolean);
  return (
    <View style={[styles.footer, { paddingBottom: useBottomInset() + spacing.xs }]}>
      <View accessible style={styles.texts}>
        <Text variant="control" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {document.title}
        </Text>
        <Text variant="footnote" maxFontSizeMultiplier={1.3}>
          {text.asOfDate ? t('asOf', { date: formatDate(text.asOfDate) }) : t('asOfUnknown')}
        </Text>
        {warnings.length > 0 && (
          <Text variant="footnote" color={accents.favourites.text} maxFontSizeMultiplier={1.3}>
            {warnings.join(' · ')}
          </Text>
        )}
      </View>
      {hasPdf(document) && (
        <IconButton
          icon="document-outline"
          variant="plain"
          color={colors.text}
          label={t('pdf')}
          href={`/documents/${document.id}/pdf`}
        />
      )}
      <IconButton
        icon="text"
        variant="plain"
        color={colors.text}
        label={t('textSize.title')}
        onPress={() => setIsChoosingSize(true)}
      />
      {isChoosingSize && <TextSizeSheet onClose={() => setIsChoosingSize(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  texts: { flex: 1 },
}));
