import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { tokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noAuthentication' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const service = 'br.com.provento.session';

test.each([
  [{ username: 'token', password: 'abc' }, 'abc'],
  [false, null],
])('maps the keychain result %j to %j', async (credentials, token) => {
  getGenericPassword.mockResolvedValue(credentials);
  expect(await tokenStorage.getToken()).toBe(token);
});

test('does not mistake a keychain failure for a missing token', async () => {
  getGenericPassword.mockRejectedValue(new Error('E_CRYPTO_FAILED'));
  await expect(tokenStorage.getToken()).rejects.toThrow('E_CRYPTO_FAILED');
});

test('stores the token for this device only, without a biometric prompt', async () => {
  setGenericPassword.mockResolvedValue({ service });
  await tokenStorage.setToken('abc');
  expect(setGenericPassword).toHaveBeenCalledWith('token', 'abc', {
    service,
    accessible: 'thisDeviceOnly',
    storage: 'noAuthentication',
  });
});

test('rejects when the keychain refuses the token', async () => {
  setGenericPassword.mockResolvedValue(false);
  await expect(tokenStorage.setToken('abc')).rejects.toThrow('did not store');
});

test('removes the token', async () => {
  await tokenStorage.removeToken();
  expect(resetGenericPassword).toHaveBeenCalledWith({ service });
});
