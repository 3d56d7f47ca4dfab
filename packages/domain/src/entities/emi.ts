export interface EmiTenure {
  /** Derived from the business id and `months`, so each length exists once. */
  id: string;
  months: number;
  markupPct: number;
  isArchived: boolean;
}

export interface EmiPlan {
  id: string;
  saleId: string;
  months: number;
  markupPct: number;
  downMinor: number;
  /** Set by a void or a return. The unpaid instalments are then no longer due. */
  isCancelled: boolean;
}

export interface Instalment {
  id: string;
  emiPlanId: string;
  instalmentIndex: number;
  dueDate: string;
  amountMinor: number;
  paidAt: string | null;
}
