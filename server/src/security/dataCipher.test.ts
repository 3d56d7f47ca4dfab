import {createDataCipher} from './dataCipher';

const cipher = createDataCipher(Buffer.alloc(32, 1));
const PLAINTEXT = Buffer.from('5512345678');

test('decrypts with the same business id', () => {
  const encryptedBytes = cipher.encryptBytes('business-1', PLAINTEXT);

  expect(cipher.decryptBytes('business-1', encryptedBytes).toString()).toBe('5512345678');
});

test.each([
  ['business id', cipher, 'business-2'],
  ['key', createDataCipher(Buffer.alloc(32, 2)), 'business-1'],
])('refuses to decrypt with another %s', (_description, otherCipher, businessId) => {
  const encryptedBytes = cipher.encryptBytes('business-1', PLAINTEXT);

  expect(() => otherCipher.decryptBytes(businessId, encryptedBytes)).toThrow(
    'unable to authenticate',
  );
});

test('encrypts equal plaintexts differently', () => {
  expect(cipher.encryptBytes('business-1', PLAINTEXT)).not.toEqual(
    cipher.encryptBytes('business-1', PLAINTEXT),
  );
});
