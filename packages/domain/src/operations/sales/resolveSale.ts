import {z} from 'zod';
import type {Payment} from '../../entities/payments';
import type {Sale, SaleLine} from '../../entities/sales';
import {idSchema, serialSchema, trxIdSchema} from '../../validation/fields';
import {LIMITS} from '../../validation/limits';
import {defineOperation, type OperationContext} from '../definition';
import {createOutcome, OperationRejectedError, type OperationIssue} from '../outcome';
import {requireInStockUnit} from '../stock/stockUnits';
import {requireRow} from '../tenantStore';
import {assignLineUnit} from './changeSaleUnit';
import {replaceSalePayment} from './correctPayment';
import {isTrxIdUsed} from './paymentRules';
import {endSaleConflict, listSaleLines, listSalePayments} from './saleRows';

export const resolutionSchema = z.object({
  saleId: idSchema,
  unitReplacements: z
    .array(z.object({saleLineId: idSchema, stockUnitId: idSchema, serial: serialSchema.optional()}))
    .max(LIMITS.cartLineCount),
  trxIdCorrections: z
    .array(z.object({paymentId: idSchema, trxId: trxIdSchema}))
    .max(LIMITS.paymentCount),
});

type Resolution = z.output<typeof resolutionSchema>;

async function replaceLineUnit(
  context: OperationContext,
  sale: Sale,
  line: SaleLine,
  {unitReplacements}: Resolution,
): Promise<OperationIssue[]> {
  const replacement = unitReplacements.find(({saleLineId}) => saleLineId === line.id);
  if (!replacement) {
    throw new OperationRejectedError(
      'resolution_incomplete',
      `unitReplacements omits line ${line.id}`,
      line.serial,
    );
  }
  const unit = await requireInStockUnit(context.store, replacement);
  return assignLineUnit(context, sale, line, unit);
}

async function correctTrxId(
  context: OperationContext,
  payment: Payment,
  {saleId, trxIdCorrections}: Resolution,
): Promise<void> {
  const trxId = trxIdCorrections.find(({paymentId}) => paymentId === payment.id)?.trxId;
  if (!trxId) {
    throw new OperationRejectedError(
      'resolution_incomplete',
      `trxIdCorrections omits payment ${payment.id}`,
      payment.trxId,
    );
  }
  const tender = {method: payment.method, trxId};
  if (await isTrxIdUsed(context.store, tender)) {
    throw new OperationRejectedError(
      'duplicate_trx_id',
      `another ${payment.method} payment has trxId ${trxId}`,
      trxId,
    );
  }
  await replaceSalePayment(context, saleId, payment, tender);
}

/**
 * Needs a correction for each conflicting line and payment. A missing product, customer or branch
 * needs none: the owner accepts the sale as its snapshot describes it.
 */
export const resolveSaleOperation = defineOperation({
  requiredRole: 'owner',
  movesMoneyOrGoods: false,
  payloadSchema: resolutionSchema,
  async applyPayload(context, resolution) {
    const {store} = context;
    const sale = await requireRow(store, 'sales', resolution.saleId);
    if (sale.syncState !== 'conflict') {
      throw new OperationRejectedError(
        'conflict_already_resolved',
        `sale ${sale.id} has syncState ${sale.syncState}`,
      );
    }
    const issues: OperationIssue[] = [];
    for (const line of await listSaleLines(store, sale.id)) {
      if (line.hasConflict) {
        issues.push(...(await replaceLineUnit(context, sale, line, resolution)));
      }
    }
    for (const payment of await listSalePayments(store, sale.id)) {
      if (payment.hasConflict) {
        await correctTrxId(context, payment, resolution);
      }
    }
    await endSaleConflict(store, sale);
    return createOutcome(issues);
  },
});
