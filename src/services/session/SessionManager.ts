import type { Database } from '@/services/database/Database';
import type { SyncWorker } from '@/services/sync/SyncWorker';

export interface Session {
  accountId: string;
  email: string;
  token: string;
  database: Database;
  syncWorker: SyncWorker;
}

export type SessionEndReason =
  | 'signedOut'
  | 'expired'
  | 'accountDeleted'
  /** A 401 followed a deletion request that the server never confirmed. */
  | 'accountPresumedDeleted';

export type SessionState =
  | { status: 'signedIn'; session: Session }
  | { status: 'signedOut'; reason: SessionEndReason | null };

export interface SessionManager {
  /** Opens the stored session, if any, without waiting for the network. */
  restoreSession(): Promise<void>;
  /** Ends the current session first. Rejects with `ApiError` for a wrong `code` or no connection. */
  signIn(email: string, code: string): Promise<void>;
  /** Works offline. Keeps the account's file while it has outbox entries or unassigned readings. */
  signOut(): Promise<void>;
  /** Rejects with `ApiError`, and keeps all local data, unless the server confirms. */
  deleteAccount(): Promise<void>;
  /** Stops syncing and closes the database; the stored session stays valid. */
  dispose(): Promise<void>;
}
