import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';
import type { Database } from '../database';
import { useRuntime } from './RuntimeProvider';
import { shareUnchangedData } from './shareUnchangedData';

/**
 * Reads from the database, and again after each write to one of `tables`. Unchanged rows keep their
 * identity. `key` must hold every value that `readData` depends on, and `readData` must not
 * resolve with undefined.
 */
export function useLiveQuery<Data>(
  key: unknown[],
  tables: Table[],
  readData: (database: Database) => Promise<Data>
): UseQueryResult<Data> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: key,
    queryFn: () => readData(database),
    meta: { tableNames: tables.map(getTableName) },
    placeholderData: keepPreviousData,
    structuralSharing: shareUnchangedData,
    throwOnError: true,
  });
}
