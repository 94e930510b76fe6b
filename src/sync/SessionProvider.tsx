import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, type PropsWithChildren } from 'react';
import type { ApiClient } from '../api/client';
import { useServices } from '../services/ServicesContext';
import { useLedgerStore } from '../store/ledgerStore';
import { useSessionStore } from '../store/sessionStore';
import { useSyncStatusStore } from '../store/syncStatusStore';
import { SessionManager } from './session/SessionManager';
import { useSyncTriggers } from './useSyncTriggers';

export type Session = Pick<
  SessionManager,
  | 'startSession'
  | 'signOut'
  | 'deleteAccount'
  | 'setAccount'
  | 'setUserValue'
  | 'saveChanges'
  | 'discardOperation'
  | 'retryLoad'
  | 'syncNow'
>;

const STORES = { session: useSessionStore, ledger: useLedgerStore, syncStatus: useSyncStatusStore };

const SessionContext = createContext<SessionManager | null>(null);

/** Restores the session and keeps it in sync. It needs the services and a query client above it. */
export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const queryClient = useQueryClient();
  const manager = useMemo(() => new SessionManager(services, STORES), [services]);
  const userId = useSessionStore(state => state.account?.id);

  useEffect(() => {
    void manager.restore();
    return () => {
      void manager.dispose();
    };
  }, [manager]);

  useEffect(() => (userId ? () => queryClient.clear() : undefined), [userId, queryClient]);

  useSyncTriggers(manager);

  return <SessionContext.Provider value={manager}>{children}</SessionContext.Provider>;
}

function useSessionManager(): SessionManager {
  const manager = useContext(SessionContext);
  if (!manager) {
    throw new Error('useSession and useApi require a SessionProvider');
  }
  return manager;
}

/** The object and its functions keep their identity across renders and sessions. */
export function useSession(): Session {
  return useSessionManager();
}

export function useApi(): ApiClient {
  return useSessionManager().api;
}
