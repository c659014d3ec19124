import { findHighlightRanges } from '@salname/dataset/search/highlight';
import type { SqlExecutor } from '@salname/dataset/sqlite/database';

import { removeFootnoteMarks } from './parser/patterns';
import { getSearchTerms, searchTexts } from './store/searchTexts';

const SNIPPET_LEAD_LENGTH = 40;
const SNIPPET_LENGTH = 170;

export interface TextMatch {
  /** Unique within one result. */
  id: string;
  documentId: string;
  documentTitle: string;
  /** Null outside an article. */
  articleLabel: string | null;
  blockIndex: number;
  snippet: string;
  terms: string[];
}

/** Cuts `text` at word boundaries, starting shortly before the longest run of matching words. */
export function createSnippet(text: string, terms: string[]): string {
  const [longestRange] = findHighlightRanges(text, terms).sort(
    (first, second) => second.end - second.start - (first.end - first.start),
  );
  const leadOffset = (longestRange?.start ?? 0) - SNIPPET_LEAD_LENGTH;
  const start = leadOffset > 0 ? text.lastIndexOf(' ', leadOffset) + 1 : 0;
  const end = text.indexOf(' ', start + SNIPPET_LENGTH);
  return (start > 0 ? '…' : '') + (end < 0 ? text.slice(start) : `${text.slice(start, end)}…`);
}

export async function findTextMatches(
  dataset: SqlExecutor,
  textDatabase: SqlExecutor,
  query: string,
): Promise<TextMatch[]> {
  const matches = await searchTexts(textDatabase, query);
  if (matches.length === 0) return [];
  const documents = await dataset.query<{ id: string; title: string }>(
    'SELECT id, title FROM documents WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(matches.map(({ documentId }) => documentId))],
  );
  const terms = getSearchTerms(query);
  return matches.flatMap(({ documentId, block }) => {
    const documentTitle = documents.find(({ id }) => id === documentId)?.title;
    if (documentTitle === undefined) return [];
    const { kind, label, title } = block.section;
    const text = block.kind === 'heading' ? (title ?? block.text) : block.text;
    return {
      id: `${documentId}/${block.index}`,
      documentId,
      documentTitle,
      articleLabel: kind === 'article' ? label : null,
      blockIndex: block.index,
      snippet: createSnippet(removeFootnoteMarks(text), terms),
      terms,
    };
  });
}
