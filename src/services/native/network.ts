import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../types';

export function createNetworkMonitor(): NetworkMonitor {
  // The default check polls a Google address. Sync finds out by itself whether the API answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state counts as online, so that sync is attempted.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected ?? true)),
  };
}
