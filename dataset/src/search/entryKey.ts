/**
 * An entry's rowid packs, from the high bits down, its group, its inverted priority and a hash of
 * its record id. FTS5 returns matches in rowid order, so a group is a rowid range and its best
 * matches are the first rows of that range: a search never sorts its matches. The hash makes the
 * order of ties independent of the order in which records arrived, unless two of their hashes collide.
 */
const HASH_BIT_COUNT = 32;
const PRIORITY_BIT_COUNT = 27;
const GROUP_SHIFT = HASH_BIT_COUNT + PRIORITY_BIT_COUNT;
const MAX_PRIORITY = 2 ** PRIORITY_BIT_COUNT - 1;

/** The arguments are SQL expressions. The result exceeds 53 bits, so it stays inside SQLite. */
export function buildEntryKeySql(groupIndex: string, priority: string, hash: string): string {
  return `((${groupIndex}) << ${GROUP_SHIFT}) + ((${MAX_PRIORITY} - max(0, min(${priority}, ${MAX_PRIORITY}))) << ${HASH_BIT_COUNT}) + (${hash})`;
}

export function buildGroupRangeSql(groupIndex: string): string {
  return `rowid BETWEEN (${groupIndex}) << ${GROUP_SHIFT} AND (((${groupIndex}) + 1) << ${GROUP_SHIFT}) - 1`;
}

/** 32-bit FNV-1a. */
export function hashRecordId(id: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < id.length; index++) hash = Math.imul(hash ^ id.charCodeAt(index), 0x01000193);
  return hash >>> 0;
}
