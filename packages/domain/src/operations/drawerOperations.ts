import {z} from 'zod';
import {getDhakaDate} from '../dates/dhakaTime';
import {CASH_MOVEMENT_TYPES} from '../entities/payments';
import {amountSchema, idSchema, noteSchema, positiveAmountSchema} from '../validation/fields';
import {defineOperation} from './definition';
import {appendPayments} from './ledger';
import {APPLIED} from './outcome';
import {assertNewRow, insertNewRow} from './tenantStore';

export const moveCashOperation = defineOperation({
  requiredRole: 'cashier',
  payloadSchema: z.object({
    id: idSchema,
    branchId: idSchema,
    paymentType: z.enum(CASH_MOVEMENT_TYPES),
    amountMinor: positiveAmountSchema,
    note: noteSchema,
  }),
  async applyPayload(context, {amountMinor, ...fields}) {
    await assertNewRow(context.store, 'payments', fields.id);
    await appendPayments(context, [
      {
        ...fields,
        method: 'cash',
        amountMinor: fields.paymentType === 'cash_in' ? amountMinor : -amountMinor,
      },
    ]);
    return APPLIED;
  },
});

export const closeDayOperation = defineOperation({
  requiredRole: 'cashier',
  payloadSchema: z
    .object({
      id: idSchema,
      branchId: idSchema,
      previousCloseId: idSchema.nullable(),
      isRecount: z.boolean(),
      openingMinor: amountSchema,
      expectedMinor: z.int(),
      saleCount: z.int32().min(0),
      countedMinor: amountSchema,
      retainedMinor: amountSchema,
      note: noteSchema.nullable(),
    })
    .refine(
      close => close.retainedMinor <= close.countedMinor,
      'retainedMinor exceeds countedMinor',
    ),
  async applyPayload({store, authorId, createdAt}, payload) {
    await insertNewRow(store, 'dayCloses', {
      ...payload,
      staffId: authorId,
      createdAt,
      closeDate: getDhakaDate(createdAt),
    });
    return APPLIED;
  },
});
