import { getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import type { DeviceInfo } from '../types';

export const deviceInfo: DeviceInfo = {
  appVersion: getVersion(),
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
};
