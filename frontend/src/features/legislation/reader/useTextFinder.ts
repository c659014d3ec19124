import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { findInText } from '../store/searchTexts';
import type { StoredText } from '../store/types';
import { getContentKey, useTextDatabase } from '../textQueries';

export interface TextFinder {
  query: string;
  /** The blocks that match, in reading order. */
  blockIndexes: number[];
  matchIndex: number;
  isPending: boolean;
  changeQuery: (query: string) => void;
  /** Wraps around at either end. */
  moveMatch: (step: 1 | -1) => void;
}

export function useTextFinder(text: StoredText): TextFinder {
  const database = useTextDatabase();
  const [{ query, matchIndex }, setState] = useState({ query: '', matchIndex: 0 });
  const { data: blockIndexes = [], isFetching } = useQuery({
    queryKey: [...getContentKey(text), 'find', query],
    queryFn: () => findInText(database, text, query),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return {
    query,
    blockIndexes,
    matchIndex,
    isPending: isFetching,
    changeQuery: (nextQuery) => setState({ query: nextQuery, matchIndex: 0 }),
    moveMatch: (step) =>
      setState({ query, matchIndex: (matchIndex + step + blockIndexes.length) % blockIndexes.length }),
  };
}
