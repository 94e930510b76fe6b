import { create } from 'zustand';
import { EMPTY_LEDGER, type Ledger } from '../domain/ledger';

/**
 * - `loading`: device storage is being read.
 * - `firstSync`: this device has not completed a pull, so the ledger may be incomplete.
 * - `failed`: device storage could not be read. `useSession().retryLoad()` reads it again.
 */
export type LoadStatus = 'loading' | 'firstSync' | 'ready' | 'failed';

export interface LedgerState {
  status: LoadStatus;
  /** The server's records with the queued operations applied. Every entry's source is present. */
  ledger: Ledger;
}

export const INITIAL_LEDGER_STATE: LedgerState = { status: 'loading', ledger: EMPTY_LEDGER };

export const useLedgerStore = create(() => INITIAL_LEDGER_STATE);

export function useLedger(): Ledger {
  return useLedgerStore(state => state.ledger);
}
