import {PAYMENT_PROVIDERS, PHOTO_TYPES, type StatementRow} from '@torit/domain';
import {bigint, date, integer, json, text} from 'drizzle-orm/pg-core';
import {bytea, isoTimestamp, money} from './columnTypes';
import {defineTenantTable} from './defineTenantTable';

export const photos = defineTenantTable('photos', {
  photoType: text({enum: PHOTO_TYPES}).notNull(),
});

export const photoContents = defineTenantTable('photo_contents', {
  encryptedJpeg: bytea().notNull(),
});

export const photoTotals = defineTenantTable('photo_totals', {
  photoCount: integer().notNull(),
  photoBytes: bigint({mode: 'number'}).notNull(),
});

export const statements = defineTenantTable('statements', {
  provider: text({enum: PAYMENT_PROVIDERS}).notNull(),
  fileName: text().notNull(),
  firstDate: date().notNull(),
  lastDate: date().notNull(),
  rowCount: integer().notNull(),
  totalMinor: money().notNull(),
  uploadedAt: isoTimestamp().notNull(),
});

export const statementContents = defineTenantTable('statement_contents', {
  rows: json().$type<StatementRow[]>().notNull(),
});

export const statementParts = defineTenantTable('statement_parts', {
  partHash: text().notNull(),
  rows: json().$type<StatementRow[]>().notNull(),
});
