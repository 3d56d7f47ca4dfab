import {getDhakaDate, getFiscalYear} from '../../dates/dhakaTime';
import {deriveChildId} from '../../entities/ids';
import type {CreditNote} from '../../entities/sales';
import {sumBy} from '../../money/arithmetic';
import {calculateLineRefund} from '../../sales/saleTotals';
import type {OperationContext} from '../definition';
import type {OperationIssue} from '../outcome';
import {insertNewRow} from '../tenantStore';
import {restockLines, type RestockSource, type ReturnedLine} from './restockLines';

type CreditNoteFields = RestockSource &
  Pick<CreditNote, 'id' | 'provisionalNo' | 'seller' | 'reason'>;

/** Credits and restocks `lines`, none of which exceeds its returnable quantity. */
export async function issueCreditNote(
  context: OperationContext,
  fields: CreditNoteFields,
  lines: ReturnedLine[],
): Promise<OperationIssue[]> {
  if (lines.length === 0) {
    return [];
  }
  const {store, authorId, createdAt} = context;
  const {id, saleId, branchId, provisionalNo, seller, reason} = fields;
  const creditNoteLines = lines.map(({saleLine, qty, isFaulty}) => ({
    ...calculateLineRefund(saleLine, qty),
    id: deriveChildId(id, saleLine.id),
    creditNoteId: id,
    saleLineId: saleLine.id,
    qty,
    isFaulty,
  }));
  await insertNewRow(store, 'creditNotes', {
    id,
    saleId,
    branchId,
    staffId: authorId,
    fiscalYear: getFiscalYear(new Date(createdAt)),
    seq: null,
    creditNoteNo: null,
    provisionalNo,
    seller,
    reason,
    totalMinor: sumBy(creditNoteLines, line => line.totalMinor),
    vatMinor: sumBy(creditNoteLines, line => line.vatMinor),
    createdAt,
    issueDate: getDhakaDate(createdAt),
  });
  await store.insertRows('creditNoteLines', creditNoteLines);
  for (const {saleLine, qty} of lines) {
    // A returned line needs no unit, which ends its conflict.
    await store.updateRow('saleLines', saleLine.id, {
      returnedQty: saleLine.returnedQty + qty,
      hasConflict: false,
    });
  }
  return restockLines(context, fields, lines, {
    eventType: 'returned',
    referenceId: id,
    note: reason,
  });
}
