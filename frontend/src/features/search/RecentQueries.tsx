import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/lib/theme';

import { clearRecentQueries, removeRecentQuery, useRecentQueries } from './recentQueryStore';
import { startSearch } from './searchState';

export function RecentQueries(): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  const recentQueries = useRecentQueries((state) => state.recentQueries);
  if (recentQueries.length === 0) return null;
  return (
    <Section title={t('recent.title')} action={{ label: t('common:clear'), onPress: clearRecentQueries }}>
      <RowCard>
        {recentQueries.map(({ text }) => (
          <View key={text} style={styles.row}>
            <Touchable feedback="highlight" onPress={() => startSearch(text)} style={styles.query}>
              <Icon name="time-outline" size={19} />
              <Text numberOfLines={1} style={styles.text}>
                {text}
              </Text>
            </Touchable>
            <IconButton
              icon="close"
              variant="plain"
              label={t('recent.remove', { query: text })}
              onPress={() => removeRecentQuery(text)}
            />
          </View>
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  query: { flex: 1, minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: 14 },
  text: { flex: 1 },
});
