import {z} from 'zod';
import {getDhakaDate} from '../../dates/dhakaTime';
import type {Sale, SaleLine} from '../../entities/sales';
import {idSchema, noteSchema} from '../../validation/fields';
import {defineOperation, type OperationContext} from '../definition';
import {OperationRejectedError, type RejectionReason} from '../outcome';
import {recordMovements} from '../stock/bulkStock';
import {requireRow, type TenantStore} from '../tenantStore';
import {findEmiPlan, listInstalmentPayments} from './emiPlans';
import {releaseUnits} from './releaseUnits';
import {listSaleLines} from './saleRows';

/** Returns why `sale` cannot be voided on the Dhaka date `date`, or null if it can. */
export function findVoidRejectionReason(
  sale: Sale,
  lines: readonly SaleLine[],
  date: string,
): RejectionReason | null {
  if (sale.voided) {
    return 'sale_voided';
  }
  if (lines.some(line => line.returnedQty > 0)) {
    return 'sale_has_return';
  }
  return sale.saleDate === date || sale.syncState === 'conflict' ? null : 'void_period_ended';
}

function restoreBulkStock(context: OperationContext, sale: Sale, lines: SaleLine[]): Promise<void> {
  return recordMovements(
    context,
    lines
      .filter(line => line.stockUnitId === null)
      .map(line => ({
        productId: line.productId,
        branchId: sale.branchId,
        movementType: 'sale_voided',
        pieceDelta: line.qty * line.piecesPerUnit,
        referenceId: sale.id,
      })),
  );
}

async function voidPayments(store: TenantStore, saleId: string): Promise<void> {
  const payments = await store.findRows('payments', 'saleId', saleId);
  const emiPlan = await findEmiPlan(store, saleId);
  if (emiPlan) {
    await store.updateRow('emiPlans', emiPlan.id, {isCancelled: true});
    payments.push(...(await listInstalmentPayments(store, emiPlan.id)));
  }
  for (const payment of payments) {
    await store.updateRow('payments', payment.id, {voided: true});
  }
}

export const voidSaleOperation = defineOperation({
  requiredRole: 'owner',
  payloadSchema: z.object({saleId: idSchema, reason: noteSchema}),
  async applyPayload(context, {saleId, reason}) {
    const {store, createdAt} = context;
    const sale = await requireRow(store, 'sales', saleId);
    const lines = await listSaleLines(store, saleId);
    const rejectionReason = findVoidRejectionReason(sale, lines, getDhakaDate(createdAt));
    if (rejectionReason) {
      throw new OperationRejectedError(
        rejectionReason,
        `sale ${saleId} cannot be voided at ${createdAt}`,
      );
    }
    // A void resolves a conflict, so the sale becomes eligible for its number.
    const syncState = sale.syncState === 'conflict' ? 'local' : sale.syncState;
    await store.updateRow('sales', saleId, {
      voided: true,
      voidReason: reason,
      syncState,
      conflictReason: null,
    });
    await restoreBulkStock(context, sale, lines);
    await voidPayments(store, saleId);
    return releaseUnits(context, {
      saleId,
      branchId: sale.branchId,
      lines: lines.map(saleLine => ({saleLine, isFaulty: false})),
      event: {eventType: 'sale_voided', referenceId: saleId},
    });
  },
});
