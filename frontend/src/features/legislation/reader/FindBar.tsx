import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { spacing } from '@/lib/theme';

import { MIN_FIND_LENGTH } from '../store/searchTexts';
import type { TextFinder } from './useTextFinder';

export function FindBar({ finder }: { finder: TextFinder }): ReactNode {
  const { t } = useTranslation('legislation');
  const { query, blockIndexes, matchIndex, isPending, changeQuery, moveMatch } = finder;
  const total = blockIndexes.length;

  function getStatus(): string {
    if (query.trim().length < MIN_FIND_LENGTH) return t('find.hint');
    if (total > 0) return t('find.position', { position: matchIndex + 1, total });
    return isPending ? '' : t('find.none');
  }

  return (
    <View style={styles.bar}>
      <SearchField
        autoFocus
        accent="legislation"
        placeholder={t('find.title')}
        value={query}
        onChangeText={changeQuery}
      />
      <View style={styles.controls}>
        <Text variant="caption" aria-live="polite" maxFontSizeMultiplier={1.5} style={styles.status}>
          {getStatus()}
        </Text>
        <IconButton
          icon="chevron-up"
          variant="plain"
          label={t('find.previous')}
          disabled={total === 0}
          onPress={() => moveMatch(-1)}
        />
        <IconButton
          icon="chevron-down"
          variant="plain"
          label={t('find.next')}
          disabled={total === 0}
          onPress={() => moveMatch(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg },
  controls: { flexDirection: 'row', alignItems: 'center' },
  status: { flex: 1, marginLeft: spacing.xs },
});
