import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain } from '../types';

const service = 'app.turnout.organizer.session';

export const keychain: Keychain = {
  async loadToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async saveToken(token) {
    // The server issues a token per device, so a backup must not carry it to another one.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (!(await setGenericPassword('token', token, { service, accessible }))) {
      throw new Error(`The keychain did not store the token for service ${service}.`);
    }
  },

  async deleteToken() {
    await resetGenericPassword({ service });
  },
};
