import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import type { ApiSchemas } from '@/services/api/ApiSchemas';
import { listProducts } from '@/services/api/products';
import { useSyncStore } from '@/store/syncStore';

/** Loads the catalogue, and loads it again when the server becomes reachable after a failure. */
export function useProducts(): UseQueryResult<ApiSchemas['Product'][]> {
  const { httpClient } = useServices();
  const query = useQuery({ queryKey: ['products'], queryFn: () => listProducts(httpClient) });
  const { isError, refetch } = query;

  useEffect(() => {
    if (!isError) return undefined;
    return useSyncStore.subscribe((status, previousStatus) => {
      if (status.isServerReachable && !previousStatus.isServerReachable) void refetch();
    });
  }, [isError, refetch]);

  return query;
}
