import { createElement } from 'react';
import { View } from 'react-native';
import type { Timestamp } from '../src/domain/types';
import { createBillingService } from '../src/services/native/billing';
import type { DatePickerProps, PickResult, Services } from '../src/services/types';

/** Noon in São Paulo, which is the same calendar date in almost every time zone. */
export const DEFAULT_TIME = Date.parse('2027-01-15T15:00:00Z');

export function createFakeClock(initialTime: Timestamp = DEFAULT_TIME) {
  let time = initialTime;
  return {
    getTime: () => time,
    setTime(newTime: Timestamp) {
      time = newTime;
    },
  };
}

export function createFakeStorage() {
  const values = new Map<string, string>();
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys: string[]) =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async (entries: Record<string, string>) =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async (keys: string[]) => keys.forEach(key => values.delete(key)),
  };
}

function createFakeTokenStorage(initialToken: string | null = null) {
  let token = initialToken;
  return {
    getToken: async () => token,
    async setToken(newToken: string) {
      token = newToken;
    },
    async removeToken() {
      token = null;
    },
  };
}

function createFakeNetwork() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => {
        listeners.delete(listener);
      };
    },
    setOnline(newIsOnline: boolean) {
      isOnline = newIsOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}

/** Choose a date with `fireEvent(screen.getByTestId('date-picker'), 'dateChange', date)`. */
function FakeDatePicker(props: DatePickerProps) {
  return createElement(View, { testID: 'date-picker', ...props });
}

const createPickMock = () => jest.fn(async (): Promise<PickResult> => ({ status: 'cancelled' }));
const createAsyncMock = () => jest.fn().mockResolvedValue(undefined);

/** In-memory services. Those without state are Jest mocks, for assertions and canned results. */
export function createFakeServices<Overrides extends Partial<Services>>(overrides?: Overrides) {
  const services = {
    apiUrl: 'http://api.test',
    clock: createFakeClock(),
    storage: createFakeStorage(),
    tokenStorage: createFakeTokenStorage(),
    network: createFakeNetwork(),
    DatePicker: FakeDatePicker,
    filePicker: {
      takePhoto: createPickMock(),
      pickPhoto: createPickMock(),
      pickDocument: createPickMock(),
      openSystemSettings: createAsyncMock(),
    },
    sharing: {
      shareFile: createAsyncMock(),
      shareText: createAsyncMock(),
      deleteCachedFiles: createAsyncMock(),
    },
    notifications: {
      requestPermission: jest.fn().mockResolvedValue(true),
      replaceScheduled: createAsyncMock(),
      cancelAll: createAsyncMock(),
    },
    haptics: { trigger: jest.fn() },
    deviceInfo: { appVersion: '1.0.0', getLanguageTags: () => ['en-US'] },
    crashReporter: { setUserId: jest.fn(), reportError: jest.fn() },
    createBillingService,
  } satisfies Services;
  return Object.assign(services, overrides);
}
