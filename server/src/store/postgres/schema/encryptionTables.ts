import {sql} from 'drizzle-orm';
import {check, integer, pgTable, text} from 'drizzle-orm/pg-core';

/** One row, which identifies the key of the encrypted data without revealing it. */
export const keyFingerprints = pgTable(
  'key_fingerprints',
  {id: integer().primaryKey().default(1), fingerprint: text().notNull()},
  () => [check('key_fingerprints_id_check', sql`id = 1`)],
);
