import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '@salname/dataset/search/searchDataset';
import { normalizeSearchText } from '@salname/dataset/text/normalize';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { getPersistOptions } from '@/state/persistence';

import { useSearchState } from './searchState';

export const MAX_RECENT_QUERY_COUNT = 8;

interface RecentQueriesState {
  /** Newest first. `at` is in milliseconds since the epoch. */
  recentQueries: { text: string; at: number }[];
}

export const useRecentQueries = create<RecentQueriesState>()(
  persist((): RecentQueriesState => ({ recentQueries: [] }), getPersistOptions('recentQueries')),
);

/** Replaces an earlier spelling of the same query. */
export function saveCurrentQuery(): void {
  const text = useSearchState.getState().query.trim().slice(0, MAX_QUERY_LENGTH);
  const normalizedText = normalizeSearchText(text);
  if (normalizedText.length < MIN_QUERY_LENGTH) return;
  useRecentQueries.setState(({ recentQueries }) => {
    const otherQueries = recentQueries.filter((recent) => normalizeSearchText(recent.text) !== normalizedText);
    return { recentQueries: [{ text, at: Date.now() }, ...otherQueries].slice(0, MAX_RECENT_QUERY_COUNT) };
  });
}

export function removeRecentQuery(text: string): void {
  useRecentQueries.setState(({ recentQueries }) => ({
    recentQueries: recentQueries.filter((recent) => recent.text !== text),
  }));
}

export function clearRecentQueries(): void {
  useRecentQueries.setState({ recentQueries: [] });
}
