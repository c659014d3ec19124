import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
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
/** A row with less than this in view does not count as the top one. */
const MIN_VISIBLE_HEIGHT = 24;

export interface BlockListHandle {
  /** Null scrolls to the header. */
  scrollToBlock(blockIndex: number | null): void;
}

interface BlockListProps {
  text: StoredText;
  initialBlockIndex: number | null;
  header: ReactElement;
  renderBlock: (block: Block) => ReactElement;
  onTopBlockChange: (block: Block | null) => void;
  ref: Ref<BlockListHandle>;
}

/** Each jump mounts a new list at its block, because `scrollToIndex` drifts over rows of unknown height. */
interface Jump {
  id: number;
  blockIndex: number | null;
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
  onTopBlockChange,
  ref,
}: BlockListProps): ReactNode {
  const database = useTextDatabase();
  const listRef = useRef<FlashListRef<Row>>(null);
  const [jump, setJump] = useState<Jump>({ id: 0, blockIndex: initialBlockIndex });
  useImperativeHandle(ref, () => ({
    scrollToBlock: (blockIndex) => setJump(({ id }) => ({ id: id + 1, blockIndex })),
  }));

  const query = useInfiniteQuery({
    queryKey: [...getContentKey(text), 'blocks', jump],
    queryFn: async ({ pageParam: { startIndex, endIndex } }) => ({
      jump,
      blocks: await readBlocks(database, text, startIndex, endIndex),
    }),
    initialPageParam: getInitialRange(jump.blockIndex ?? 0),
    getPreviousPageParam: (_page, _pages, range) => getPreviousRange(range),
    getNextPageParam: (_page, _pages, range) => getNextRange(range, text.blockCount),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const { data, fetchNextPage, fetchPreviousPage } = query;
  const rows = useMemo((): Row[] => {
    const blocks = data?.pages.flatMap((page) => page.blocks) ?? [];
    return blocks[0]?.index ? blocks : ['header', ...blocks];
  }, [data]);

  // Viewability callbacks miss the rows that move when a jump's estimated heights are corrected.
  function reportTopBlock(): void {
    const list = listRef.current;
    if (!list) return;
    const index = list.getFirstVisibleIndex();
    const { y = 0, height = 0 } = list.getLayout(index) ?? {};
    const row = rows[y + height - list.getAbsoluteLastScrollOffset() < MIN_VISIBLE_HEIGHT ? index + 1 : index];
    onTopBlockChange(row && row !== 'header' ? row : null);
  }

  if (query.isError) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  if (query.isPending) return <Skeleton layout="detail" />;

  // The previous rows stay on screen until the new jump's page has loaded.
  const loadedJump = query.data.pages[0]?.jump ?? jump;
  const anchorRowIndex = rows.findIndex((row) => (row === 'header' ? null : row.index) === loadedJump.blockIndex);
  return (
    <FlashList
      key={loadedJump.id}
      ref={listRef}
      data={rows}
      keyExtractor={(row) => (row === 'header' ? row : String(row.index))}
      getItemType={(row) => (row === 'header' ? row : row.kind)}
      renderItem={({ item }) => (item === 'header' ? header : renderBlock(item))}
      initialScrollIndex={anchorRowIndex > 0 ? anchorRowIndex : null}
      initialScrollIndexParams={{ viewOffset: getViewOffset(rows[anchorRowIndex]) }}
      onStartReached={() => void fetchPreviousPage({ cancelRefetch: false })}
      onStartReachedThreshold={1}
      onEndReached={() => void fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={2}
      onScroll={reportTopBlock}
      onCommitLayoutEffect={reportTopBlock}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl } });
