import type { NewsItem } from '@salname/dataset/records/news';

import type { IconName } from '@/components/Icon';
import type { Language } from '@/lib/i18n';
import type { AccentName } from '@/lib/theme';

export const CATEGORY_STYLES: Record<NewsItem['category'], { icon: IconName; accent: AccentName }> = {
  appointment: { icon: 'people', accent: 'people' },
  law: { icon: 'library', accent: 'legislation' },
  decree: { icon: 'ribbon', accent: 'legislation' },
  regulation: { icon: 'document-text', accent: 'legislation' },
  circular: { icon: 'megaphone', accent: 'news' },
  judiciary: { icon: 'scale', accent: 'favourites' },
  statistics: { icon: 'stats-chart', accent: 'districts' },
  boundary_change: { icon: 'map', accent: 'primary' },
  local_government: { icon: 'business', accent: 'institutions' },
  meeting: { icon: 'chatbubbles', accent: 'people' },
  administration: { icon: 'git-network', accent: 'primary' },
};

/** An item with more units than this is about the country, not about one place. */
const MAX_LOCAL_UNIT_COUNT = 3;

export function isNationwide({ unitIds }: NewsItem): boolean {
  return unitIds.length > MAX_LOCAL_UNIT_COUNT;
}

/** A missing English text falls back to Turkish. */
export function localizeNews(item: NewsItem, language: Language): Pick<NewsItem, 'title' | 'summary' | 'body'> {
  if (language === 'tr') return item;
  return { title: item.titleEn ?? item.title, summary: item.summaryEn ?? item.summary, body: item.bodyEn ?? item.body };
}

/** Splits a web URL into its host without `www.` and the rest. */
export function splitSourceUrl(url: string): { host: string; path: string } {
  const [, host = url, path = ''] = /^https?:\/\/(?:www\.)?([^/?#]+)\/?(.*)$/.exec(url) ?? [];
  return { host, path };
}
