import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { startHealthStoreWorker } from '@/services/health/startHealthStoreWorker';

export const HealthStoreSync = (): null => {
  const { healthSink } = useServices();
  const { database } = useSession();

  useEffect(() => startHealthStoreWorker(database, healthSink), [database, healthSink]);
  return null;
};
