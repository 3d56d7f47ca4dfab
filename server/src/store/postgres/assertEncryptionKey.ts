import type {NodePgDatabase} from 'drizzle-orm/node-postgres';
import {createDataCipher} from '../../security/dataCipher';
import {keyFingerprints} from './schema/encryptionTables';

/**
 * Records the key at the first start and throws if a later start has another. With two keys in
 * use, each would leave part of the data unreadable.
 */
export async function assertEncryptionKey(
  database: NodePgDatabase,
  encryptionKey: Buffer,
): Promise<void> {
  const fingerprint = createDataCipher(encryptionKey).hashSecret('key fingerprint');
  await database.insert(keyFingerprints).values({fingerprint}).onConflictDoNothing();
  const [storedRow] = await database.select().from(keyFingerprints);
  if (storedRow.fingerprint !== fingerprint) {
    throw new Error(
      'DATA_ENCRYPTION_KEY is not the key with which this database was first started',
    );
  }
}
