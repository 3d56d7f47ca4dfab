import {createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes} from 'node:crypto';

export const ENCRYPTION_KEY_BYTE_COUNT = 32;

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

export interface DataCipher {
  /** Returns nonce, ciphertext and tag. The result decrypts only with the same `businessId`. */
  encryptBytes(businessId: string, plaintext: Buffer): Buffer;
  decryptBytes(businessId: string, encryptedBytes: Buffer): Buffer;
  /** Keyed, because a plain hash of a six-digit code is reversed by trying every code. */
  hashSecret(secret: string): string;
}

function deriveKey(masterKey: Buffer, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', masterKey, '', purpose, ENCRYPTION_KEY_BYTE_COUNT));
}

export function createDataCipher(masterKey: Buffer): DataCipher {
  const encryptionKey = deriveKey(masterKey, 'torit/encryption');
  const hashKey = deriveKey(masterKey, 'torit/hash');
  return {
    encryptBytes(businessId, plaintext) {
      const nonce = randomBytes(NONCE_BYTE_COUNT);
      const cipher = createCipheriv(ALGORITHM, encryptionKey, nonce);
      cipher.setAAD(Buffer.from(businessId));
      return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
    },
    decryptBytes(businessId, encryptedBytes) {
      const nonce = encryptedBytes.subarray(0, NONCE_BYTE_COUNT);
      const ciphertext = encryptedBytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
      const decipher = createDecipheriv(ALGORITHM, encryptionKey, nonce, {
        authTagLength: TAG_BYTE_COUNT,
      });
      decipher.setAAD(Buffer.from(businessId));
      decipher.setAuthTag(encryptedBytes.subarray(-TAG_BYTE_COUNT));
      return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
    },
    hashSecret: secret => createHmac('sha256', hashKey).update(secret).digest('base64url'),
  };
}
