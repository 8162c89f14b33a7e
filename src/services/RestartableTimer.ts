/** Calls `onTimeout` once, after the delay of the latest `start`. */
export class RestartableTimer {
  private handle: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onTimeout: () => void) {}

  start(delayMs: number): void {
    this.cancel();
    this.handle = setTimeout(this.onTimeout, delayMs);
  }

  cancel(): void {
    clearTimeout(this.handle);
  }
}
