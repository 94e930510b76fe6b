import type { ApiClient } from '../../api/client';
import { getAccount, type Account } from '../../api/endpoints/account';
import { ApiError } from '../../api/errors';
import type { SyncStatusState } from '../../store/syncStatusStore';
import { Mutex } from '../Mutex';
import { Replica } from '../Replica';
import { readJson, writeJson } from '../storage/json';
import { ACCOUNT_KEY, getUserKeys, type UserKeys } from '../storage/keys';
import { syncLedger } from '../syncLedger';
import { SyncScheduler } from '../SyncScheduler';
import type { SessionServices, SessionStores } from './types';

/** Loads, syncs and publishes one user's data, from a sign-in until `close()`. */
export class UserSession {
  readonly scheduler = new SyncScheduler(
    () => this.runSync(),
    () => this.stores.syncStatus.getState().isOnline,
  );
  private readonly keys: UserKeys;
  private readonly mutex = new Mutex();
  private replica: Replica | null = null;
  private loading: Promise<void> = Promise.resolve();
  private isClosed = false;

  constructor(
    readonly userId: string,
    private readonly api: ApiClient,
    private readonly services: SessionServices,
    private readonly stores: SessionStores,
  ) {
    this.keys = getUserKeys(userId);
  }

  /** An outbox that could not be read may hold edits too. */
  get mayHaveUnsentEdits(): boolean {
    return this.replica === null || this.replica.outbox.size > 0;
  }

  /** Reads device storage and starts a sync. A failure is published as the `failed` status. */
  load(): Promise<void> {
    this.loading = this.mutex.runExclusive(async () => {
      this.stores.ledger.setState({ status: 'loading' });
      try {
        this.replica ??= await this.loadReplica();
        this.publish(this.replica);
        this.scheduler.requestSync();
      } catch (error) {
        this.services.crashReporter.reportError(error as Error);
        this.stores.ledger.setState({ status: 'failed' });
      }
    });
    return this.loading;
  }

  /** Waits for the load, and rejects if it failed. */
  async getReplica(): Promise<Replica> {
    await this.loading;
    if (!this.replica) {
      throw new Error('The ledger could not be loaded from device storage');
    }
    return this.replica;
  }

  async setAccount(account: Account): Promise<void> {
    this.stores.session.setState({ account });
    await this.mutex.runExclusive(() => writeJson(this.services.storage, ACCOUNT_KEY, account));
  }

  async setUserValue(name: string, value: unknown): Promise<void> {
    // Writing before the stored values are read would erase them.
    await this.getReplica();
    await this.mutex.runExclusive(async () => {
      const userValues = { ...this.stores.session.getState().userValues, [name]: value };
      await writeJson(this.services.storage, this.keys.userValues, userValues);
      this.stores.session.setState({ userValues });
    });
  }

  /** Once this resolves, the session writes to neither device storage nor the stores. */
  close(): Promise<void> {
    this.isClosed = true;
    this.scheduler.stop();
    return this.mutex.close();
  }

  private async loadReplica(): Promise<Replica> {
    const { storage, clock } = this.services;
    const userValues = await readJson<Record<string, unknown>>(storage, this.keys.userValues);
    this.stores.session.setState({ userValues: userValues ?? {} });
    return Replica.load({
      storage,
      clock,
      keys: this.keys,
      mutex: this.mutex,
      onChange: replica => this.publish(replica),
      onEnqueue: () => this.scheduler.requestSync(),
    });
  }

  private publish({ ledger, cache, outbox }: Replica): void {
    const status = cache.pullState.hasCompletedPull ? 'ready' : 'firstSync';
    this.stores.ledger.setState({ ledger, status });
    const refusedOperations = outbox.getRefused();
    const pendingCount = outbox.size - refusedOperations.length;
    this.stores.syncStatus.setState({ refusedOperations, pendingCount });
  }

  private async refreshAccount(): Promise<void> {
    const previous = this.stores.session.getState().account;
    const account = await getAccount(this.api);
    // A profile edit that was saved during the request is newer than the response.
    const isStale = this.isClosed || this.stores.session.getState().account !== previous;
    if (!isStale && JSON.stringify(account) !== JSON.stringify(previous)) {
      await this.setAccount(account);
    }
  }

  private async runSync(): Promise<boolean> {
    await this.loading;
    if (!this.replica) {
      return false;
    }
    this.setSyncStatus({ isSyncing: true });
    try {
      await this.refreshAccount();
      const paymentRequiredCount = await syncLedger(this.api, this.replica);
      const finishedSyncCount = this.stores.syncStatus.getState().finishedSyncCount + 1;
      this.setSyncStatus({
        isSyncing: false,
        hasFailed: false,
        paymentRequiredCount,
        finishedSyncCount,
      });
      return true;
    } catch (error) {
      if (!(error instanceof ApiError) && !this.isClosed) {
        this.services.crashReporter.reportError(error as Error);
      }
      this.setSyncStatus({ isSyncing: false, hasFailed: true });
      return false;
    }
  }

  private setSyncStatus(status: Partial<SyncStatusState>): void {
    if (!this.isClosed) {
      this.stores.syncStatus.setState(status);
    }
  }
}
