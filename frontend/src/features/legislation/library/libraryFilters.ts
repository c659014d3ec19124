import { create } from 'zustand';

import type { LibraryFilters } from './libraryQueries';

/** A store, because a rotation moves the list between the navigator and the list pane. */
export const useLibraryFilters = create<LibraryFilters & { pageCount: number }>(() => ({
  section: 'legislation',
  kind: null,
  query: null,
  pageCount: 1,
}));

export function setLibraryFilters(changes: Partial<LibraryFilters>): void {
  useLibraryFilters.setState({ ...changes, pageCount: 1 });
}
