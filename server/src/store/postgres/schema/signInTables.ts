// These tables belong to no business, and the tenant role has no privilege on them.
import {index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {isoTimestamp} from './columnTypes';

export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    subjectHash: text().primaryKey(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  table => [index('one_time_codes_expires_at_idx').on(table.expiresAt)],
);

export const signInTokens = pgTable(
  'sign_in_tokens',
  {
    tokenHash: text().primaryKey(),
    id: uuid().notNull(),
    email: text().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  table => [index('sign_in_tokens_expires_at_idx').on(table.expiresAt)],
);

export const requestCounters = pgTable(
  'request_counters',
  {
    keyHash: text().primaryKey(),
    requestCount: integer().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  table => [index('request_counters_expires_at_idx').on(table.expiresAt)],
);
