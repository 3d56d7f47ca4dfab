import {
  findEmiPlan,
  listSaleLines,
  listSalePayments,
  sumEmiCollections,
  type SaleLineInput,
} from '@torit/domain';
import {calculateCartTotals, createEmptyCart, type Cart} from '../../../src/cart/cart';
import {createSqliteTenantStore} from '../../../src/database/sqliteTenantStore';
import {confirmSale} from '../../../src/services/checkout.service';
import {issueDocumentHeader} from '../../../src/services/document.service';
import {commitPreparedOperation} from '../../../src/services/operation.service';
import {buildBulkLine, buildReturnPayload, buildSerializedLine} from '../../fixtures';
import {
  generateTender,
  pickProduct,
  pickRow,
  pickUnit,
  type Action,
  type ActionContext,
} from './action';

async function buildCart(context: ActionContext, hasCustomer: boolean): Promise<Cart> {
  const {device, random} = context;
  const lines: SaleLineInput[] = [];
  if (random.generateBoolean(0.6)) {
    const {serial, source} = await pickUnit(context, ['in_stock']);
    const product = await pickProduct(context, 'serialized');
    lines.push(
      buildSerializedLine(product, device.session.businessId, serial, {
        isUsed: source === 'trade_in',
      }),
    );
  }
  if (lines.length === 0 || random.generateBoolean(0.4)) {
    lines.push(
      buildBulkLine(await pickProduct(context, 'bulk'), {qty: random.generateInteger(1, 4)}),
    );
  }
  return {
    ...createEmptyCart(),
    id: random.generateId(),
    lines: lines.map(line => ({...line, id: random.generateId()})),
    customer: hasCustomer ? await pickRow(context, 'customers') : null,
    discount: random.generateBoolean(0.2) ? {type: 'percent', ratePct: 7.5} : null,
  };
}

async function sellCart(context: ActionContext, isEmi: boolean): Promise<void> {
  const cart = await buildCart(context, isEmi);
  const {totalMinor} = calculateCartTotals(cart);
  const tender = isEmi ? ({method: 'emi', trxId: null} as const) : generateTender(context);
  await confirmSale(context.device.session, cart, {
    payments: [{...tender, amountMinor: totalMinor}],
    cashTenderedMinor: null,
    emiTenure: isEmi ? {months: 3, markupPct: 5} : null,
  });
  context.confirmedSaleTotals.set(cart.id, totalMinor);
}

export const createSale: Action = context => sellCart(context, false);

export const createEmiSale: Action = context => sellCart(context, true);

export const voidSale: Action = async context => {
  const sale = await pickRow(context, 'sales', ({voided}) => !voided);
  await context.device.commitOperation('sale.void', {saleId: sale.id, reason: 'Wrong item'});
};

export const returnSale: Action = async context => {
  const {device, random} = context;
  const sale = await pickRow(context, 'sales', ({voided}) => !voided);
  await commitPreparedOperation(device.session, async (orm, createdAt) => {
    const store = createSqliteTenantStore(orm);
    const emiPlan = await findEmiPlan(store, sale.id);
    const lines = (await listSaleLines(store, sale.id)).filter(line => line.returnedQty < line.qty);
    const payload = buildReturnPayload({
      ...(await issueDocumentHeader(orm, device.session, 'creditNote', createdAt)),
      id: random.generateId(),
      saleId: sale.id,
      emiRefundMinor: emiPlan ? await sumEmiCollections(store, emiPlan) : undefined,
      lines: lines.map(line => ({
        saleLineId: line.id,
        qty: emiPlan ? line.qty : random.generateInteger(1, line.qty - line.returnedQty),
        isFaulty: random.generateBoolean(0.3),
      })),
    });
    return {operationType: 'sale.return', payload};
  });
};

export const resolveSale: Action = async context => {
  const {device, random} = context;
  const store = createSqliteTenantStore(device.session.database.orm);
  const sale = await pickRow(context, 'sales', ({syncState}) => syncState === 'conflict');
  const line = (await listSaleLines(store, sale.id)).find(({hasConflict}) => hasConflict);
  const payment = (await listSalePayments(store, sale.id)).find(({hasConflict}) => hasConflict);
  await device.commitOperation('sale.resolve', {
    saleId: sale.id,
    unitReplacements: line
      ? [{saleLineId: line.id, stockUnitId: (await pickUnit(context, ['in_stock'])).id}]
      : [],
    trxIdCorrections: payment
      ? [{paymentId: payment.id, trxId: `FIX00000${random.generateInteger(1, 20)}`}]
      : [],
  });
};

export const collectInstalment: Action = async context => {
  const {device, random} = context;
  const instalment = await pickRow(context, 'instalments', ({paidAt}) => paidAt === null);
  await device.commitOperation('instalment.collect', {
    id: random.generateId(),
    instalmentId: instalment.id,
    branchId: device.session.branchId,
    tender: generateTender(context),
  });
};
