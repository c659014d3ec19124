import type { Database } from '@salname/dataset/sqlite/database';
import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DatabaseStorage } from '@/services/databaseStorage';
import { useServices } from '@/services/services';

import { readStoredText, readStoredTexts } from './store/readText';
import { createTextDatabase } from './store/textDatabase';
import type { StoredText } from './store/types';

/** Prefixes the keys of queries whose result changes when a text is stored or removed. */
export const STORED_TEXTS_KEY = 'storedTexts';

const databasesByStorage = new WeakMap<DatabaseStorage, Database>();

function getTextDatabase(storage: DatabaseStorage): Database {
  const database = databasesByStorage.get(storage) ?? createTextDatabase(storage);
  databasesByStorage.set(storage, database);
  return database;
}

export function useTextDatabase(): Database {
  return getTextDatabase(useServices().databaseStorage);
}

export function invalidateTextQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [STORED_TEXTS_KEY] });
}

export function useStoredTexts(): UseQueryResult<StoredText[]> {
  const database = useTextDatabase();
  return useQuery({ queryKey: [STORED_TEXTS_KEY], queryFn: () => readStoredTexts(database) });
}

export function useStoredText(documentId: string): UseQueryResult<StoredText | null> {
  const database = useTextDatabase();
  return useQuery({
    queryKey: [STORED_TEXTS_KEY, 'document', documentId],
    queryFn: () => readStoredText(database, documentId),
  });
}

/** Identifies one stored version of a text, whose content never changes. */
export function getContentKey({ documentId, sha256 }: StoredText): string[] {
  return ['textContent', documentId, sha256];
}
