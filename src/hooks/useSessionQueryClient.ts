import { notifyManager, QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Database } from '@/services/database/Database';

import { invalidateDatabaseQueries } from './useDatabaseQuery';

// The default, a timeout, lets a frame pass between a query's result and its render.
notifyManager.setScheduler(queueMicrotask);

/** Returns the query cache of one session. Each commit to `database` invalidates its readers. */
export function useSessionQueryClient(database: Database): QueryClient {
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
          mutations: { networkMode: 'always', gcTime: 0 },
        },
      }),
  );

  useEffect(() => {
    const unsubscribe = database.subscribe((changedTableNames) => {
      void invalidateDatabaseQueries(queryClient, changedTableNames);
    });
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [database, queryClient]);

  return queryClient;
}
