import { isQueryTooShort } from '@salname/dataset/search/searchDataset';
import { useGlobalSearchParams, usePathname } from 'expo-router';
import { type ReactNode, useDeferredValue, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputInstance } from 'react-native';

import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { spacing } from '@/lib/theme';

import { saveCurrentQuery } from './recentQueryStore';
import { SearchResultList } from './SearchResultList';
import { editQuery, useSearchState } from './searchState';
import { SearchSuggestions } from './SearchSuggestions';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation('search');
  const { query, selectedGroup } = useSearchState();
  // The field keeps up with typing, however long the results take to render.
  const deferredQuery = useDeferredValue(query).trim();
  const isTooShort = isQueryTooShort(deferredQuery);

  const inputRef = useRef<TextInputInstance>(null);
  const hasLinkedQuery = Boolean(useGlobalSearchParams().q);
  const shouldFocusInput = usePathname() === '/search' && query === '' && !hasLinkedQuery;
  useEffect(() => {
    if (shouldFocusInput) inputRef.current?.focus();
  }, [shouldFocusInput]);

  return (
    <Screen>
      <SearchField
        ref={inputRef}
        accent="legislation"
        placeholder={t('placeholder')}
        value={query}
        onChangeText={editQuery}
        onSubmitEditing={saveCurrentQuery}
        style={styles.field}
      />
      {deferredQuery === '' || isTooShort ? (
        <SearchSuggestions isTooShort={isTooShort} />
      ) : (
        <SearchResultList query={deferredQuery} selectedGroup={selectedGroup} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { marginHorizontal: spacing.lg, marginBottom: spacing.xs } });
