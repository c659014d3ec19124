import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { createThemedStyles, fonts, radii, spacing, useTheme } from '@/lib/theme';

import type { Block } from '../store/types';
import type { LawReference } from './lawReferences';
import { LegalSpans } from './LegalSpans';
import type { Highlight } from './readingTarget';
import { getTextMetrics, useTextSize } from './textSize';
import type { QuoteArticle } from './useQuotation';

const NOTE_SIZE_RATIO = 0.82;
const HEADING_NOTE_FONT_SIZE = 13;

interface BlockViewProps {
  block: Block;
  highlight: Highlight | null;
  /** Normalized words to highlight. */
  terms: string[];
  resolveReference: (reference: LawReference) => string | null;
  quoteArticle: QuoteArticle;
}

function Heading({ block: { text, section }, terms, quoteArticle }: BlockViewProps): ReactNode {
  const { t } = useTranslation('legislation');
  const styles = useStyles();
  const { accents } = useTheme();
  const [label, title] = section.label === null ? [undefined, text] : text.split('\n');
  const isArticle = section.kind === 'article';
  const name = section.label;
  return (
    <View style={styles.heading}>
      <View accessible role="heading" style={styles.headingTexts}>
        {label && (
          <Text variant={isArticle ? 'subheading' : 'label'} color={accents.legislation.text} style={styles.label}>
            <LegalSpans text={label} terms={terms} noteFontSize={HEADING_NOTE_FONT_SIZE} />
          </Text>
        )}
        {title && (
          <Text variant={section.kind === 'division' ? 'subheading' : 'row'}>
            <LegalSpans text={title} terms={terms} noteFontSize={HEADING_NOTE_FONT_SIZE} />
          </Text>
        )}
      </View>
      {isArticle && (
        <View style={styles.actions}>
          <IconButton
            icon="share-outline"
            variant="plain"
            label={t('shareArticle', { name })}
            onPress={() => void quoteArticle('share', section)}
          />
          <IconButton
            icon="copy-outline"
            variant="plain"
            label={t('copyArticle', { name })}
            onPress={() => void quoteArticle('copy', section)}
          />
        </View>
      )}
    </View>
  );
}

function Paragraph({ block, terms, resolveReference }: BlockViewProps): ReactNode {
  const { colors } = useTheme();
  const { fontSize } = useTextSize();
  const noteFontSize = Math.round(fontSize * NOTE_SIZE_RATIO);
  const isSmall = block.kind === 'footnote' || block.section.kind === 'appendix';
  return (
    <Text
      selectable
      variant="legal"
      color={block.kind === 'footnote' ? colors.secondaryText : colors.text}
      style={getTextMetrics(isSmall ? noteFontSize : fontSize)}
    >
      <LegalSpans text={block.text} terms={terms} noteFontSize={noteFontSize} resolveReference={resolveReference} />
    </Text>
  );
}

/** One block as a slice of its section's card. The heading of a division stands above the card. */
export function BlockView(props: BlockViewProps): ReactNode {
  const { t } = useTranslation('legislation');
  const styles = useStyles();
  const { block, highlight, quoteArticle } = props;
  const { index, kind, section } = block;
  const hasOuterHeading = section.kind === 'division' || section.kind === 'subheading';
  if (hasOuterHeading && kind === 'heading') {
    return (
      <View style={styles.outerHeading}>
        <Heading {...props} />
      </View>
    );
  }

  const isFirst = index === section.firstBlockIndex + (hasOuterHeading ? 1 : 0);
  const isLast = index === section.firstBlockIndex + section.blockCount - 1;
  const isHighlighted = highlight !== null && index >= highlight.startIndex && index < highlight.endIndex;
  const endsClause = highlight?.clause && index === highlight.endIndex - 1;
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      <View
        style={[
          styles.content,
          kind === 'footnote' && styles.footnote,
          isFirst && kind !== 'heading' && styles.firstContent,
          isLast && styles.lastContent,
          isHighlighted && styles.highlighted,
        ]}
      >
        {kind === 'heading' ? <Heading {...props} /> : <Paragraph {...props} />}
        {endsClause && (
          <Button
            label={t('copyArticle', { name: `${section.label}/${highlight.clause}` })}
            icon="copy-outline"
            accent="legislation"
            style={styles.clauseButton}
            onPress={() => void quoteArticle('copy', section, highlight)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ accents, colors }) => ({
  slice: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: {
    marginTop: spacing.md,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  content: {
    paddingLeft: 13,
    paddingRight: spacing.lg,
    paddingVertical: 6,
    borderLeftWidth: 3,
    borderColor: 'transparent',
  },
  firstContent: { paddingTop: spacing.lg },
  lastContent: { paddingBottom: 14 },
  footnote: { paddingVertical: spacing.sm, backgroundColor: colors.background },
  highlighted: { backgroundColor: accents.legislation.tint, borderColor: accents.legislation.color },
  outerHeading: { paddingTop: spacing.xl, paddingHorizontal: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'flex-start' },
  headingTexts: { flex: 1, gap: 2, paddingTop: 10 },
  label: { fontFamily: fonts.extrabold },
  actions: { flexDirection: 'row', marginRight: -spacing.md },
  clauseButton: { alignSelf: 'flex-start', minHeight: 44, marginVertical: spacing.sm },
}));
