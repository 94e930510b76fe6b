import { create } from 'zustand';
import type { Account } from '../api/endpoints/account';

export type SessionStatus = 'restoring' | 'signedOut' | 'signedIn';

export type SessionEndReason = 'signOut' | 'revoked' | 'accountDeleted';

export interface SessionState {
  status: SessionStatus;
  /** Null unless `status` is `signedIn`. */
  account: Account | null;
  /** Why the previous session ended, until the next one starts. */
  endReason: SessionEndReason | null;
  /** Small JSON values by name, stored on the device until the session ends. See `useUserValue`. */
  userValues: Readonly<Record<string, unknown>>;
}

export const INITIAL_SESSION_STATE: SessionState = {
  status: 'restoring',
  account: null,
  endReason: null,
  userValues: {},
};

export const useSessionStore = create(() => INITIAL_SESSION_STATE);
