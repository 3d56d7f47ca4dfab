import {PLAN_TYPES} from './emi';

/** `walletA` is bKash and `walletB` is Nagad. Each takes a transaction ID that must be unique. */
export const WALLET_METHODS = ['walletA', 'walletB'] as const;
export type WalletMethod = (typeof WALLET_METHODS)[number];

/** The methods that transfer money. */
export const TENDER_METHODS = ['cash', ...WALLET_METHODS, 'card'] as const;
export type TenderMethod = (typeof TENDER_METHODS)[number];

/** How a return or trade-in is paid. `credit` keeps its value for a new sale, as an exchange. */
export const PAYOUT_METHODS = [...TENDER_METHODS, 'credit'] as const;
export type PayoutMethod = (typeof PAYOUT_METHODS)[number];

export const PAYMENT_METHODS = [...TENDER_METHODS, ...PLAN_TYPES] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const LEDGER_METHODS = [...PAYMENT_METHODS, 'credit'] as const;
export type LedgerMethod = (typeof LEDGER_METHODS)[number];

export function isTenderMethod(method: LedgerMethod): method is TenderMethod {
  return TENDER_METHODS.some(tenderMethod => tenderMethod === method);
}

export function isWalletMethod(method: LedgerMethod): method is WalletMethod {
  return WALLET_METHODS.some(walletMethod => walletMethod === method);
}

/** Cash put into or taken out of the drawer for a reason that only a note records. */
export const CASH_MOVEMENT_TYPES = ['cash_in', 'cash_out'] as const;
export type CashMovementType = (typeof CASH_MOVEMENT_TYPES)[number];

export const PAYMENT_TYPES = [
  'sale',
  'collection',
  'collection_reversal',
  'refund',
  'void',
  'trade_in_payout',
  ...CASH_MOVEMENT_TYPES,
] as const;
export type PaymentType = (typeof PAYMENT_TYPES)[number];

/** A negative row of one of these types is the reversal in a correction, and paid nothing out. */
export const CORRECTABLE_PAYMENT_TYPES: readonly PaymentType[] = ['sale', 'collection'];

/** Money that a row of one of these types adds is the reversal in a correction, and not received. */
export const CORRECTABLE_PAYOUT_TYPES: readonly PaymentType[] = [
  'refund',
  'void',
  'trade_in_payout',
];

/**
 * One row of the append-only money ledger. Its amount, method, branch and time never change. The
 * correction of a payment is two more rows of its type: its reversal and its replacement.
 */
export interface Payment {
  id: string;
  paymentType: PaymentType;
  /** The id of the sale, EMI plan, credit note or trade-in that caused the row. */
  referenceId: string | null;
  /** The sale for which the money was received or paid back, whatever `paymentType` is. */
  saleId: string | null;
  /** Groups the rows of a collection, which has one per plan that it pays, and of its reversal. */
  collectionId: string | null;
  /** Groups the rows that issue, spend and pay out a credit. It is the id of the issuing row. */
  creditId: string | null;
  /** The row that this one reverses, whose `trxId` is then free again. */
  reversedPaymentId: string | null;
  /** Index among the rows of one operation. A correction's rows keep that of the corrected row. */
  paymentIndex: number;
  /** The branch at which the money moved. */
  branchId: string;
  /** Null for a collection or void whose author was not stored. */
  staffId: string | null;
  /** A method that is not a `TenderMethod` settles a sale without moving money. */
  method: LedgerMethod;
  /** Positive if the shop received it, and negative if the shop paid it out. */
  amountMinor: number;
  /** A wallet's transaction ID or a card's optional reference. */
  trxId: string | null;
  note: string | null;
  createdAt: string;
  /** The Dhaka date of `createdAt` or, for a correction's reversal, of the corrected payment. */
  paymentDate: string;
  reconciled: boolean;
  /** Whether an earlier payment already holds `trxId`. */
  hasConflict: boolean;
}

export type PaymentKey = Pick<Payment, 'method' | 'trxId'>;
