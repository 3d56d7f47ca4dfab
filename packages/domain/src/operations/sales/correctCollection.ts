import {z} from 'zod';
import {deriveChildId} from '../../entities/ids';
import {isSameTender, sumTenderPayments} from '../../sales/payments';
import {idSchema} from '../../validation/fields';
import {defineOperation} from '../definition';
import {
  isCollectionReversed,
  isPaymentReversed,
  listCollectionPayments,
  replacePayment,
} from '../ledger';
import {createOutcome, deferOperation} from '../outcome';
import {assertAuthorCanCorrect, findTrxIdPayment, tenderSchema} from './paymentRules';

/**
 * Changes the method or transaction ID of a whole collection, and no balance. Of two concurrent
 * corrections, the later to sync wins.
 */
export const correctCollectionOperation = defineOperation({
  requiredRole: 'cashier',
  payloadSchema: z.object({
    id: idSchema,
    /** The collection as the device knew it. */
    previousTender: tenderSchema,
    tender: tenderSchema,
  }),
  async applyPayload(context, {id, previousTender, tender}) {
    const {store, operationId} = context;
    const payments = await listCollectionPayments(store, id);
    if (payments.length === 0) {
      return deferOperation({tableName: 'payments', rowId: id}, {detail: tender.trxId});
    }
    const [firstPayment] = payments;
    const subject = {detail: tender.trxId, amountMinor: sumTenderPayments(payments)};
    // A deferred collection's row is rewritten when its plan arrives.
    if (firstPayment.saleId === null && firstPayment.referenceId !== null) {
      return deferOperation({tableName: 'emiPlans', rowId: firstPayment.referenceId}, subject);
    }
    await assertAuthorCanCorrect(context, firstPayment);
    if (await isCollectionReversed(store, id)) {
      return createOutcome([{...subject, reason: 'payment_already_changed'}]);
    }
    const trxIdPayment = await findTrxIdPayment(store, tender);
    if (trxIdPayment && trxIdPayment.collectionId !== id) {
      return createOutcome([{...subject, reason: 'corrected_trx_id_used'}]);
    }

    let isStale =
      !isSameTender(firstPayment, previousTender) && !isSameTender(firstPayment, tender);
    for (const payment of payments) {
      isStale ||= await isPaymentReversed(store, payment.id);
      await replacePayment(context, payment, {
        ...tender,
        id: deriveChildId(operationId, `payment/${payment.referenceId}`),
      });
    }
    return createOutcome(isStale ? [{...subject, reason: 'payment_already_changed'}] : []);
  },
});
