export const LANGUAGES = ['bn', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const ROLES = ['owner', 'cashier', 'stock_clerk', 'service_desk', 'buyer'] as const;
export type Role = (typeof ROLES)[number];

export interface Business {
  id: string;
  name: string;
  /** Reusable after deletion, so the tenant key is the pair of `slug` and `id`. */
  slug: string;
  /** Business Identification Number: 13 digits, stored without its dash. Null if unregistered. */
  bin: string | null;
  /** Taxpayer Identification Number: 12 digits. */
  tin: string | null;
  language: Language;
  /** The shop's own text at the end of each receipt, such as its return policy. */
  receiptFooter: string | null;
  /** A sale further below its list value than this is a large reduction. */
  reductionLimitPct: number;
  /** Whether a sale beyond `reductionLimitPct` needs an owner's PIN. */
  requiresReductionApproval: boolean;
  createdAt: string;
}

export interface Branch {
  id: string;
  name: string;
  /** The three-character prefix of the branch's document numbers. */
  code: string;
  address: string;
  /** One or more numbers, as receipts print them. */
  phone: string | null;
  /** The QR of `walletA`. */
  walletQrPayload: string | null;
  /** The QR of `walletB`. It equals `walletQrPayload` if one QR accepts both wallets. */
  walletBQrPayload: string | null;
}

export interface Staff {
  id: string;
  name: string;
  email: string;
  roles: Role[];
  active: boolean;
}

export interface Customer {
  id: string;
  name: string;
  phone: string | null;
  address: string | null;
  bin: string | null;
}

export interface CustomerRow extends Customer {
  /** Set once another customer has replaced this one. Carts and queued operations can still name it. */
  mergedIntoId: string | null;
}

/** Returns whether `roles` grants `requiredRole`. The owner holds every role. */
export function hasRole(roles: readonly Role[], requiredRole: Role): boolean {
  return roles.includes('owner') || roles.includes(requiredRole);
}
