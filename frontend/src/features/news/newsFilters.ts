import type { NewsItem } from '@salname/dataset/records/news';
import { normalizeSearchText } from '@salname/dataset/text/normalize';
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

const filterTexts = new WeakMap<NewsItem, string>();

/** Returns the normalized text in both languages. It is computed once, and only when the search field is used. */
export function getFilterText(item: NewsItem): string {
  const { title, summary, body, titleEn, summaryEn, bodyEn } = item;
  const text =
    filterTexts.get(item) ?? normalizeSearchText([title, summary, body, titleEn, summaryEn, bodyEn].join(' '));
  filterTexts.set(item, text);
  return text;
}
