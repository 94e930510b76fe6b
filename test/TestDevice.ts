import type { AxiosAdapter } from 'axios';
import { createStore } from 'zustand';
import { signIn } from '../src/api/endpoints/auth';
import type { LedgerChange } from '../src/domain/types';
import { INITIAL_LEDGER_STATE } from '../src/store/ledgerStore';
import { INITIAL_SESSION_STATE } from '../src/store/sessionStore';
import { INITIAL_SYNC_STATUS_STATE } from '../src/store/syncStatusStore';
import { SessionManager } from '../src/sync/session/SessionManager';
import type { SessionStores } from '../src/sync/session/types';
import { Connection } from './api/Connection';
import { TEST_EMAIL, TEST_PASSWORD } from './api/inMemoryApi';
import { createFakeServices } from './fakeServices';

/** Resolves once all work on fake services has finished, since none of it uses a timer. */
export function flushPromises(): Promise<void> {
  return Promise.resolve().then(() => new Promise(resolve => process.nextTick(resolve)));
}

/** The app without its screens, on fake services. It syncs only when a test calls `sync()`. */
export class TestDevice {
  readonly connection: Connection;
  manager!: SessionManager;
  stores!: SessionStores;

  constructor(
    adapter: AxiosAdapter,
    readonly services = createFakeServices(),
  ) {
    this.connection = new Connection(adapter);
    this.createProcess();
  }

  get session() {
    return this.stores.session.getState();
  }

  get ledger() {
    return this.stores.ledger.getState().ledger;
  }

  get loadStatus() {
    return this.stores.ledger.getState().status;
  }

  get syncStatus() {
    return this.stores.syncStatus.getState();
  }

  /** Signs in and loads device storage. */
  async signIn(email = TEST_EMAIL): Promise<void> {
    await this.manager.startSession(
      await signIn(this.manager.api, { email, password: TEST_PASSWORD }),
    );
    await flushPromises();
  }

  /** Keeps only what is in device storage. */
  async restart(): Promise<void> {
    await this.manager.dispose();
    this.createProcess();
    await this.manager.restore();
    await flushPromises();
  }

  save(...changes: LedgerChange[]) {
    return this.manager.saveChanges(changes);
  }

  /** Also waits for the end of the session, if the sync met a 401. */
  async sync(): Promise<boolean> {
    const hasSucceeded = await this.manager.syncNow();
    await flushPromises();
    return hasSucceeded;
  }

  private createProcess(): void {
    this.stores = {
      session: createStore(() => INITIAL_SESSION_STATE),
      ledger: createStore(() => INITIAL_LEDGER_STATE),
      syncStatus: createStore(() => ({ ...INITIAL_SYNC_STATUS_STATE, isOnline: false })),
    };
    this.manager = new SessionManager(this.services, this.stores);
    this.manager.api.defaults.adapter = this.connection.adapter;
  }
}
