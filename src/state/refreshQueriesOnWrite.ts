import type { QueryClient, QueryFilters } from '@tanstack/react-query';
import type { Database } from '../database';

declare module '@tanstack/react-query' {
  interface Register {
    /** A query runs again after a write to one of its `tableNames`. */
    queryMeta: { tableNames: string[] };
  }
}

/** Writes during a refresh share the next one, so that a burst of them cannot starve a read. */
export function refreshQueriesOnWrite(database: Database, queryClient: QueryClient): () => void {
  const staleTableNames = new Set<string>();
  const refreshingTableNames = new Set<string>();

  async function refreshQueries(tableName: string): Promise<void> {
    const filters: QueryFilters = {
      predicate: query => query.meta?.tableNames.includes(tableName) ?? false,
    };
    refreshingTableNames.add(tableName);
    while (staleTableNames.delete(tableName)) {
      // Invalidation alone would keep a first read that began before the write.
      await queryClient.cancelQueries(filters);
      await queryClient.invalidateQueries(filters);
    }
    refreshingTableNames.delete(tableName);
  }

  return database.subscribeToWrites(tableName => {
    staleTableNames.add(tableName);
    if (!refreshingTableNames.has(tableName)) void refreshQueries(tableName);
  });
}
