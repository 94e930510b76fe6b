import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { useSessionStore } from '../store/sessionStore';
import { useSyncStatusStore } from '../store/syncStatusStore';
import type { SessionManager } from './session/SessionManager';

function useIsForeground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    // The state can change between the first render and this subscription.
    setAppState(AppState.currentState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background';
}

/** Syncs on reconnect, on return to the foreground and on each live update. */
export function useSyncTriggers(manager: SessionManager): void {
  const { network } = useServices();
  const isSignedIn = useSessionStore(state => state.status === 'signedIn');
  const isOnline = useSyncStatusStore(state => state.isOnline);
  const isForeground = useIsForeground();

  useEffect(
    () => network.subscribe(value => useSyncStatusStore.setState({ isOnline: value })),
    [network],
  );

  useEffect(() => {
    if (isSignedIn && isOnline) {
      manager.requestSync();
      // The system suspends sockets in the background.
      return isForeground ? manager.connectLiveUpdates() : undefined;
    }
  }, [manager, isSignedIn, isOnline, isForeground]);
}
