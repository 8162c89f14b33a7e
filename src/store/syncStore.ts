import { create } from 'zustand';

import type { SyncStatus } from '@/services/sync/SyncWorker';

/** The state of the outbox and the restore, as the sync worker last reported it. */
export const useSyncStore = create<SyncStatus>(() => ({
  pendingCount: 0,
  failedCount: 0,
  isServerReachable: true,
  isRestoreComplete: false,
  restoreProgress: 0,
}));
