import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { tokenStore } from '../../../src/native/token-store';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async (_username, _password, { service }) => ({
    service,
    storage: 'keychain',
  })),
  resetGenericPassword: jest.fn(async () => true),
}));

const service = 'app.tuckleaf.session';
const SESSION = { userId: 'user', accessToken: 'access', refreshToken: 'refresh' };

test('a session is stored for this device only, without a prompt', async () => {
  await tokenStore.saveSession(SESSION);

  expect(setGenericPassword).toHaveBeenCalledWith('user', JSON.stringify(SESSION), {
    service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a write that the keychain refuses rejects', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(tokenStore.saveSession(SESSION)).rejects.toThrow('did not store');
});

test.each([
  [{ username: 'user', password: JSON.stringify(SESSION) }, SESSION],
  [false, null],
])('the keychain reply %j loads as %j', async (reply, expected) => {
  getGenericPassword.mockResolvedValueOnce(reply);

  expect(await tokenStore.loadSession()).toEqual(expected);
});

test('clearing the session removes its entry', async () => {
  await tokenStore.clearSession();

  expect(resetGenericPassword).toHaveBeenCalledWith({ service });
});
