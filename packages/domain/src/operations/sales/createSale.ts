import {getDhakaDate, getFiscalYear} from '../../dates/dhakaTime';
import {deriveChildId, deriveSaleLineId} from '../../entities/ids';
import {isWalletMethod} from '../../entities/payments';
import type {Sale, SaleLine} from '../../entities/sales';
import {findLargeReduction} from '../../sales/reduction';
import {calculateSaleTotals, type SaleTotals} from '../../sales/saleTotals';
import {calculateWarrantyUntil} from '../../service/warranty';
import {appendCreditPayout, checkCreditBalances, deriveCreditPayoutId} from '../credits';
import {defineOperation, type OperationContext} from '../definition';
import {createUnitIssue} from '../issues';
import {appendPayments, type PaymentFields} from '../ledger';
import {createOutcome, type OperationIssue} from '../outcome';
import {recordCharges} from '../service/repairCharges';
import {findCurrentCustomer} from '../shop/customerMerge';
import {isBulkStockLine, recordMovements} from '../stock/bulkStock';
import {calculateLineCost, getUnitCost} from '../stock/stockCosts';
import {markUnitSold, resolveUnit} from '../stock/stockUnits';
import {insertNewRow, requireRow, type TenantStore} from '../tenantStore';
import {insertEmiPlan} from './emiPlans';
import {isTrxIdUsed} from './paymentRules';
import {salePayloadSchema, type SalePayload} from './salePayload';
import {hasMissingReference} from './saleRows';

async function buildLines(
  {store, createdAt}: OperationContext,
  payload: SalePayload,
  totals: SaleTotals,
): Promise<SaleLine[]> {
  const lines: SaleLine[] = [];
  for (const [lineIndex, {warrantyMonths, ...line}] of payload.lines.entries()) {
    const unit = await resolveUnit(store, line);
    // A unit that was sold and bought back meanwhile is not the new unit that the line describes.
    const isAvailable = unit?.status === 'in_stock' && (line.isUsed || unit.source !== 'trade_in');
    lines.push({
      ...line,
      ...totals.lines[lineIndex],
      id: deriveSaleLineId(payload.id, lineIndex),
      saleId: payload.id,
      lineIndex,
      stockUnitId: unit?.id ?? line.stockUnitId,
      claimId: line.claimId ?? null,
      returnedQty: 0,
      costMinor:
        line.stockUnitId === null ? await calculateLineCost(store, line) : getUnitCost(unit),
      warrantyUntil: calculateWarrantyUntil(getDhakaDate(createdAt), warrantyMonths),
      hasConflict: line.stockUnitId !== null && !isAvailable,
    });
  }
  return lines;
}

async function buildPayments(store: TenantStore, payload: SalePayload): Promise<PaymentFields[]> {
  const payments: PaymentFields[] = [];
  for (const [paymentIndex, payment] of payload.payments.entries()) {
    const isRepeatedInSale =
      isWalletMethod(payment.method) &&
      payments.some(({method, trxId}) => method === payment.method && trxId === payment.trxId);
    payments.push({
      method: payment.method,
      trxId: payment.trxId,
      amountMinor: payment.amountMinor,
      creditId: payment.method === 'credit' ? payment.creditId : null,
      id: deriveChildId(payload.id, `payment/${paymentIndex}`),
      paymentType: 'sale',
      referenceId: payload.id,
      saleId: payload.id,
      branchId: payload.branchId,
      hasConflict: isRepeatedInSale || (await isTrxIdUsed(store, payment)),
    });
  }
  return payments;
}

async function findConflict(
  store: TenantStore,
  payload: SalePayload,
  lines: SaleLine[],
  payments: PaymentFields[],
): Promise<OperationIssue | null> {
  const customerId = payload.customer?.id ?? null;
  if (await hasMissingReference(store, {branchId: payload.branchId, customerId}, lines)) {
    return {reason: 'missing_reference'};
  }
  const conflictingLine = lines.find(line => line.hasConflict);
  if (conflictingLine) {
    return {reason: 'serial_already_sold', detail: conflictingLine.serial};
  }
  const conflictingPayment = payments.find(payment => payment.hasConflict);
  return conflictingPayment ? {reason: 'duplicate_trx_id', detail: conflictingPayment.trxId} : null;
}

async function buildSale(
  {store, authorId, createdAt}: OperationContext,
  payload: SalePayload,
  totals: SaleTotals,
  conflict: OperationIssue | null,
): Promise<Sale> {
  const currentCustomer =
    payload.customer && (await findCurrentCustomer(store, payload.customer.id));
  return {
    id: payload.id,
    branchId: payload.branchId,
    staffId: authorId,
    fiscalYear: getFiscalYear(new Date(createdAt)),
    seq: null,
    receiptNo: null,
    provisionalNo: payload.provisionalNo,
    seller: payload.seller,
    customerId: (currentCustomer ?? payload.customer)?.id ?? null,
    customerName: payload.customer?.name ?? null,
    customerPhone: payload.customer?.phone ?? null,
    customerAddress: payload.customer?.address ?? null,
    customerBin: payload.customer?.bin ?? null,
    subtotalMinor: totals.subtotalMinor,
    discountMinor: payload.discountMinor,
    vatMinor: totals.vatMinor,
    totalMinor: totals.totalMinor,
    cashTenderedMinor: payload.cashTenderedMinor,
    createdAt,
    saleDate: getDhakaDate(createdAt),
    syncState: conflict ? 'conflict' : 'local',
    conflictReason: conflict?.reason ?? null,
    voided: false,
    voidReason: null,
    corrections: [],
  };
}

/** Reports each unit that was transferred or corrected after it was put in the cart. */
async function checkChangedUnits(
  store: TenantStore,
  {branchId}: Sale,
  lines: SaleLine[],
): Promise<OperationIssue[]> {
  const issues: OperationIssue[] = [];
  for (const {stockUnitId, productId, serial, hasConflict} of lines) {
    if (stockUnitId === null || hasConflict) {
      continue;
    }
    const unit = await requireRow(store, 'stockUnits', stockUnitId);
    if (unit.branchId === branchId && unit.productId === productId && unit.serial === serial) {
      continue;
    }
    const events = await store.findRows('unitEvents', 'stockUnitId', stockUnitId);
    if (events.some(({eventType}) => eventType === 'transferred' || eventType === 'corrected')) {
      issues.push(await createUnitIssue(store, 'sold_unit_changed', unit));
    }
  }
  return issues;
}

async function deductStock(
  context: OperationContext,
  sale: Sale,
  lines: SaleLine[],
): Promise<void> {
  for (const line of lines) {
    if (line.stockUnitId !== null && !line.hasConflict) {
      await markUnitSold(context, line.stockUnitId, line);
    }
  }
  await recordMovements(
    context,
    lines.filter(isBulkStockLine).map(line => ({
      productId: line.productId,
      branchId: sale.branchId,
      movementType: 'sold',
      pieceDelta: -line.qty * line.piecesPerUnit,
      referenceId: sale.id,
    })),
  );
}

/** Pays out the rest of the sale's credits, and reports each that another device has also used. */
async function settleCredits(
  context: OperationContext,
  {id, branchId, payments, creditPayouts = []}: SalePayload,
): Promise<OperationIssue[]> {
  for (const payout of creditPayouts) {
    await appendCreditPayout(context, {
      ...payout,
      id: deriveCreditPayoutId(id, payout.creditId),
      branchId,
    });
  }
  const creditUses = [...payments.filter(payment => payment.method === 'credit'), ...creditPayouts];
  return checkCreditBalances(
    context.store,
    creditUses.map(({creditId}) => creditId),
  );
}

/** The customer has paid, so a well-formed sale is stored whole even when it conflicts. */
export const createSaleOperation = defineOperation({
  requiredRole: 'cashier',
  payloadSchema: salePayloadSchema,
  async requiresApproval({store, businessId}, payload) {
    const business = await requireRow(store, 'businesses', businessId);
    return (
      business.requiresReductionApproval &&
      findLargeReduction(payload, business.reductionLimitPct) !== null
    );
  },
  async applyPayload(context, payload) {
    const {store} = context;
    const totals = calculateSaleTotals(payload.lines, payload.discountMinor);
    const lines = await buildLines(context, payload, totals);
    const payments = await buildPayments(store, payload);
    const conflict = await findConflict(store, payload, lines, payments);
    const sale = await buildSale(context, payload, totals, conflict);

    await insertNewRow(store, 'sales', sale);
    await store.insertRows('saleLines', lines);
    await appendPayments(context, payments);
    await deductStock(context, sale, lines);
    await insertEmiPlan(store, sale, payload);
    const issues = [
      ...(await settleCredits(context, payload)),
      ...(await recordCharges(store, lines)),
      ...(await checkChangedUnits(store, sale, lines)),
    ];
    return createOutcome(conflict ? [conflict, ...issues] : issues);
  },
});
