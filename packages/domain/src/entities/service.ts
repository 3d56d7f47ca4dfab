import type {PayoutMethod} from './payments';

/** The statuses that a transition can set. */
export const CLAIM_STEPS = [
  'diagnosing',
  'sent_to_vendor',
  'repaired',
  'replaced',
  'rejected',
  'returned_to_customer',
] as const;
export type ClaimStep = (typeof CLAIM_STEPS)[number];

/** Set when the shop takes the claimed goods back: by a void or return, or by a trade-in. */
export const CLAIM_CANCELLATIONS = ['refunded', 'traded_in'] as const;
export type ClaimCancellation = (typeof CLAIM_CANCELLATIONS)[number];

export const CLAIM_STATUSES = ['received', ...CLAIM_STEPS, ...CLAIM_CANCELLATIONS] as const;
export type ClaimStatus = (typeof CLAIM_STATUSES)[number];

export const CLOSED_CLAIM_STATUSES: ClaimStatus[] = [
  'returned_to_customer',
  ...CLAIM_CANCELLATIONS,
];

/** In workflow order. */
export const OPEN_CLAIM_STATUSES: ClaimStatus[] = CLAIM_STATUSES.filter(
  status => !CLOSED_CLAIM_STATUSES.includes(status),
);

export const TRADE_IN_GRADES = ['A', 'B', 'C', 'D'] as const;
export type TradeInGrade = (typeof TRADE_IN_GRADES)[number];

export const PHONE_VERIFICATION_METHODS = ['otp', 'manual'] as const;
export type PhoneVerificationMethod = (typeof PHONE_VERIFICATION_METHODS)[number];

export interface ClaimHistoryEntry {
  status: ClaimStatus;
  changedAt: string;
  staffId: string;
}

/** Exactly one of `stockUnitId`, `saleLineId` and `deviceName` is set. */
export interface RmaClaim {
  id: string;
  stockUnitId: string | null;
  /** Null for an outside device, which is one that the shop did not sell. */
  saleId: string | null;
  /** A line of bulk goods or a service. */
  saleLineId: string | null;
  pieceCount: number;
  /** This and the next three fields describe an outside device and its owner. */
  deviceName: string | null;
  deviceSerial: string | null;
  customerName: string | null;
  customerPhone: string | null;
  branchId: string;
  fault: string;
  photoIds: string[];
  status: ClaimStatus;
  history: ClaimHistoryEntry[];
  /** Whether the goods had no valid warranty at intake. */
  isPaidRepair: boolean;
  replacementUnitId: string | null;
  /** The price of the repair, including VAT. Null until it is set. */
  chargeMinor: number | null;
  /** The sales that hold the charge. Only concurrent devices can add a second one. */
  chargeSaleIds: string[];
  createdAt: string;
}

/** The seller's NID number and NID photo are never synced; see `SellerIdentity`. */
export interface TradeIn {
  id: string;
  stockUnitId: string;
  branchId: string;
  staffId: string;
  sellerName: string;
  sellerPhone: string;
  phoneVerified: PhoneVerificationMethod;
  photoIds: string[];
  grade: TradeInGrade;
  priceMinor: number;
  payoutMethod: PayoutMethod;
  /**
   * This and the next two fields are as at intake, because a later trade-in changes the unit. Each
   * is null where the data of release 1.0.0 did not have it.
   */
  productId: string | null;
  resalePriceMinor: number | null;
  resaleWarrantyMonths: number | null;
  createdAt: string;
  /** The Dhaka date of `createdAt`. */
  tradeInDate: string;
}
