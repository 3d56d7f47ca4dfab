import {z} from 'zod';
import {createIntegerSchema, dateSchema, nameSchema, nameTextSchema} from '../validation/fields';
import {LIMITS} from '../validation/limits';
import {PAYMENT_PROVIDERS, type PaymentProvider} from './administration';

export const MAX_STATEMENT_ROW_COUNT = 200_000;

export const STATEMENT_PART_LIMITS = {
  /** The JSON of one request's `rows`, in UTF-8. */
  byteCount: 1_000_000,
  rowCount: 15_000,
  /** Besides the rows of the final request. */
  partCount: 32,
};

const statementRowSchema = z.object({
  /** Empty when the statement gives the payment no reference. */
  trxId: nameTextSchema,
  /** The gross amount; negative for a refund or a charge. */
  amountMinor: createIntegerSchema(-LIMITS.amountMinor, LIMITS.amountMinor),
  date: dateSchema,
});
export type StatementRow = z.output<typeof statementRowSchema>;

/** The body of `PUT /reconciliation/statement-parts/:partIndex`. */
export const statementPartSchema = z.object({
  rows: z.array(statementRowSchema).min(1).max(STATEMENT_PART_LIMITS.rowCount),
});

export interface StatementPartResponse {
  partHash: string;
}

/**
 * The body of `POST /reconciliation/statements`, which returns a `StatementSummary`. The same
 * `provider` and rows return the stored statement, whatever `fileName` is.
 */
export const statementUploadSchema = statementPartSchema.extend({
  provider: z.enum(PAYMENT_PROVIDERS),
  fileName: nameSchema,
  /** Names the parts, from index 0, whose rows precede `rows`. */
  partHashes: z.array(z.hash('sha256')).max(STATEMENT_PART_LIMITS.partCount).optional(),
});
export type StatementUpload = z.output<typeof statementUploadSchema>;

/** `GET /reconciliation/statements` returns `{statements: StatementSummary[]}`, newest first. */
export interface StatementSummary {
  id: string;
  provider: PaymentProvider;
  fileName: string;
  firstDate: string;
  lastDate: string;
  rowCount: number;
  totalMinor: number;
  uploadedAt: string;
}

/** The response of `GET /reconciliation/statements/:statementId`. */
export interface Statement extends StatementSummary {
  /** In upload order. */
  rows: StatementRow[];
}
