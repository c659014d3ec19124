import type { NewsItem } from '@salname/dataset/records/news';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { HeaderCard } from '@/components/HeaderCard';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen, ScrollContent } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useDatasetQuery } from '@/database/useDatasetQuery';
import { useFormatter } from '@/hooks/useFormatter';
import { useShareText } from '@/hooks/useShareText';
import { spacing } from '@/lib/theme';

import { NewsMap, NewsSymbol } from './NewsCover';
import { RelatedDocumentsSection, RelatedUnitsSection, SourcesSection } from './NewsLinkSections';
import { CATEGORY_STYLES, isNationwide, localizeNews } from './newsPresentation';
import { getNewsDetail } from './newsQueries';

export function NewsScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('news');
  const query = useDatasetQuery(['newsDetail', id], (database) => getNewsDetail(database, id));
  const item = query.data?.item;

  return (
    <Screen title={t(`kinds.${item?.kind ?? 'news'}`)} actions={item && <ShareButton item={item} />}>
      <QueryView query={query} layout="detail">
        {(detail) => (
          <ScrollContent>
            <NewsText item={detail.item} />
            <RelatedDocumentsSection documents={detail.documents} />
            <RelatedUnitsSection units={detail.units} />
            <SourcesSection urls={detail.item.sourceUrls} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function ShareButton({ item }: { item: NewsItem }): ReactNode {
  const { t } = useTranslation(['news', 'common']);
  const { formatDate, language } = useFormatter();
  const shareText = useShareText();
  const { title, summary } = localizeNews(item, language);
  const credits = [
    t('common:appName'),
    formatDate(item.publishedAt),
    ...(item.isModelWritten ? [t('modelWritten')] : []),
  ];
  const text = [title, summary, credits.join(' · '), ...item.sourceUrls].join('\n');
  return <IconButton icon="share-outline" label={t('common:share')} onPress={() => shareText(text)} />;
}

function NewsText({ item }: { item: NewsItem }): ReactNode {
  const { t } = useTranslation('news');
  const { formatDate, language } = useFormatter();
  const { title, summary, body } = localizeNews(item, language);
  const hasMap = isNationwide(item);

  return (
    <View style={styles.blocks}>
      <HeaderCard
        accent={CATEGORY_STYLES[item.category].accent}
        overline={t(`categories.${item.category}`)}
        title={title}
        titleVariant="heading"
        subtitle={formatDate(item.publishedAt, 'long')}
        coverUrl={item.coverUrl}
        artwork={!hasMap && <NewsSymbol item={item} size={72} />}
      >
        {hasMap && item.coverUrl === null && (
          <View style={styles.map}>
            <NewsMap item={item} />
          </View>
        )}
      </HeaderCard>
      {item.isModelWritten && <Notice icon="sparkles-outline" accent="primary" message={t('modelWrittenNotice')} />}
      {language === 'en' && item.bodyEn === null && <Notice icon="language-outline" message={t('turkishOnly')} />}
      <Card isPadded>
        <Text variant="subheading" selectable>
          {summary}
        </Text>
        {body.split(/\n\s*\n/).map((paragraph, index) => (
          <Text key={index} variant="legal" selectable>
            {paragraph}
          </Text>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
  map: { width: '100%', maxWidth: 460, alignSelf: 'center' },
});
