import type { SqlExecutor } from '../sqlite/database';
import type { Delta } from '../sync/protocol';

export const SEARCH_TABLES_SQL = '';

/** Brings the search index in line with the rows, after `delta` has been written to them. */
export async function updateSearchIndex(_transaction: SqlExecutor, _delta: Delta): Promise<void> {}
