import {generateId, type Product, type SaleLineInput} from '@torit/domain';
import {calculateCartTotals, createEmptyCart, type Cart} from '../../src/cart/cart';
import type {SaleSettlement} from '../../src/checkout/settlement';
import {confirmSale} from '../../src/services/checkout.service';
import {buildBulkProduct, buildSerializedLine, buildSerializedProduct} from '../fixtures';
import type {SignedInDevice} from './signedInDevice';

type SaleOptions = Partial<SaleSettlement & Pick<Cart, 'customer' | 'discount'>>;

/** Creates a bulk product with `pieceCount` pieces in the device's branch. */
export async function stockBulkProduct(
  device: SignedInDevice,
  pieceCount: number,
  overrides: Partial<Product> = {},
): Promise<Product> {
  const product = buildBulkProduct(overrides);
  await device.commitOperation('product.create', product);
  if (pieceCount > 0) {
    await device.commitOperation('stock.receiveBulk', {
      productId: product.id,
      branchId: device.session.branchId,
      pieceCount,
      supplier: null,
      totalCostMinor: 0,
    });
  }
  return product;
}

/** Creates a serialized product with one unit per serial in the device's branch. */
export async function stockSerializedProduct(
  device: SignedInDevice,
  serials: string[],
  overrides: Partial<Product> = {},
): Promise<Product> {
  const product = buildSerializedProduct(overrides);
  await device.commitOperation('product.create', product);
  if (serials.length > 0) {
    await device.commitOperation('stock.receiveUnits', {
      productId: product.id,
      branchId: device.session.branchId,
      units: serials.map(serial => ({serial, secondarySerial: null})),
      supplier: null,
      unitCostMinor: product.costMinor,
    });
  }
  return product;
}

/** Confirms a sale as Checkout does, by default for exact cash, and returns its id. */
export async function sellLines(
  device: SignedInDevice,
  lines: SaleLineInput[],
  {customer = null, discount = null, ...settlement}: SaleOptions = {},
): Promise<string> {
  const cart = {
    ...createEmptyCart(),
    customer,
    discount,
    lines: lines.map(line => ({...line, id: generateId()})),
  };
  const {totalMinor} = calculateCartTotals(cart);
  await confirmSale(device.session, cart, {
    payments: totalMinor > 0 ? [{method: 'cash', amountMinor: totalMinor, trxId: null}] : [],
    cashTenderedMinor: null,
    emiTenure: null,
    ...settlement,
  });
  return cart.id;
}

export function sellUnit(
  device: SignedInDevice,
  product: Product,
  serial: string,
  options?: SaleOptions,
): Promise<string> {
  return sellLines(
    device,
    [buildSerializedLine(product, device.session.businessId, serial)],
    options,
  );
}
