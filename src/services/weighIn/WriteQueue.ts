import type { Database, Transaction } from '@/services/database/Database';

import { RestartableTimer } from './RestartableTimer';

const RETRY_DELAY_MS = 3000;

/** Runs one transaction, and resolves with the function that reports its result. */
type QueuedWrite = () => Promise<() => void>;

/**
 * Runs transactions in order, and retries a failed one before any later one. A later detection
 * history is therefore never stored while the record of an earlier weigh-in is missing.
 */
export class WriteQueue {
  private readonly writes: QueuedWrite[] = [];
  private readonly retryTimer = new RestartableTimer(() => this.scheduleDrain());
  private drainPromise = Promise.resolve();
  private lastFailedWrite: QueuedWrite | null = null;
  private isClosed = false;

  /** `onError` is called once per failed transaction, not for its retries. */
  constructor(
    private readonly database: Database,
    private readonly onError: (error: unknown) => void,
  ) {}

  enqueue<Result>(
    task: (transaction: Transaction) => Promise<Result>,
    onCommit?: (result: Result) => void,
  ): void {
    this.writes.push(async () => {
      const result = await this.database.write(task);
      return () => onCommit?.(result);
    });
    this.scheduleDrain();
  }

  /** Resolves when every transaction enqueued so far is committed, or one has failed. */
  waitUntilIdle(): Promise<void> {
    return this.drainPromise;
  }

  /** Makes one last attempt at the remaining transactions, without calling any callback. */
  close(): Promise<void> {
    this.isClosed = true;
    this.retryTimer.cancel();
    this.scheduleDrain();
    return this.drainPromise;
  }

  private scheduleDrain(): void {
    this.drainPromise = this.drainPromise.then(() => this.drainWrites()).catch(this.onError);
  }

  private async drainWrites(): Promise<void> {
    for (let write = this.writes[0]; write; write = this.writes[0]) {
      let reportResult: () => void;
      try {
        reportResult = await write();
      } catch (error) {
        return this.handleFailure(write, error);
      }
      this.writes.shift();
      if (!this.isClosed) reportResult();
    }
  }

  private handleFailure(write: QueuedWrite, error: unknown): void {
    if (this.isClosed) return;
    this.retryTimer.start(RETRY_DELAY_MS);
    if (write === this.lastFailedWrite) return;
    this.lastFailedWrite = write;
    this.onError(error);
  }
}
