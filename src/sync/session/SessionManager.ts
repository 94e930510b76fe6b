import { createApiClient, type ApiClient } from '../../api/client';
import { deleteAccount, type Account } from '../../api/endpoints/account';
import { signOut, type AuthSession } from '../../api/endpoints/auth';
import { hasErrorCode } from '../../api/errors';
import type { LedgerChange } from '../../domain/types';
import { INITIAL_LEDGER_STATE } from '../../store/ledgerStore';
import {
  INITIAL_SESSION_STATE,
  type SessionEndReason,
  type SessionState,
} from '../../store/sessionStore';
import { INITIAL_SYNC_STATUS_STATE } from '../../store/syncStatusStore';
import { subscribeToLiveUpdates } from '../liveUpdates';
import { Mutex } from '../Mutex';
import type { SaveOptions, SaveResult } from '../Replica';
import { readJson, writeJson } from '../storage/json';
import { ACCOUNT_KEY } from '../storage/keys';
import type { SessionServices, SessionStores } from './types';
import { UserSession } from './UserSession';
import { wipeUserData } from './wipeUserData';

/**
 * Starts, restores and ends the session of one device, and forwards calls to it. The public
 * methods are arrow functions so that components can destructure them.
 */
export class SessionManager {
  readonly api: ApiClient;
  /** Keeps a start and an end from interleaving their writes. */
  private readonly mutex = new Mutex();
  private current: { token: string; session: UserSession } | null = null;

  constructor(
    private readonly services: SessionServices,
    private readonly stores: SessionStores,
  ) {
    this.api = createApiClient(services.apiUrl, {
      getToken: () => this.current?.token ?? null,
      onRejected: ({ code }) => this.end(code === 'account_deleted' ? 'accountDeleted' : 'revoked'),
    });
  }

  /** Resumes the stored session, if there is one, without using the network. */
  restore = (): Promise<void> =>
    this.mutex.runExclusive(async () => {
      const { storage, tokenStorage, crashReporter } = this.services;
      try {
        const token = await tokenStorage.getToken();
        const account = await readJson<Account>(storage, ACCOUNT_KEY);
        if (token && account) {
          return this.open({ token, account });
        }
      } catch (error) {
        // Nothing is wiped, so signing in again finds the outbox.
        crashReporter.reportError(error as Error);
      }
      this.resetStores({ status: 'signedOut' });
    });

  /** Takes the response of a sign-up, a sign-in or a password reset. */
  startSession = ({ token, account }: AuthSession): Promise<void> =>
    this.mutex.runExclusive(async () => {
      const { storage, tokenStorage } = this.services;
      await this.close();
      // In this order, a crash never pairs one user's token with another user's account.
      await tokenStorage.removeToken();
      await writeJson(storage, ACCOUNT_KEY, account);
      await tokenStorage.setToken(token);
      this.open({ token, account });
    });

  /** Wipes the user's data, unsent edits included, so warn first. It works offline. */
  signOut = async (): Promise<void> => {
    // The session ends whether or not the server hears of it.
    signOut(this.api).catch(() => undefined);
    await this.end('signOut');
  };

  /** Deletes the account on the server, then wipes the device. */
  deleteAccount = async (): Promise<void> => {
    try {
      await deleteAccount(this.api);
    } catch (error) {
      // A concurrent sync, or a retry after a lost response, can learn of the deletion first.
      if (!hasErrorCode(error, 'session_ended', 'account_deleted')) {
        throw error;
      }
    }
    await this.end('accountDeleted');
  };

  /** Takes the response of a profile update. */
  setAccount = async (account: Account): Promise<void> => this.getSession().setAccount(account);

  setUserValue = async (name: string, value: unknown): Promise<void> =>
    this.getSession().setUserValue(name, value);

  /** Resolves once `changes` are durable on the device. It never waits for the network. */
  saveChanges = async (
    changes: readonly LedgerChange[],
    options?: SaveOptions,
  ): Promise<SaveResult> => (await this.getSession().getReplica()).save(changes, options);

  /** Drops a refused operation, with the rest of its group. */
  discardOperation = async (operationId: string): Promise<void> =>
    (await this.getSession().getReplica()).discard(operationId);

  /** Reads device storage again after the `failed` load status. */
  retryLoad = async (): Promise<void> => this.getSession().load();

  /** Resolves to whether the sync succeeded. It tries even if the device seems offline. */
  syncNow = async (): Promise<boolean> => this.current?.session.scheduler.syncNow() ?? false;

  /** Starts a sync in the background, unless the device is offline. */
  requestSync = (): void => this.current?.session.scheduler.requestSync();

  /** Syncs whenever the server reports a change, until the returned function is called. */
  connectLiveUpdates = (): (() => void) | undefined =>
    this.current
      ? subscribeToLiveUpdates(this.services.apiUrl, this.current.token, this.requestSync)
      : undefined;

  /** Stops all activity and keeps the stored session for the next `restore()`. */
  dispose = (): Promise<void> => {
    this.resetStores({ status: 'restoring' });
    return this.mutex.runExclusive(() => this.close());
  };

  private getSession(): UserSession {
    if (!this.current) {
      throw new Error('No user is signed in');
    }
    return this.current.session;
  }

  private open({ token, account }: AuthSession): void {
    const session = new UserSession(account.id, this.api, this.services, this.stores);
    this.current = { token, session };
    this.services.crashReporter.setUserId(account.id);
    this.resetStores({ status: 'signedIn', account });
    void session.load();
  }

  private async close(): Promise<void> {
    const session = this.current?.session;
    this.current = null;
    await session?.close();
  }

  private end(endReason: SessionEndReason): Promise<void> {
    const session = this.current?.session;
    this.current = null;
    return this.mutex.runExclusive(async () => {
      if (session) {
        await session.close();
        const keepReplica = endReason === 'revoked' && session.mayHaveUnsentEdits;
        await wipeUserData(this.services, session.userId, { keepReplica });
        this.resetStores({ status: 'signedOut', endReason });
      }
    });
  }

  private resetStores(session: Partial<SessionState>): void {
    const { isOnline } = this.stores.syncStatus.getState();
    this.stores.session.setState({ ...INITIAL_SESSION_STATE, ...session });
    this.stores.ledger.setState(INITIAL_LEDGER_STATE);
    this.stores.syncStatus.setState({ ...INITIAL_SYNC_STATUS_STATE, isOnline });
  }
}
