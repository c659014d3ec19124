import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { startSearch } from './searchState';

/** Moves the route's `?q=` into the search state. Clearing it lets the same link work a second time. */
export function useLinkedQuery(): void {
  const navigation = useNavigation<{ setParams(params: { q: undefined }): void }>();
  const { q } = useLocalSearchParams<{ q?: string | string[] }>();
  const linkedQuery = Array.isArray(q) ? q[0] : q;
  useEffect(() => {
    if (!linkedQuery) return;
    startSearch(linkedQuery);
    navigation.setParams({ q: undefined });
  }, [linkedQuery, navigation]);
}
