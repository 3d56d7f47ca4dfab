import type {ConflictReason} from '../operations/outcome';
import {PLAN_TYPES} from './emi';
import type {SellUnit} from './inventory';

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

/** `local` until the server has either numbered the sale (`synced`) or found a conflict. */
export const SYNC_STATES = ['local', 'synced', 'conflict'] as const;
export type SyncState = (typeof SYNC_STATES)[number];

/** The seller's details when a document was issued. Later edits never change a reprint. */
export interface SellerSnapshot {
  businessName: string;
  /** Null on a cash memo and a return note. */
  bin: string | null;
  tin: string | null;
  branchName: string;
  branchCode: string;
  branchAddress: string;
  branchPhone?: string;
  receiptFooter?: string;
  staffName: string;
  /** Unless the device was online, every copy also names the provisional number. */
  wasOnline?: boolean;
}

export type PaymentKey = Pick<Payment, 'method' | 'trxId'>;

export type SaleChange =
  | {correctionType: 'payment'; previousTender: PaymentKey; tender: PaymentKey}
  | {correctionType: 'customer'; customerName: string}
  | {correctionType: 'unit'; previousUnitId: string; previousSerial: string; serial: string};

export type SaleCorrection = SaleChange & {staffId: string; createdAt: string};

export interface Sale {
  /** Equal to the id of the cart, so that a cart cannot be sold twice. */
  id: string;
  branchId: string;
  staffId: string;
  fiscalYear: string;
  /** Null until the server assigns it, and while the sale is in conflict. */
  seq: number | null;
  receiptNo: string | null;
  provisionalNo: string;
  seller: SellerSnapshot;
  /** Follows a merge of customers. The other customer fields are a snapshot. */
  customerId: string | null;
  customerName: string | null;
  customerPhone: string | null;
  customerAddress: string | null;
  customerBin: string | null;
  /** The total before the discount. */
  subtotalMinor: number;
  discountMinor: number;
  vatMinor: number;
  totalMinor: number;
  /** The cash handed over, of which the cash payments record only the amount due. */
  cashTenderedMinor: number | null;
  createdAt: string;
  /** The Dhaka date of `createdAt`. */
  saleDate: string;
  syncState: SyncState;
  /** Set while `syncState` is `conflict`. */
  conflictReason: ConflictReason | null;
  voided: boolean;
  voidReason: string | null;
  /** Oldest first. None changes the number or the total. */
  corrections: SaleCorrection[];
}

export interface SaleLine {
  id: string;
  saleId: string;
  lineIndex: number;
  /** Null for a one-off line, which is always a service. */
  productId: string | null;
  /** Whether the line moves no stock. */
  isService: boolean;
  /** The claim whose repair charge the line is. */
  claimId: string | null;
  nameBn: string;
  nameEn: string;
  brand: string | null;
  variant: string | null;
  stockUnitId: string | null;
  serial: string | null;
  secondarySerial: string | null;
  /** Whether the unit came from a trade-in. */
  isUsed: boolean;
  sellUnit: SellUnit;
  /** Pieces in one `sellUnit`. */
  piecesPerUnit: number;
  qty: number;
  returnedQty: number;
  listPriceMinor: number;
  unitPriceMinor: number;
  /** The line's share of the sale's discount. */
  discountMinor: number;
  /** After the discount, including VAT. */
  totalMinor: number;
  vatRatePct: number;
  vatMinor: number;
  /** The cost of the whole line when it was sold, or null if none was known. */
  costMinor: number | null;
  warrantyUntil: string | null;
  warrantyTermsText: string;
  /** Whether `stockUnitId` or its replacement was unavailable, so that the line holds no unit. */
  hasConflict: boolean;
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
  /** Position among the rows of one operation or among the collections of one instalment, from 0. */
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

/** The money paid back is in the payments that reference it. A voided sale has no credit note. */
export interface CreditNote {
  id: string;
  saleId: string;
  /** The branch that took the goods back and paid the refund. */
  branchId: string;
  staffId: string;
  fiscalYear: string;
  /** Null until the server assigns it, which it does only after numbering the sale. */
  seq: number | null;
  creditNoteNo: string | null;
  /** Empty if the server issued the credit note, for a void that arrived after a return. */
  provisionalNo: string;
  seller: SellerSnapshot;
  reason: string;
  /** The value of the returned lines, including VAT. */
  totalMinor: number;
  vatMinor: number;
  createdAt: string;
  /** The Dhaka date of `createdAt`. */
  issueDate: string;
}

export interface CreditNoteLine {
  id: string;
  creditNoteId: string;
  saleLineId: string;
  qty: number;
  isFaulty: boolean;
  totalMinor: number;
  vatMinor: number;
}
