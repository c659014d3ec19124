import { create } from 'zustand';

import type { DocumentKind } from '../documentLabels';
import type { DocumentSection } from './libraryRows';

interface LibraryFilters {
  section: DocumentSection;
  kind: DocumentKind | null;
  /** Null while the filter field is hidden. */
  query: string | null;
}

/** A store, because a rotation moves the list between the navigator and the list pane. */
export const useLibraryFilters = create<LibraryFilters>(() => ({ section: 'legislation', kind: null, query: null }));
