import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { version } from '../../../package.json';
import type { NetworkMonitor, Services, TokenStorage } from '../../../src/services/types';
import type { FakeBilling } from '../../billing/FakeBilling';
import { DatePicker } from './DatePicker';
import { filePicker } from './filePicker';
import { notifications } from './notifications';
import { sharing } from './sharing';

const TOKEN_KEY = 'preview.token';

const tokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async token => localStorage.setItem(TOKEN_KEY, token),
  removeToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const network: NetworkMonitor = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener('online', notifyListener, { signal: subscription.signal });
    window.addEventListener('offline', notifyListener, { signal: subscription.signal });
    notifyListener();
    return () => subscription.abort();
  },
};

export function createBrowserServices(apiUrl: string, billing: FakeBilling): Services {
  return {
    apiUrl,
    clock: { getTime: () => Date.now() },
    storage: createAsyncStorage('provento'),
    tokenStorage,
    network,
    DatePicker,
    filePicker,
    sharing,
    createBillingService: billing.createService,
    notifications,
    haptics: { trigger: feedback => console.debug(`Haptic feedback: ${feedback}`) },
    deviceInfo: { appVersion: version, getLanguageTags: () => [...navigator.languages] },
    crashReporter: {
      setUserId: userId => console.debug(`Crash report user: ${userId}`),
      // Raises the page's `error` event, which fails an end-to-end test.
      reportError: error => window.reportError(error),
    },
  };
}
