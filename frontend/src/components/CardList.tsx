import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '@/lib/theme';

import { useContentPadding } from './Screen';

interface CardListItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a card, for virtualized lists. */
export function CardListItem({ isFirst, isLast, children }: CardListItemProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>{children}</View>;
}

interface CardListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem'> {
  data: Item[];
  renderRow: (item: Item, index: number) => ReactNode;
  /** The list returns to the top when this changes. */
  scrollResetKey?: unknown;
}

/** A virtualized list that looks like one card. */
export function CardList<Item>({ data, renderRow, scrollResetKey, ...props }: CardListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [scrollResetKey]);
  return (
    <FlashList
      ref={listRef}
      data={data}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === data.length - 1}>
          {renderRow(item, index)}
        </CardListItem>
      )}
      contentContainerStyle={useContentPadding()}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderBottomColor: colors.muted,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomColor: colors.border, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
