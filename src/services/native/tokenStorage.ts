import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../types';

const service = 'br.com.provento.session';

export const tokenStorage: TokenStorage = {
  async getToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    const result = await setGenericPassword('token', token, {
      service,
      // Keeps the token from being restored onto another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error('The keychain did not store the session token');
    }
  },
  async removeToken() {
    await resetGenericPassword({ service });
  },
};
