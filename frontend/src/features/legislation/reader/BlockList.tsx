import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { ErrorState } from '@/components/QueryView';
import { Skeleton } from '@/components/Skeleton';
import { spacing } from '@/lib/theme';

import { readBlocks } from '../store/readText';
import type { Block, StoredText } from '../store/types';
import { getContentKey, useTextDatabase } from '../textQueries';
import { getInitialRange, getNextRange, getPreviousRange } from './blockPages';

/** The header is a row, so that it appears only when the text's first page is loaded. */
type Row = Block | 'header';

/** How much of the text above a paragraph stays visible when the list scrolls to it. */
const CONTEXT_HEIGHT = 56;
const VIEWABILITY_CONFIG = { minimumViewTime: 0, viewAreaCoveragePercentThreshold: 4 };

export interface BlockListHandle {
  /** Null scrolls to the header. */
  scrollToBlock(blockIndex: number | null): void;
}

interface BlockListProps {
  text: StoredText;
  initialBlockIndex: number | null;
  header: ReactElement;
  renderBlock: (block: Block) => ReactElement;
  onVisibleBlocksChange: (blocks: Block[]) => void;
  ref: Ref<BlockListHandle>;
}

function findRowIndex(rows: Row[], blockIndex: number | null): number {
  return rows.findIndex((row) => (row === 'header' ? null : row.index) === blockIndex);
}

function getViewOffset(row: Row | undefined): number {
  return row && row !== 'header' && row.kind !== 'heading' ? -CONTEXT_HEIGHT : 0;
}

/** Loads only the pages around a block, and more in either direction as the reader scrolls. */
export function BlockList({
  text,
  initialBlockIndex,
  header,
  renderBlock,
  onVisibleBlocksChange,
  ref,
}: BlockListProps): ReactNode {
  const database = useTextDatabase();
  const listRef = useRef<FlashListRef<Row>>(null);
  const [anchorIndex, setAnchorIndex] = useState(initialBlockIndex);
  const query = useInfiniteQuery({
    queryKey: [...getContentKey(text), 'blocks', anchorIndex],
    queryFn: ({ pageParam }) => readBlocks(database, text, pageParam.startIndex, pageParam.endIndex),
    initialPageParam: getInitialRange(anchorIndex ?? 0),
    getPreviousPageParam: (_page, _pages, range) => getPreviousRange(range),
    getNextPageParam: (_page, _pages, range) => getNextRange(range, text.blockCount),
    gcTime: 0,
  });
  const { data, hasPreviousPage, fetchNextPage, fetchPreviousPage } = query;
  const rows = useMemo((): Row[] => {
    const blocks = data?.pages.flat() ?? [];
    return data && !hasPreviousPage ? ['header', ...blocks] : blocks;
  }, [data, hasPreviousPage]);

  useImperativeHandle(ref, () => ({
    scrollToBlock(blockIndex) {
      const index = findRowIndex(rows, blockIndex);
      if (index < 0) setAnchorIndex(blockIndex);
      else void listRef.current?.scrollToIndex({ index, viewOffset: getViewOffset(rows[index]) });
    },
  }));

  if (query.isError) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  if (query.isPending) return <Skeleton layout={anchorIndex === null ? 'detail' : 'list'} />;

  const anchorRowIndex = findRowIndex(rows, anchorIndex);
  return (
    <FlashList
      key={anchorIndex}
      ref={listRef}
      data={rows}
      keyExtractor={(row) => (row === 'header' ? row : String(row.index))}
      getItemType={(row) => (row === 'header' ? row : row.kind)}
      renderItem={({ item }) => (item === 'header' ? header : renderBlock(item))}
      initialScrollIndex={anchorIndex === null ? null : anchorRowIndex}
      initialScrollIndexParams={{ viewOffset: getViewOffset(rows[anchorRowIndex]) }}
      onStartReached={() => void fetchPreviousPage({ cancelRefetch: false })}
      onStartReachedThreshold={1}
      onEndReached={() => void fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={2}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems }) =>
        onVisibleBlocksChange(viewableItems.flatMap(({ item }) => (item === 'header' ? [] : item)))
      }
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl } });
