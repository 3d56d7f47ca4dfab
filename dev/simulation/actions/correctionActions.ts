import {
  excludeCorrectedPayments,
  isTenderMethod,
  TENDER_METHODS,
  tenderSchema,
  type Tender,
} from '@torit/domain';
import {changeSaleUnit as commitUnitChange} from '../../../src/services/saleCorrection.service';
import {getSaleRecord} from '../../../src/services/saleRecord.service';
import {
  correctPayment as commitCorrection,
  correctPayout as commitPayoutCorrection,
  listPayouts,
} from '../../devices';
import {
  generateTender,
  pickCandidate,
  pickRow,
  pickUnit,
  type Action,
  type ActionContext,
} from './action';

/** The transaction ID is unique, so that the server refuses none, as `moneyRecord.ts` assumes. */
function generateUniqueTender({random}: ActionContext): Tender {
  const trxId = `COR${random.generateInteger(1_000_000, 9_999_999)}`;
  const method = random.pickItem(['cash', 'walletA', 'walletB'] as const);
  return method === 'cash' ? {method, trxId: null} : {method, trxId};
}

export const correctPayment: Action = async context => {
  const {device} = context;
  const sale = await pickRow(context, 'sales');
  const {payments} = await getSaleRecord(device.session.database.orm, sale.id);
  const tenders = payments.filter(({method}) => isTenderMethod(method));
  const {paymentIndex} = pickCandidate(context, tenders, payment => String(payment.paymentIndex));
  await commitCorrection(device, sale.id, generateUniqueTender(context), paymentIndex);
};

/** Its transaction ID is often that of a sale, which must stay usable. */
export const correctPayout: Action = async context => {
  const {device, random} = context;
  const payout = pickCandidate(
    context,
    await listPayouts(device),
    ({referenceId, createdAt, paymentIndex}) => `${referenceId} ${createdAt} ${paymentIndex}`,
  );
  const tender = random.generateBoolean(0.5)
    ? generateTender(context)
    : {method: random.pickItem(TENDER_METHODS), trxId: null};
  await commitPayoutCorrection(device, payout, tender);
};

export const correctCollection: Action = async context => {
  const {device} = context;
  const collections = excludeCorrectedPayments(await device.listRows('payments')).flatMap(
    ({paymentType, collectionId, method, trxId}) =>
      paymentType === 'collection' && collectionId !== null
        ? {id: collectionId, previousTender: tenderSchema.parse({method, trxId})}
        : [],
  );
  await device.commitOperation('collection.correct', {
    ...pickCandidate(context, collections, ({id}) => id),
    tender: generateUniqueTender(context),
  });
};

export const addSaleCustomer: Action = async context => {
  const sale = await pickRow(context, 'sales', ({customerId}) => customerId === null);
  await context.device.commitOperation('sale.addCustomer', {
    saleId: sale.id,
    customer: await pickRow(context, 'customers'),
  });
};

export const changeSaleUnit: Action = async context => {
  const previousUnit = await pickUnit(context, ['sold']);
  const lines = await context.device.listRows('saleLines');
  const heldLines = lines.filter(({id}) => id === previousUnit.currentSaleLineId);
  const line = pickCandidate(context, heldLines, ({id}) => id);
  await commitUnitChange(context.device.session, {
    saleId: line.saleId,
    saleLineId: line.id,
    previousUnitId: previousUnit.id,
    stockUnitId: (await pickUnit(context, ['in_stock'])).id,
  });
};
