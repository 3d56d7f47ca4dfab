import {z} from 'zod';
import {SELL_UNITS} from '../../entities/inventory';
import {sumBy} from '../../money/arithmetic';
import {calculateChange, sumPaymentsByMethod} from '../../sales/payments';
import {isVatRegistered} from '../../sales/vatIdentity';
import {
  addressTextSchema,
  amountSchema,
  binSchema,
  branchCodeSchema,
  contactPhoneSchema,
  customerPhoneSchema,
  dateSchema,
  idSchema,
  lineQuantitySchema,
  nameTextSchema,
  noteTextSchema,
  packSizeSchema,
  positiveAmountSchema,
  ratePctSchema,
  receiptFooterSchema,
  serialSchema,
  tinSchema,
  warrantyMonthsSchema,
} from '../../validation/fields';
import {LIMITS} from '../../validation/limits';
import {creditPayoutSchema} from '../credits';
import {emiTenureFieldsSchema} from '../shop/emiTenureOperations';
import {tenderSchema} from './paymentRules';

export const provisionalNumberSchema = z
  .string()
  .regex(/^[A-Z0-9]{3}-\d{4}-\d{2}-(CN)?P\d{1,9}-\d{1,9}$/);

// Snapshot text may be empty: no sale is refused for a name that was sanitized away.
export const sellerSnapshotSchema = z.object({
  businessName: nameTextSchema,
  bin: binSchema.nullable(),
  tin: tinSchema.nullable(),
  branchName: nameTextSchema,
  branchCode: branchCodeSchema,
  branchAddress: addressTextSchema,
  branchPhone: contactPhoneSchema.optional(),
  receiptFooter: receiptFooterSchema.optional(),
  staffName: nameTextSchema,
  wasOnline: z.boolean().optional(),
});

export const customerSnapshotSchema = z.object({
  id: idSchema,
  name: nameTextSchema,
  phone: customerPhoneSchema.nullable(),
  address: addressTextSchema.nullable(),
  bin: binSchema.nullable(),
});

export const saleLineInputSchema = z
  .object({
    productId: idSchema.nullable(),
    isService: z.boolean().default(false),
    claimId: idSchema.nullish(),
    nameBn: nameTextSchema,
    nameEn: nameTextSchema,
    brand: nameTextSchema.nullable(),
    variant: nameTextSchema.nullable(),
    stockUnitId: idSchema.nullable(),
    serial: serialSchema.nullable(),
    secondarySerial: serialSchema.nullable(),
    isUsed: z.boolean(),
    sellUnit: z.enum(SELL_UNITS),
    piecesPerUnit: packSizeSchema,
    qty: lineQuantitySchema,
    listPriceMinor: amountSchema,
    unitPriceMinor: amountSchema,
    vatRatePct: ratePctSchema,
    warrantyMonths: warrantyMonthsSchema,
    warrantyTermsText: noteTextSchema,
  })
  .refine(
    line => line.stockUnitId === null || (line.qty === 1 && line.piecesPerUnit === 1),
    'a line with stockUnitId must have qty 1 and piecesPerUnit 1',
  )
  .refine(
    line => !line.claimId || (line.isService && line.qty === 1),
    'claimId requires isService and qty 1',
  )
  .refine(line => line.productId !== null || line.isService, 'a null productId requires isService')
  .refine(line => line.stockUnitId === null || !line.isService, 'isService excludes stockUnitId');

const salePaymentInputSchema = z.intersection(
  z.discriminatedUnion('method', [
    tenderSchema,
    z.object({method: z.literal('emi'), trxId: z.null()}),
    z.object({method: z.literal('credit'), trxId: z.null(), creditId: idSchema}),
    z.object({method: z.literal('due'), trxId: z.null(), dueDate: dateSchema.nullable()}),
  ]),
  z.object({amountMinor: positiveAmountSchema}),
);

const saleFieldsSchema = z.object({
  id: idSchema,
  branchId: idSchema,
  provisionalNo: provisionalNumberSchema,
  seller: sellerSnapshotSchema,
  customer: customerSnapshotSchema.nullable(),
  lines: z.array(saleLineInputSchema).min(1).max(LIMITS.cartLineCount),
  discountMinor: amountSchema,
  payments: z.array(salePaymentInputSchema).max(LIMITS.paymentCount + LIMITS.saleCreditCount),
  /** What the sale leaves of its credits, which is handed over with it. */
  creditPayouts: z.array(creditPayoutSchema).max(LIMITS.saleCreditCount).optional(),
  cashTenderedMinor: amountSchema.nullable(),
  emiTenure: emiTenureFieldsSchema.nullable(),
});

export type SaleLineInput = z.output<typeof saleLineInputSchema>;
export type SalePaymentInput = z.output<typeof salePaymentInputSchema>;
export type SalePayload = z.output<typeof saleFieldsSchema>;

function validateSaleConsistency(sale: SalePayload, context: z.RefinementCtx): void {
  const subtotalMinor = sumBy(sale.lines, line => line.unitPriceMinor * line.qty);
  const totalMinor = subtotalMinor - sale.discountMinor;
  const paidMinor = sumBy(sale.payments, payment => payment.amountMinor);
  const stockUnitIds = sale.lines.flatMap(line => line.stockUnitId ?? []);
  const claimIds = sale.lines.flatMap(line => line.claimId ?? []);
  const hasEmiPayment = sumPaymentsByMethod(sale.payments, 'emi') > 0;
  const duePaymentCount = sale.payments.filter(payment => payment.method === 'due').length;

  if (subtotalMinor > LIMITS.amountMinor) {
    context.addIssue(`subtotalMinor ${subtotalMinor} exceeds ${LIMITS.amountMinor}`);
  }
  if (paidMinor !== totalMinor) {
    context.addIssue(`payments sum to ${paidMinor}, but totalMinor is ${totalMinor}`);
  }
  if (calculateChange(sale.payments, sale.cashTenderedMinor) < 0) {
    context.addIssue(`cashTenderedMinor ${sale.cashTenderedMinor} is less than the cash payments`);
  }
  if (new Set(stockUnitIds).size < stockUnitIds.length) {
    context.addIssue('lines repeat a stockUnitId');
  }
  if (new Set(claimIds).size < claimIds.length) {
    context.addIssue('lines repeat a claimId');
  }
  if (hasEmiPayment !== (sale.emiTenure !== null)) {
    context.addIssue('emiTenure and an emi payment require each other');
  }
  if (hasEmiPayment && !sale.customer?.phone) {
    context.addIssue('an emi payment requires customer.phone');
  }
  if (duePaymentCount > 0 && !sale.customer?.phone) {
    context.addIssue('a due payment requires customer.phone');
  }
  if (duePaymentCount > 1 || (duePaymentCount > 0 && hasEmiPayment)) {
    context.addIssue('a due payment excludes any other due or emi payment');
  }
}

/** A product keeps its rate while the shop is unregistered, but a cash memo does not charge it. */
function clearMemoVatRates(sale: SalePayload): SalePayload {
  return isVatRegistered(sale.seller)
    ? sale
    : {...sale, lines: sale.lines.map(line => ({...line, vatRatePct: 0}))};
}

export const salePayloadSchema = saleFieldsSchema
  .superRefine(validateSaleConsistency)
  .transform(clearMemoVatRates);
