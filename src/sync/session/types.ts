import type { StoreApi } from 'zustand';
import type { Services } from '../../services/types';
import type { LedgerState } from '../../store/ledgerStore';
import type { SessionState } from '../../store/sessionStore';
import type { SyncStatusState } from '../../store/syncStatusStore';

export type SessionServices = Pick<
  Services,
  'apiUrl' | 'clock' | 'storage' | 'tokenStorage' | 'notifications' | 'sharing' | 'crashReporter'
>;

/** Where a session publishes its state. They are parameters so that a test can run many devices. */
export interface SessionStores {
  session: StoreApi<SessionState>;
  ledger: StoreApi<LedgerState>;
  syncStatus: StoreApi<SyncStatusState>;
}
