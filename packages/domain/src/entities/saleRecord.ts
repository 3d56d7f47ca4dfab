import type {EmiPlan, Instalment} from './emi';
import type {CreditNote, Payment, Sale, SaleLine} from './sales';

/** A sale with all of its rows. */
export interface SaleRecord {
  sale: Sale;
  lines: SaleLine[];
  payments: Payment[];
  emiPlan: EmiPlan | null;
  instalments: Instalment[];
  creditNotes: CreditNote[];
}
