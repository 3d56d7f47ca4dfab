import {z} from 'zod';
import {createIntegerSchema, dateSchema, nameSchema, nameTextSchema} from '../validation/fields';
import {LIMITS} from '../validation/limits';
import {PAYMENT_PROVIDERS, type PaymentProvider} from './administration';

export const MAX_STATEMENT_ROW_COUNT = 200_000;

const statementRowSchema = z.object({
  /** Empty when the statement gives the payment no reference. */
  trxId: nameTextSchema,
  /** The gross amount; negative for a refund or a charge. */
  amountMinor: createIntegerSchema(-LIMITS.amountMinor, LIMITS.amountMinor),
  date: dateSchema,
});
export type StatementRow = z.output<typeof statementRowSchema>;

/**
 * The body of `POST /reconciliation/statements`, which returns a `StatementSummary`. The same
 * `provider` and `rows` return the stored statement, whatever `fileName` is.
 */
export const statementUploadSchema = z.object({
  provider: z.enum(PAYMENT_PROVIDERS),
  fileName: nameSchema,
  rows: z.array(statementRowSchema).min(1).max(MAX_STATEMENT_ROW_COUNT),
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
