import type { LegalDocument } from '@salname/dataset/records/documents';
import type { SqlExecutor } from '@salname/dataset/sqlite/database';
import { readRecords } from '@salname/dataset/sqlite/rowReader';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDatasetQuery } from '@/database/useDatasetQuery';
import { createThemedStyles, radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '@/lib/theme';

/** The core laws that a provincial administrator opens most, in that order. */
const CORE_LAW_IDS = [
  'kanun-5442',
  'anayasa-2709',
  'kanun-657',
  'kanun-5393',
  'kanun-5302',
  'kanun-2559',
  'kanun-442',
  'kanun-2911',
  'kanun-5326',
];

function readCoreLaws(dataset: SqlExecutor): Promise<LegalDocument[]> {
  const clause = 'JOIN json_each(?) AS coreIds ON coreIds.value = documents.id ORDER BY coreIds.key';
  return readRecords(dataset, 'documents', clause, [JSON.stringify(CORE_LAW_IDS)]);
}

function CoreLawTile({ law: { id, number, title } }: { law: LegalDocument }): ReactNode {
  const { t } = useTranslation('legislation');
  const styles = useStyles();
  const color = useTheme().accents.legislation.text;
  return (
    <View style={styles.tile}>
      <Touchable href={`/documents/${id}`} style={styles.law}>
        <Text variant="heading" color={color}>
          {number}
        </Text>
        <Text variant="control" numberOfLines={3}>
          {title}
        </Text>
      </Touchable>
      <Touchable
        href={`/documents/${id}?contents=open`}
        aria-label={t('library.articlesOf', { title })}
        style={styles.articles}
      >
        <Icon name="list" size={16} color={color} />
        <Text variant="control" color={color}>
          {t('library.articles')}
        </Text>
      </Touchable>
    </View>
  );
}

export function CoreLaws(): ReactNode {
  const { t } = useTranslation('legislation');
  const styles = useStyles();
  const { data: laws = [] } = useDatasetQuery(['coreLaws'], readCoreLaws);
  return (
    <Section title={t('library.coreLaws')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.rowContent}
      >
        {laws.map((law) => (
          <CoreLawTile key={law.id} law={law} />
        ))}
      </ScrollView>
    </Section>
  );
}

const useStyles = createThemedStyles(({ accents, colors }) => ({
  row: { marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: { minWidth: 136, maxWidth: 194, borderRadius: radii.card, backgroundColor: accents.legislation.tint },
  law: { flexGrow: 1, gap: 2, paddingHorizontal: 14, paddingTop: spacing.md, paddingBottom: spacing.sm },
  articles: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderTopWidth: 1,
    borderColor: colors.background,
  },
}));
