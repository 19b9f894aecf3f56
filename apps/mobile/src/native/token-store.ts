import type { Session, TokenStore } from '@tuckleaf/api-client';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'app.tuckleaf.session';

export const tokenStore: TokenStore = {
  async loadSession() {
    const credentials = await getGenericPassword({ service });
    return credentials ? (JSON.parse(credentials.password) as Session) : null;
  },

  async saveSession(session) {
    const result = await setGenericPassword(session.userId, JSON.stringify(session), {
      service,
      // iOS: readable while a sync finishes on a locked phone, and never restored to another one.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android: a Keystore key without a prompt. The backup rules omit its `files/datastore`.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store the entry for ${service}`);
  },

  async clearSession() {
    await resetGenericPassword({ service });
  },
};
