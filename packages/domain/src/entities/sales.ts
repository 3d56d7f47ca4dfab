import type {ConflictReason} from '../operations/outcome';
import type {SellUnit} from './inventory';
import type {PaymentKey} from './payments';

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
