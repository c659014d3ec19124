export const PAGE_BLOCK_COUNT = 40;
