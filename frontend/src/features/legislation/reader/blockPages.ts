const PAGE_BLOCK_COUNT = 40;

export interface BlockRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

/** A page above the anchor and a page below it, so that the reader can scroll either way at once. */
export function getInitialRange(anchorIndex: number): BlockRange {
  return { startIndex: Math.max(anchorIndex - PAGE_BLOCK_COUNT, 0), endIndex: anchorIndex + PAGE_BLOCK_COUNT };
}

export function getPreviousRange({ startIndex }: BlockRange): BlockRange | null {
  return startIndex > 0 ? { startIndex: Math.max(startIndex - PAGE_BLOCK_COUNT, 0), endIndex: startIndex } : null;
}

export function getNextRange({ endIndex }: BlockRange, blockCount: number): BlockRange | null {
  return endIndex < blockCount ? { startIndex: endIndex, endIndex: endIndex + PAGE_BLOCK_COUNT } : null;
}
