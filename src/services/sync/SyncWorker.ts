export interface SyncStatus {
  /** Rows with changes that the server does not have yet, failed rows excluded. */
  pendingCount: number;
  failedCount: number;
  /** False from a failed request until the next successful one. */
  isServerReachable: boolean;
  /** True once this phone has pulled the account's whole history. */
  isRestoreComplete: boolean;
  /** From 0 to 1 while `isRestoreComplete` is false. */
  restoreProgress: number;
}

export interface SyncWorker {
  /**
   * Pushes the outbox and pulls changes now, cancelling any backoff delay. Resolves when that
   * attempt ends and never rejects: the outcome is reported through `SyncStatus`.
   */
  requestSync(): Promise<void>;
}
