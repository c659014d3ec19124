import { searchDataset, type SearchResults } from '@salname/dataset/search/searchDataset';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useDatasetQuery } from '@/database/useDatasetQuery';
import { TextMatchRow } from '@/features/legislation/TextMatchRow';
import { useTextMatches } from '@/features/legislation/useTextMatches';

import { finishSearch, HitRow } from './HitRow';
import type { ResultGroup } from './searchState';

/** Long enough to answer a backspace from the cache. */
const CACHE_DURATION_MS = 30_000;

export interface ResultSection {
  group: ResultGroup;
  totalCount: number;
  /** Each has a key. */
  rows: ReactElement[];
}

/**
 * Results are cached by query, so a late response never replaces a newer one. The previous
 * results stay on screen until the next arrive.
 */
export function useResultSections(
  query: string,
  hitLimit: number,
): { request: UseQueryResult<SearchResults>; sections: ResultSection[] } {
  const request = useDatasetQuery(['search', query, hitLimit], (database) => searchDataset(database, query, hitLimit), {
    placeholderData: keepPreviousData,
    gcTime: CACHE_DURATION_MS,
  });
  const results = request.data;
  const sections: ResultSection[] =
    results?.groups.map(({ group, totalCount, hits }) => ({
      group,
      totalCount,
      rows: hits.map((hit) => <HitRow key={hit.id} hit={hit} results={results} />),
    })) ?? [];

  const textMatches = useTextMatches(query).data ?? [];
  if (textMatches.length > 0) {
    const rows = textMatches.map((match) => <TextMatchRow key={match.id} match={match} onPress={finishSearch} />);
    sections.push({ group: 'texts', totalCount: rows.length, rows });
  }
  return { request, sections };
}
