import Config from 'react-native-config';

/** Values that the native build reads from `.env`. See docs/phone-builds.md. */
export const nativeConfig = {
  apiUrl: Config.API_URL || null,
  isCrashReportingEnabled: Boolean(Config.BUGSNAG_API_KEY),
};
