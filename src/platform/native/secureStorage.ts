import type * as Keychain from 'react-native-keychain';
import type {KeyValueStorage} from '../storage';

type KeychainApi = Pick<
  typeof Keychain,
  | 'ACCESSIBLE'
  | 'STORAGE_TYPE'
  | 'getGenericPassword'
  | 'resetGenericPassword'
  | 'setGenericPassword'
>;

function getReplicaService(key: string): string {
  return `${key}:replica`;
}

/**
 * Stores each value under two Keychain services. When Android's Keystore throws an
 * UnrecoverableKeyException during a read, react-native-keychain deletes that service's Keystore
 * key. With one copy, a single such fault would lose a database key.
 */
export function createSecureStorage(keychain: KeychainApi): KeyValueStorage {
  async function readService(service: string): Promise<string | null> {
    // Resolves to false only for a missing entry; a failed decryption rejects.
    const credentials = await keychain.getGenericPassword({service});
    return credentials === false ? null : credentials.password;
  }

  async function writeService(service: string, value: string): Promise<void> {
    await keychain.setGenericPassword(service, value, {
      service,
      // A sync can start while the screen is locked.
      accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  }

  return {
    async getItem(key) {
      try {
        return await readService(key);
      } catch (error) {
        const value = await readService(getReplicaService(key));
        if (value === null) {
          throw error;
        }
        await writeService(key, value);
        return value;
      }
    },
    // The replica changes first, so an interruption never leaves it older than the primary.
    async setItem(key, value) {
      await writeService(getReplicaService(key), value);
      await writeService(key, value);
    },
    async removeItem(key) {
      await keychain.resetGenericPassword({service: getReplicaService(key)});
      await keychain.resetGenericPassword({service: key});
    },
  };
}
