import type {Payment, SaleLine} from '../../entities/sales';
import type {TenantStore} from '../tenantStore';

/** Returns the lines of a sale in the order in which they were sold. */
export async function listSaleLines(store: TenantStore, saleId: string): Promise<SaleLine[]> {
  const lines = await store.findRows('saleLines', 'saleId', saleId);
  return lines.sort((left, right) => left.lineIndex - right.lineIndex);
}

/** Returns the payments of a sale in the order in which they were taken, without instalments. */
export async function listSalePayments(store: TenantStore, saleId: string): Promise<Payment[]> {
  const payments = await store.findRows('payments', 'saleId', saleId);
  return payments.sort((left, right) => left.paymentIndex - right.paymentIndex);
}
