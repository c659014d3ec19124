import type { Database } from '@salname/dataset/sqlite/database';
import { type QueryClient, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  const database = useContext(DatabaseContext);
  if (!database) throw new Error('useDatabase requires a DatabaseContext provider');
  return database;
}

/** Reads from the dataset and reads again after a sync. `load` returns null for an unknown id. */
export function useDatasetQuery<Data>(
  key: unknown[],
  load: (database: Database) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData' | 'gcTime'>,
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({ queryKey: ['dataset', ...key], queryFn: () => load(database), ...options });
}

export function invalidateDatasetQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['dataset'] });
}
