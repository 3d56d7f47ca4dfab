import type {PayoutMethod} from './sales';

export const CLAIM_STATUSES = [
  'received',
  'diagnosing',
  'sent_to_vendor',
  'repaired',
  'replaced',
  'rejected',
  'returned_to_customer',
  // Set by a void or return of the claimed goods, never by a transition.
  'refunded',
] as const;
export type ClaimStatus = (typeof CLAIM_STATUSES)[number];

export const CLOSED_CLAIM_STATUSES: ClaimStatus[] = ['returned_to_customer', 'refunded'];

export const TRADE_IN_GRADES = ['A', 'B', 'C', 'D'] as const;
export type TradeInGrade = (typeof TRADE_IN_GRADES)[number];

export const PHONE_VERIFICATION_METHODS = ['otp', 'manual'] as const;
export type PhoneVerificationMethod = (typeof PHONE_VERIFICATION_METHODS)[number];

export interface ClaimHistoryEntry {
  status: ClaimStatus;
  changedAt: string;
  staffId: string;
}

export interface RmaClaim {
  id: string;
  stockUnitId: string;
  saleId: string;
  branchId: string;
  fault: string;
  photoIds: string[];
  status: ClaimStatus;
  history: ClaimHistoryEntry[];
  /** Whether the unit had no valid warranty at intake. */
  isPaidRepair: boolean;
  replacementUnitId: string | null;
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
  createdAt: string;
  /** The Dhaka date of `createdAt`. */
  tradeInDate: string;
}
