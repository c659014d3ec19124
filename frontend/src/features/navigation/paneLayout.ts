export type TabName = 'map' | 'explore' | 'search' | 'favourites' | 'settings';
export type ListName =
  'provinces' | 'districts' | 'people' | 'institutions' | 'legislation' | 'news' | 'search' | 'favourites';

/** What a wide window shows beside the route at `pathname`. */
export interface PaneLayout {
  pathname: string;
  tab: TabName;
  list: ListName | null;
  detailPath: string | null;
}

export const INITIAL_PANE_LAYOUT: PaneLayout = { pathname: '/explore', tab: 'explore', list: null, detailPath: null };

const TABS_BY_SEGMENT: Partial<Record<string, TabName>> = {
  '': 'map',
  explore: 'explore',
  search: 'search',
  favourites: 'favourites',
  settings: 'settings',
};

const LISTS_BY_SEGMENT: Partial<Record<string, ListName>> = {
  provinces: 'provinces',
  districts: 'districts',
  people: 'people',
  institutions: 'institutions',
  legislation: 'legislation',
  documents: 'legislation',
  news: 'news',
  search: 'search',
  favourites: 'favourites',
};

/** A detail keeps the list that it was opened from; opened any other way, it gets its own kind's list. */
export function getNextPaneLayout(previous: PaneLayout, pathname: string): PaneLayout {
  const [, segment = '', id] = pathname.split('/');
  const ownList = LISTS_BY_SEGMENT[segment] ?? null;
  if (ownList && id)
    return { pathname, tab: previous.tab, list: previous.list ?? ownList, detailPath: `/${segment}/${id}` };
  const tab = TABS_BY_SEGMENT[segment] ?? (ownList ? 'explore' : previous.tab);
  return { pathname, tab, list: ownList, detailPath: null };
}
