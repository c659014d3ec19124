import type { SearchGroup } from '@salname/dataset/search/groups';
import { create } from 'zustand';

/** `texts` holds the matches inside stored legal texts. */
export type ResultGroup = SearchGroup | 'texts';

interface SearchState {
  query: string;
  /** Null shows a preview of every group. */
  selectedGroup: ResultGroup | null;
}

/** Not component state: on a tablet the screen is drawn outside its route. */
export const useSearchState = create<SearchState>()(() => ({ query: '', selectedGroup: null }));

/** Typing keeps the selected group, until the field is empty. */
export function editQuery(query: string): void {
  useSearchState.setState(query === '' ? { query, selectedGroup: null } : { query });
}

export function startSearch(query: string): void {
  useSearchState.setState({ query, selectedGroup: null });
}

export function selectGroup(selectedGroup: ResultGroup | null): void {
  useSearchState.setState({ selectedGroup });
}
