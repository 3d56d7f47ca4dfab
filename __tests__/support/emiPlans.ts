import type {Customer} from '@torit/domain';
import {sellLines, stockBulkProduct, type SignedInDevice} from '../../dev/devices';
import {DEFAULT_TIMESTAMP} from '../../dev/fakes/fakeClock';
import {buildBulkLine, buildCustomer} from '../../dev/fixtures';

/** Sells for ৳5,000 with ৳1,000 down and two instalments of ৳2,200, and returns the sale's id. */
export async function sellOnEmi(
  device: SignedInDevice,
  {saleDate = '2027-01-07', ...customerFields}: Partial<Customer> & {saleDate?: string} = {},
) {
  const customer = buildCustomer(customerFields);
  await device.commitOperation('customer.create', customer);
  const product = await stockBulkProduct(device, 1, {priceMinor: 5_000_00});
  device.clock.setTime(`${saleDate}T06:00:00.000Z`);
  const saleId = await sellLines(device, [buildBulkLine(product)], {
    customer,
    payments: [
      {method: 'cash', trxId: null, amountMinor: 1_000_00},
      {method: 'emi', trxId: null, amountMinor: 4_000_00},
    ],
    emiTenure: {months: 2, markupPct: 10},
  });
  device.clock.setTime(DEFAULT_TIMESTAMP);
  return saleId;
}
