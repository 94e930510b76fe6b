import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '../types';
import { createBillingService } from './billing';
import { createCrashReporter } from './crashReporter';
import { DatePicker } from './DatePicker';
import { deviceInfo } from './deviceInfo';
import { filePicker } from './filePicker';
import { haptics } from './haptics';
import { createNetworkMonitor } from './network';
import { createNotifications } from './notifications';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

interface NativeSettings {
  apiUrl: string;
  isCrashReportingEnabled: boolean;
}

export function createNativeServices(settings: NativeSettings): Services {
  return {
    crashReporter: createCrashReporter(settings.isCrashReportingEnabled),
    apiUrl: settings.apiUrl,
    clock: { getTime: () => Date.now() },
    storage: createAsyncStorage('provento'),
    tokenStorage,
    network: createNetworkMonitor(),
    DatePicker,
    filePicker,
    sharing,
    notifications: createNotifications(),
    haptics,
    deviceInfo,
    createBillingService,
  };
}
