import type {DocumentSeries, RegisteredDevice} from '@torit/domain';
import {bigint, boolean, integer, json, text, uuid} from 'drizzle-orm/pg-core';
import type {IssuedNumber, JournalEvent} from '../../recoveryRows';
import {defineTenantTable} from './defineTenantTable';

export const commits = defineTenantTable('commits', {});

export const journalHeads = defineTenantTable('journal_heads', {
  commitId: uuid().notNull(),
  entryIndex: bigint({mode: 'number'}).notNull(),
  generation: integer().notNull(),
  recoveryStage: text({enum: ['collecting', 'replaying']}),
  databaseId: text().notNull(),
});

export const journalEntries = defineTenantTable(
  'journal_entries',
  {entryIndex: bigint({mode: 'number'}).notNull(), event: json().$type<JournalEvent>().notNull()},
  {uniqueIndexes: ['entryIndex']},
);

export const recoveryReports = defineTenantTable('recovery_reports', {
  stage: text({enum: ['awaited', 'records', 'outbox', 'complete']}).notNull(),
  device: json().$type<RegisteredDevice>(),
  commitId: uuid(),
  beforeIndex: integer(),
});

export const recoveredEntries = defineTenantTable(
  'recovered_entries',
  {
    entryIndex: bigint({mode: 'number'}).notNull(),
    event: json().$type<JournalEvent>().notNull(),
    isLate: boolean().notNull(),
  },
  {indexes: ['entryIndex']},
);

export const recoveredOperations = defineTenantTable(
  'recovered_operations',
  {deviceId: uuid().notNull(), encryptedOperation: text().notNull()},
  {indexes: ['deviceId']},
);

export const reservedNumbers = defineTenantTable(
  'reserved_numbers',
  {
    series: json().$type<DocumentSeries>().notNull(),
    seq: integer().notNull(),
    documentId: uuid(),
    issuedNumber: json().$type<IssuedNumber>(),
    entryIndex: bigint({mode: 'number'}).notNull(),
  },
  {indexes: ['documentId']},
);
