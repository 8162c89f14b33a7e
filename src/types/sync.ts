export type SyncState = 'pending' | 'synced' | 'failed';

/** A local row with its upload state. `syncError` is the server's error code when `failed`. */
export type WithSyncState<Row> = Row & { syncState: SyncState; syncError: string | null };
