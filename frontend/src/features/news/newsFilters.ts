import type { NewsItem } from '@salname/dataset/records/news';
import { create } from 'zustand';

interface NewsFilters {
  query: string;
  /** Null shows both kinds. */
  kind: NewsItem['kind'] | null;
}

/** A store, because the list moves between the navigator and the list pane when the window is resized. */
export const useNewsFilters = create<NewsFilters>()(() => ({ query: '', kind: null }));

export function resetNewsFilters(): void {
  useNewsFilters.setState(useNewsFilters.getInitialState());
}
