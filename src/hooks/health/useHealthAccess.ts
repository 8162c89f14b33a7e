import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import type { HealthAccess } from '@/services/device/HealthSink';

export const HEALTH_ACCESS_QUERY_KEY = ['healthAccess'];

/** Returns this phone's access to its health store, which the synced link does not imply. */
export function useHealthAccess(): UseQueryResult<HealthAccess> {
  const { healthSink } = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      healthSink.subscribeToAccess(() => {
        void queryClient.invalidateQueries({ queryKey: HEALTH_ACCESS_QUERY_KEY });
      }),
    [healthSink, queryClient],
  );

  return useQuery({ queryKey: HEALTH_ACCESS_QUERY_KEY, queryFn: () => healthSink.getAccess() });
}
