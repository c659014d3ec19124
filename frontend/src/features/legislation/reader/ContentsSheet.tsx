import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { QueryView } from '@/components/QueryView';
import { useContentPadding } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '@/lib/theme';

import { readOutline } from '../store/readText';
import type { SectionSummary, StoredText } from '../store/types';
import { getContentKey, useTextDatabase } from '../textQueries';
import { type ContentsRow, createContentsRows, getShortLabel } from './contentsRows';

/** Null selects the top of the document. */
type SelectBlock = (blockIndex: number | null) => void;

function ArticleNumber({ article }: { article: SectionSummary }): ReactNode {
  const { accents } = useTheme();
  return (
    <View style={useStyles().number}>
      <Text variant="row" color={accents.legislation.text}>
        {getShortLabel(article)}
      </Text>
    </View>
  );
}

function ContentsRowView({ row, onSelect }: { row: ContentsRow; onSelect: SelectBlock }): ReactNode {
  const styles = useStyles();
  if (row.type === 'grid') {
    return (
      <View style={styles.grid}>
        {row.articles.map((article) => (
          <Touchable
            key={article.firstBlockIndex}
            aria-label={article.label ?? ''}
            onPress={() => onSelect(article.firstBlockIndex)}
          >
            <ArticleNumber article={article} />
          </Touchable>
        ))}
      </View>
    );
  }
  const { label, title, firstBlockIndex } = row.section;
  return (
    <Touchable
      feedback="highlight"
      aria-label={[label, title].filter(Boolean).join(', ')}
      style={styles.row}
      onPress={() => onSelect(firstBlockIndex)}
    >
      {row.type === 'article' && <ArticleNumber article={row.section} />}
      <View style={[styles.texts, row.type === 'heading' && styles.headingTexts]}>
        {row.type === 'heading' && label && <Text variant="label">{label}</Text>}
        {title && (
          <Text variant={row.type === 'heading' ? 'row' : 'body'} numberOfLines={3}>
            {title}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

function ContentsList({
  outline,
  query,
  onSelect,
}: {
  outline: SectionSummary[];
  query: string;
  onSelect: SelectBlock;
}): ReactNode {
  const { t } = useTranslation('legislation');
  const styles = useStyles();
  const contentPadding = useContentPadding();
  const rows = createContentsRows(outline, query);
  if (rows.length === 0) {
    const reason = outline.length === 0 ? 'noHeadings' : 'noMatches';
    return (
      <EmptyState
        icon="list-outline"
        accent="legislation"
        title={t(`contents.${reason}.title`)}
        message={t(`contents.${reason}.message`)}
      />
    );
  }
  return (
    <FlashList
      key={query}
      data={rows}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <ContentsRowView row={item} onSelect={onSelect} />}
      ListHeaderComponent={
        query === '' ? (
          <Touchable
            feedback="highlight"
            aria-label={t('contents.top')}
            style={styles.row}
            onPress={() => onSelect(null)}
          >
            <Icon name="arrow-up" size={18} />
            <Text variant="row">{t('contents.top')}</Text>
          </Touchable>
        ) : null
      }
      contentContainerStyle={contentPadding}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

export function ContentsSheet({
  text,
  onSelect,
  onClose,
}: {
  text: StoredText;
  onSelect: SelectBlock;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('legislation');
  const styles = useStyles();
  const database = useTextDatabase();
  const [query, setQuery] = useState('');
  const outlineQuery = useQuery({
    queryKey: [...getContentKey(text), 'outline'],
    queryFn: () => readOutline(database, text),
  });
  return (
    <Sheet isTall title={t('contents.title')} onClose={onClose}>
      <SearchField
        accent="legislation"
        placeholder={t('contents.filter')}
        value={query}
        onChangeText={setQuery}
        style={styles.field}
      />
      <QueryView query={outlineQuery} layout="list">
        {(outline) => <ContentsList outline={outline} query={query} onSelect={onSelect} />}
      </QueryView>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ accents }) => ({
  field: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 3,
    borderRadius: radii.control,
  },
  texts: { flex: 1 },
  headingTexts: { paddingTop: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingVertical: 3 },
  number: {
    minWidth: 46,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: accents.legislation.tint,
  },
}));
