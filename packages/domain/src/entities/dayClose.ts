/**
 * A count of a branch's cash drawer, with the figures that the closing device showed. It never
 * changes and writes no ledger row, so two closes of one drawer cannot apply a difference twice.
 */
export interface DayClose {
  id: string;
  branchId: string;
  staffId: string;
  /** The branch's latest close that the device had. */
  previousCloseId: string | null;
  /** Whether the user counted again, to replace `previousCloseId`. */
  isRecount: boolean;
  openingMinor: number;
  /** What the drawer should have held. It can be negative. */
  expectedMinor: number;
  /** The sales of the period that the device had, voided ones included. */
  saleCount: number;
  countedMinor: number;
  /** The part of `countedMinor` that stays in the drawer and opens the next period. */
  retainedMinor: number;
  note: string | null;
  createdAt: string;
  /** The Dhaka date of `createdAt`. */
  closeDate: string;
}
