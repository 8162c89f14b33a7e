import type { Database, Transaction } from '@/services/database/Database';
import { RestartableTimer } from '@/services/RestartableTimer';

const RETRY_DELAY_MS = 3000;

/** Runs its statements in `transaction`, and resolves with the function that reports the result. */
type QueuedWrite = (transaction: Transaction) => Promise<() => void>;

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
    this.writes.push(async (transaction) => {
      const result = await task(transaction);
      return () => onCommit?.(result);
    });
    this.scheduleDrain();
  }

  /** Resolves when every transaction enqueued so far is committed, or one has failed. */
  waitUntilIdle(): Promise<void> {
    return this.drainPromise;
  }

  /**
   * Makes one last attempt at the remaining writes, without calling any callback. They form one
   * transaction that is submitted synchronously, so a later `Database.close` waits for it.
   */
  async close(): Promise<void> {
    this.isClosed = true;
    this.retryTimer.cancel();
    if (this.writes.length === 0) return;
    try {
      await this.database.write(async (transaction) => {
        // Resolves once the transaction that was in progress has left `writes` or failed.
        await this.drainPromise;
        for (const write of this.writes) await write(transaction);
      });
    } catch {
      // The detection history is rolled back too, so the scale's repeats offer the result again.
    }
  }

  private scheduleDrain(): void {
    this.drainPromise = this.drainPromise.then(() => this.drainWrites()).catch(this.onError);
  }

  private async drainWrites(): Promise<void> {
    for (let write = this.writes[0]; write && !this.isClosed; write = this.writes[0]) {
      let reportResult: () => void;
      try {
        reportResult = await this.database.write(write);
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
