export interface EmiTenure {
  /** Derived from the business id and `months`, so each length exists once. */
  id: string;
  months: number;
  markupPct: number;
  isArchived: boolean;
}

/** The payment methods that leave the customer in debt. A due has one instalment and no markup. */
export const PLAN_TYPES = ['emi', 'due'] as const;
export type PlanType = (typeof PLAN_TYPES)[number];

/** What a customer owes for one sale. The plan is open while `balanceMinor` is positive. */
export interface EmiPlan {
  id: string;
  planType: PlanType;
  saleId: string;
  customerId: string;
  /** 0 for a due. */
  months: number;
  markupPct: number;
  downMinor: number;
  /** Set by a void, or by the return of an EMI sale. Nothing is then owed. */
  isCancelled: boolean;
  /** Derived from the ledger by `refreshPlan`, and stored so that open plans can be indexed. */
  balanceMinor: number;
  /** The date of the first instalment that is not fully paid, derived like `balanceMinor`. */
  nextDueDate: string | null;
  /** The time of the sale. */
  createdAt: string;
}

export interface Instalment {
  id: string;
  emiPlanId: string;
  instalmentIndex: number;
  /** Null for a due without a date, which is never overdue. */
  dueDate: string | null;
  amountMinor: number;
}
