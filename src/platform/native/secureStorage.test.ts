import {createSecureStorage} from './secureStorage';

const DECRYPTION_ERROR = new Error('Decryption failed');

async function setUpStorageWithToken() {
  const entries = new Map<string, string | Error>();
  const keychain = {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: jest.fn(async ({service}) => {
      const password = entries.get(service);
      if (password instanceof Error) {
        throw password;
      }
      return password === undefined ? false : {password};
    }),
    setGenericPassword: jest.fn(async (_username, password, {service}) =>
      entries.set(service, password),
    ),
    resetGenericPassword: jest.fn(async ({service}) => entries.delete(service)),
  };
  const storage = createSecureStorage(keychain as never);
  await storage.setItem('token', 'secret');
  return {storage, entries};
}

test.each([
  ['token', 'secret'],
  ['absent', null],
])('reads key %s as %p', async (key, expected) => {
  const {storage} = await setUpStorageWithToken();

  expect(await storage.getItem(key)).toBe(expected);
});

test('reads the replica when the primary entry cannot be decrypted', async () => {
  const {storage, entries} = await setUpStorageWithToken();
  entries.set('token', DECRYPTION_ERROR);

  expect(await storage.getItem('token')).toBe('secret');
});

test('restores the primary entry from the replica', async () => {
  const {storage, entries} = await setUpStorageWithToken();
  entries.set('token', DECRYPTION_ERROR);

  await storage.getItem('token');

  expect(entries.get('token')).toBe('secret');
});

test('throws when neither entry can be decrypted', async () => {
  const {storage, entries} = await setUpStorageWithToken();
  entries.set('token', DECRYPTION_ERROR).set('token:replica', DECRYPTION_ERROR);

  await expect(storage.getItem('token')).rejects.toThrow('Decryption failed');
});

test('does not report an unreadable entry without a replica as absent', async () => {
  const {storage, entries} = await setUpStorageWithToken();
  entries.set('token', DECRYPTION_ERROR).delete('token:replica');

  await expect(storage.getItem('token')).rejects.toThrow('Decryption failed');
});

test('removes both entries', async () => {
  const {storage, entries} = await setUpStorageWithToken();

  await storage.removeItem('token');

  expect(entries.size).toBe(0);
});
