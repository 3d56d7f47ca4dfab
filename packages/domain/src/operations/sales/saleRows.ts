import type {Payment, Sale, SaleLine} from '../../entities/sales';
import {listSaleLedger} from '../ledger';
import type {TenantStore} from '../tenantStore';

/** Returns the lines of a sale in the order in which they were sold. */
export async function listSaleLines(store: TenantStore, saleId: string): Promise<SaleLine[]> {
  const lines = await store.findRows('saleLines', 'saleId', saleId);
  return lines.sort((left, right) => left.lineIndex - right.lineIndex);
}

/** Returns the payments that settled a sale at the counter, in the order in which they were taken. */
export async function listSalePayments(store: TenantStore, saleId: string): Promise<Payment[]> {
  const payments = await listSaleLedger(store, saleId);
  return payments.filter(payment => payment.paymentType === 'sale');
}

/** Lets the server number a sale that was in conflict. */
export async function endSaleConflict(store: TenantStore, sale: Sale): Promise<void> {
  if (sale.syncState === 'conflict') {
    await store.updateRow('sales', sale.id, {syncState: 'local', conflictReason: null});
  }
}
