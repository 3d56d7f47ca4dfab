import type {EmiPlan, Instalment} from './emi';
import type {Product} from './inventory';
import type {Payment} from './payments';
import type {CreditNote, Sale, SaleLine} from './sales';

/** A sale with all of its rows. */
export interface SaleRecord {
  sale: Sale;
  lines: SaleLine[];
  payments: Payment[];
  emiPlan: EmiPlan | null;
  instalments: Instalment[];
  creditNotes: CreditNote[];
}

/** The return or trade-in that issued a credit. A field is null if the device lacks its row. */
export interface CreditSource {
  sourceType: 'creditNote' | 'tradeIn';
  /** The number of the credit note, or the serial of the old device. */
  identifier: string | null;
  /** The old device's product. */
  product: Product | null;
  customerName: string | null;
}
