import { normalizeSearchText } from '@salname/dataset/text/normalize';

/** Keeps the items whose normalized text contains every word of `query`. */
export function filterByText<Item>(items: Item[], query: string, getNormalizedText: (item: Item) => string): Item[] {
  const words = normalizeSearchText(query).split(' ').filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = getNormalizedText(item);
    return words.every((word) => text.includes(word));
  });
}
