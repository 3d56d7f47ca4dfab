import {eq, sql} from 'drizzle-orm';
import {updateDeviceState} from './deviceState';
import * as schema from './schema';
import type {Orm, ShopDatabase} from './shopDatabase';
import {ignoreStorageFullError} from './storageErrors';
import {DEVICE_TABLE_NAMES, type DeviceTableName} from './tableNames';

const {outbox, photos, rejectedOperations} = schema;

/** The tables that no download can restore. Every other table is emptied, so a new one is too. */
const RETAINED_TABLE_NAMES: DeviceTableName[] = [
  'deviceState',
  'provisionalCounters',
  'outbox',
  'rejectedOperations',
  'recoveryRecords',
  'photos',
  // A cart can hold a payment that the customer has already made.
  'carts',
];

/** Returns how many operations and photos only this device holds. */
export async function countUndeliveredRecords(orm: Orm): Promise<number> {
  return (
    (await orm.$count(outbox)) +
    (await orm.$count(rejectedOperations)) +
    (await orm.$count(photos, eq(photos.isUploaded, false)))
  );
}

/** Deletes everything that the server holds. The next sign-in downloads the shop again. */
export async function eraseShopCopy(database: ShopDatabase): Promise<void> {
  await database.runTransaction(async orm => {
    for (const tableName of DEVICE_TABLE_NAMES) {
      if (!RETAINED_TABLE_NAMES.includes(tableName)) {
        await orm.delete(schema[tableName]);
      }
    }
    await orm.delete(photos).where(eq(photos.isUploaded, true));
    await updateDeviceState(orm, {pullCursor: 0, sellingCursor: 'businesses', lastSyncedAt: null});
  });
  // Deleted rows stay in the file's free pages until it is rebuilt.
  await database.orm.run(sql`vacuum`).catch(ignoreStorageFullError);
}
