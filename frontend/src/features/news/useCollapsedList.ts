import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface CollapsedList<Item> {
  visibleItems: Item[];
  /** For `Section`; undefined when every item fits. */
  toggleAction: { label: string; onPress: () => void } | undefined;
}

export function useCollapsedList<Item>(items: Item[], collapsedCount: number): CollapsedList<Item> {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const label = isExpanded ? t('showLess') : t('showAll', { total: items.length });
  return {
    visibleItems: isExpanded ? items : items.slice(0, collapsedCount),
    toggleAction: items.length > collapsedCount ? { label, onPress: () => setIsExpanded(!isExpanded) } : undefined,
  };
}
