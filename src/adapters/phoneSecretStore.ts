import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecretStore } from '../native';

/** The keychain needs a user name beside each secret. */
const ACCOUNT_NAME = 'atoll';

export function createPhoneSecretStore(): SecretStore {
  async function deleteSecret(name: string): Promise<void> {
    await resetGenericPassword({ service: name });
  }
  return {
    deleteSecret,
    async getSecret(name) {
      const credentials = await getGenericPassword({ service: name });
      return credentials ? credentials.password : null;
    },
    async setSecret(name, value) {
      await setGenericPassword(ACCOUNT_NAME, value, {
        service: name,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    },
    async deleteAllSecrets() {
      for (const name of await getAllGenericPasswordServices()) await deleteSecret(name);
    },
  };
}
