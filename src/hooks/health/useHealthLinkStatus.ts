import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { getHealthLink } from '@/services/database/healthLink';
import {
  countFailedHealthQueueEntries,
  HEALTH_STORE_QUEUE_TABLE,
} from '@/services/database/healthStoreQueue';
import {
  getHealthStoreState,
  HEALTH_STORE_STATE_TABLE,
} from '@/services/database/healthStoreState';
import { HEALTH_LINK_TABLE } from '@/services/database/tableNames';

export interface HealthLinkStatus {
  isEnabled: boolean;
  /** The last write to this phone's health store. */
  lastWrittenAt: string | null;
  /** The count of measurements whose write awaits a retry. */
  failedCount: number;
}

export function useHealthLinkStatus(): UseQueryResult<HealthLinkStatus> {
  return useDatabaseQuery({
    queryKey: ['healthLinkStatus'],
    tableNames: [HEALTH_LINK_TABLE, HEALTH_STORE_STATE_TABLE, HEALTH_STORE_QUEUE_TABLE],
    read: async (reader) => ({
      isEnabled: (await getHealthLink(reader)).enabled,
      lastWrittenAt: (await getHealthStoreState(reader)).lastWrittenAt,
      failedCount: await countFailedHealthQueueEntries(reader),
    }),
  });
}
