import {readFileSync} from 'node:fs';
import path from 'node:path';
import {createFakeDevice, openDeviceSession, type ApiEndpoint} from '../../dev/devices';
import RELEASED_IDS from '../upgrade/fixtures/ids.json';

export {RELEASED_IDS};

/** The owner's phone is in Mirpur (BR1). The cashier's is in Uttara (BR2) and is three days behind. */
type ReleasedDeviceName = 'ownerDevice' | 'cashierDevice';

const UNREACHABLE_SERVER: ApiEndpoint = {
  baseUrl: 'https://api.torit.test',
  sendHttpRequest: () => Promise.reject(new TypeError('Network request failed')),
  getSignInCode: () => Promise.reject(new Error('the server is unreachable')),
};

export function readFixture(fileName: string) {
  return readFileSync(path.join(__dirname, '../upgrade/fixtures', fileName), 'utf8');
}

/** Returns the name of `id` in a group of `RELEASED_IDS`, such as `split` for a sale. */
export function getFixtureName(groupName: keyof typeof RELEASED_IDS, id: string) {
  return Object.entries(RELEASED_IDS[groupName]).find(([, groupId]) => groupId === id)?.[0];
}

/** Returns a phone with the database, Keychain and preferences that the released app left. */
export async function restoreReleasedDevice(
  deviceName: ReleasedDeviceName,
  server = UNREACHABLE_SERVER,
  transformSql = (sql: string) => sql,
) {
  const device = createFakeDevice(server);
  const {database, ...entriesByStorage} = JSON.parse(readFixture(`${deviceName}.json`));
  for (const storageName of ['secureStorage', 'preferences'] as const) {
    for (const [key, value] of Object.entries<string>(entriesByStorage[storageName])) {
      await device.platform[storageName].setItem(key, value);
    }
  }
  const connection = await device.sqlite.openDatabase(database.fileName, database.encryptionKey);
  for (const statement of transformSql(readFixture(`${deviceName}.sql`))
    .trim()
    .split('\n')) {
    await connection.executeStatement(statement, []);
  }
  await connection.closeConnection();
  return device;
}

/** Opens a released phone's session with this build, which migrates its database. It does not sync. */
export async function openReleasedDevice(deviceName: ReleasedDeviceName, server?: ApiEndpoint) {
  return openDeviceSession(await restoreReleasedDevice(deviceName, server));
}
