import type { NewsItem } from '@salname/dataset/records/news';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { ListPaneContext } from '@/hooks/useLayout';
import { spacing, useTheme } from '@/lib/theme';

import { type CoverVariant, NewsCover } from './NewsCover';
import { CATEGORY_STYLES, localizeNews } from './newsPresentation';

const SUMMARY_LINE_COUNT = 3;

export function NewsCard({ item, style }: { item: NewsItem; style?: StyleProp<ViewStyle> }): ReactNode {
  const { color, tint } = useTheme().accents.primary;
  const isSelected = useContext(ListPaneContext)?.detailPath === `/news/${item.id}`;
  return (
    <Card style={[isSelected && { borderColor: color, backgroundColor: tint }, style]}>
      <NewsLink item={item} variant={item.kind === 'article' ? 'banner' : 'thumbnail'} />
    </Card>
  );
}

export function NewsLink({ item, variant }: { item: NewsItem; variant: CoverVariant }): ReactNode {
  const { t } = useTranslation('news');
  const { formatDate, formatUpperCase, language } = useFormatter();
  const { accents } = useTheme();
  const { title, summary } = localizeNews(item, language);

  return (
    <Touchable href={`/news/${item.id}`} feedback="highlight" style={styles.link}>
      {variant === 'banner' && <NewsCover item={item} variant="banner" />}
      <View style={styles.content}>
        <View style={styles.top}>
          <View style={styles.headline}>
            <Text
              variant="label"
              maxFontSizeMultiplier={1.5}
              color={accents[CATEGORY_STYLES[item.category].accent].text}
            >
              {formatUpperCase(t(`categories.${item.category}`))}
            </Text>
            <Text variant="subheading" maxFontSizeMultiplier={1.6}>
              {title}
            </Text>
          </View>
          {variant === 'thumbnail' && <NewsCover item={item} variant="thumbnail" />}
        </View>
        <Text variant="caption" numberOfLines={SUMMARY_LINE_COUNT}>
          {summary}
        </Text>
        <View style={styles.footer}>
          <Text variant="footnote">{formatDate(item.publishedAt)}</Text>
          {item.isModelWritten && (
            <View style={styles.credit}>
              <Icon name="sparkles-outline" size={13} />
              <Text variant="footnote">{t('modelWritten')}</Text>
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1 },
  content: { flexGrow: 1, padding: 14, gap: spacing.sm },
  top: { flexDirection: 'row', gap: spacing.md },
  headline: { flex: 1, gap: spacing.xs },
  footer: {
    marginTop: 'auto',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  credit: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
