import { getRetryDelayMs } from './backoff';
import { Mutex } from './Mutex';

/** Runs one sync at a time, and retries a failed one with backoff. */
export class SyncScheduler {
  private readonly mutex = new Mutex();
  private nextRun: Promise<boolean> | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private isStopped = false;

  constructor(
    /** Resolves to whether the sync succeeded. It must not reject. */
    private readonly runSync: () => Promise<boolean>,
    private readonly getIsOnline: () => boolean,
  ) {}

  /**
   * Resolves to the outcome of a sync that starts after this call, since a running one may have
   * missed the caller's change. Calls made before it starts share it.
   */
  syncNow(): Promise<boolean> {
    this.nextRun ??= this.mutex.runExclusive(() => this.run());
    return this.nextRun;
  }

  /** Does nothing while offline, because a reconnect requests a sync again. */
  requestSync(): void {
    if (this.getIsOnline()) {
      this.syncNow();
    }
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async run(): Promise<boolean> {
    this.nextRun = null;
    clearTimeout(this.retryTimer);
    const hasSucceeded = !this.isStopped && (await this.runSync());
    this.failureCount = hasSucceeded ? 0 : this.failureCount + 1;
    if (!hasSucceeded && !this.isStopped) {
      this.retryTimer = setTimeout(() => this.requestSync(), getRetryDelayMs(this.failureCount));
    }
    return hasSucceeded;
  }
}
