import {z} from 'zod';
import {TENDER_METHODS} from '../../entities/payments';
import {positiveAmountSchema} from '../../validation/fields';
import {describeLineItem} from '../issues';
import type {OperationIssue} from '../outcome';
import type {ReturnedLine} from './restockLines';

/** Money that a device paid back through one method. */
export const refundSchema = z.object({
  method: z.enum(TENDER_METHODS),
  amountMinor: positiveAmountSchema,
});

/**
 * Returns an issue if a device paid back another amount than is due, as when it lacked a
 * collection. The order of two partial returns changes a line's rounding by at most one poisha.
 */
export function checkRefundAmount(
  refundMinor: number,
  expectedRefundMinor: number,
  lines: ReturnedLine[],
): OperationIssue[] {
  const differenceMinor = Math.abs(refundMinor - expectedRefundMinor);
  if (differenceMinor <= lines.length) {
    return [];
  }
  const reason = refundMinor < expectedRefundMinor ? 'refund_too_small' : 'refund_too_large';
  return [{reason, amountMinor: differenceMinor, items: lines.map(describeLineItem)}];
}
