import {z} from 'zod';
import type {FieldGroup} from '../entities/restrictedFields';
import {TABLE_NAMES, type Row, type TableName} from '../entities/tables';
import type {ConflictSummary, RejectionReason} from '../operations/outcome';
import {idSchema, timestampSchema} from '../validation/fields';
import {LIMITS} from '../validation/limits';
import type {DownloadCursors} from './download';
import type {JournalUpdate} from './recovery';

/** Carries the `PAYLOAD_VERSION` of the build that sends a request. */
export const PAYLOAD_VERSION_HEADER = 'x-payload-version';

const MAX_CHANGED_KEY_COUNT = 2_000;

export const outboxOpSchema = z.object({
  id: idSchema,
  operationType: z.string().max(LIMITS.nameLength),
  payloadVersion: z.int().positive(),
  payload: z.unknown(),
  authorId: idSchema,
  /** The owner who approved the operation by PIN. */
  approverId: idSchema.nullish(),
  createdAt: timestampSchema,
  /** The last `serverTime` that the device had received when it wrote the operation. */
  lastServerTime: timestampSchema.nullish(),
  /** The rows that the device changed. The next pull corrects them, whatever the result. */
  changedKeys: z
    .array(z.object({tableName: z.enum(TABLE_NAMES), rowId: idSchema}))
    .max(MAX_CHANGED_KEY_COUNT),
});
export type OutboxOp = z.output<typeof outboxOpSchema>;

/**
 * The body of `POST /sync/outbox`. It checks only that ids are text, because each operation is
 * validated on its own and an invalid one must not block the others.
 */
export const pushRequestSchema = z.object({
  operations: z.array(z.looseObject({id: z.string().toLowerCase()})).max(LIMITS.pushOperationCount),
});

export type OperationResult = {operationId: string} & (
  | {
      status: 'applied';
      /** The final number that the operation gave to a sale or credit note. */
      documentNo: string | null;
      /** The `seq` of that document. */
      documentSeq: number | null;
    }
  | ConflictSummary
  | {status: 'rejected'; reason: RejectionReason; detail: string | null}
);

/** The response of `POST /sync/outbox`: one result per operation, in request order. */
export interface PushResponse {
  results: OperationResult[];
  journalUpdate: JournalUpdate | null;
}

export interface TableChanges<Name extends TableName = TableName> {
  tableName: Name;
  rows: Row<Name>[];
  /** Tombstones: rows that a device wrote and the server does not have. */
  deletedIds: string[];
}

/** The response of `GET /sync/changes`. */
export interface ChangesPage {
  changes: TableChanges[];
  /** Every operation up to this version is in this page or an earlier one. */
  cursor: number;
  /** The current business version. Another page follows while `cursor` is below it. */
  latestVersion: number;
  /** The request's download cursors, after this page. */
  downloadCursors: DownloadCursors;
  /** The groups whose fields are blank in `changes`. */
  withheldFieldGroups: FieldGroup[];
  serverTime: string;
  /** The server's `PAYLOAD_VERSION`, which determines the shape of the rows. */
  payloadVersion: number;
  journalUpdate: JournalUpdate | null;
}
