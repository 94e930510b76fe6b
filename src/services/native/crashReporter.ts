import Bugsnag, { type Event } from '@bugsnag/react-native';
import type { CrashReporter } from '../types';
import { deviceInfo } from './deviceInfo';

/** The metadata sections in which Bugsnag attaches a thrown value that is not an `Error`. */
const THROWN_VALUE_SECTIONS = [
  'notify()',
  'ErrorUtils globalHandler',
  'promise rejection tracking',
  'error cause',
];

/** A message can quote an amount, a name or a tax id. The class and stack trace locate the fault. */
function removeErrorMessages(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = '';
  }
  THROWN_VALUE_SECTIONS.forEach(section => event.clearMetadata(section));
}

/** `Bugsnag.start` throws unless the native client has started, which requires an API key. */
export function createCrashReporter(isEnabled: boolean): CrashReporter {
  if (!isEnabled) {
    return { setUserId: () => {}, reportError: () => {} };
  }
  Bugsnag.start({
    onError: removeErrorMessages,
    metadata: { app: { version: deviceInfo.appVersion } },
  });
  return {
    setUserId: userId => Bugsnag.setUser(userId ?? undefined),
    reportError: error => Bugsnag.notify(error),
  };
}
