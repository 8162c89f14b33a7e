import {
  keepPreviousData,
  useQuery,
  type FetchQueryOptions,
  type Query,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Database, SqlReader } from '@/services/database/Database';

import { useSession } from './useSession';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tableNames: readonly string[] };
  }
}

export interface DatabaseQuery<Data> {
  queryKey: QueryKey;
  /** The query runs again after each commit that changes one of these tables. */
  tableNames: readonly string[];
  read: (reader: SqlReader) => Promise<Data>;
}

interface DatabaseQueryOptions<Data> extends DatabaseQuery<Data> {
  /** Keeps the data of the previous `queryKey` until the new data arrives. */
  keepsPreviousData?: boolean;
  isEnabled?: boolean;
}

export function createQueryOptions<Data>(
  database: Database,
  { queryKey, tableNames, read }: DatabaseQuery<Data>,
): FetchQueryOptions<Data> {
  return {
    queryKey,
    queryFn: () => database.read(read),
    meta: { tableNames },
    staleTime: Infinity,
  };
}

/** Reads from the account's SQLite database. */
export function useDatabaseQuery<Data>({
  keepsPreviousData = false,
  isEnabled = true,
  ...query
}: DatabaseQueryOptions<Data>): UseQueryResult<Data> {
  const { database } = useSession();

  return useQuery({
    ...createQueryOptions(database, query),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    enabled: isEnabled,
  });
}

export function invalidateDatabaseQueries(
  queryClient: QueryClient,
  changedTableNames: ReadonlySet<string>,
): Promise<void> {
  const readsChangedTable = (query: Query): boolean =>
    query.meta?.tableNames.some((tableName) => changedTableNames.has(tableName)) ?? false;
  // A screen that mounts later must not start from stale data.
  queryClient.removeQueries({
    predicate: (query) => readsChangedTable(query) && query.getObserversCount() === 0,
  });
  return queryClient.invalidateQueries({ predicate: readsChangedTable });
}
