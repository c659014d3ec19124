import { normalizeSearchText } from '@salname/dataset/text/normalize';

import { filterByText } from '@/lib/textFilter';

import type { SectionSummary } from '../store/types';

const MAX_GRID_ARTICLE_COUNT = 60;

/** Consecutive articles that have no title share a grid of numbers. */
export type ContentsRow =
  { type: 'heading' | 'article'; section: SectionSummary } | { type: 'grid'; articles: SectionSummary[] };

/** `Madde 11` gives `11`, and `Ek Madde 2` gives `Ek 2`. */
export function getShortLabel({ label }: SectionSummary): string {
  return (label ?? '').replace(/(?:Madde|MADDE),? ?/, '').trim();
}

function filterOutline(outline: SectionSummary[], query: string): SectionSummary[] {
  const number = /\d+/.exec(query)?.[0];
  const candidates = number ? outline.filter(({ label }) => label?.match(/\d+/g)?.includes(number)) : outline;
  return filterByText(candidates, query, ({ label, title }) => normalizeSearchText(`${label ?? ''} ${title ?? ''}`));
}

export function createContentsRows(outline: SectionSummary[], query: string): ContentsRow[] {
  const rows: ContentsRow[] = [];
  for (const section of filterOutline(outline, query)) {
    const lastRow = rows.at(-1);
    if (section.kind !== 'article') rows.push({ type: 'heading', section });
    else if (section.title) rows.push({ type: 'article', section });
    else if (lastRow?.type === 'grid' && lastRow.articles.length < MAX_GRID_ARTICLE_COUNT)
      lastRow.articles.push(section);
    else rows.push({ type: 'grid', articles: [section] });
  }
  return rows;
}
