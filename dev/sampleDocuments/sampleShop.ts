import type {Customer, Product, SaleLineInput} from '@torit/domain';
import {
  createFakeDevice,
  createShopOnDevice,
  stockBulkProduct,
  stockSerializedProduct,
  type SignedInDevice,
} from '../devices';
import {createFakeClock} from '../fakes/fakeClock';
import {createFakeServer} from '../fakeServer';
import {buildBulkLine, buildCustomer, buildSerializedLine, generateImei} from '../fixtures';

/**
 * Its names have the conjuncts and reordered vowel signs that a wrong text shaper breaks. The device
 * knows whether it is online, but syncs only on `syncNow`.
 */
export async function createSampleShop({isOnline = true} = {}): Promise<SignedInDevice> {
  const server = await createFakeServer({clock: createFakeClock()});
  const device = await createShopOnDevice(createFakeDevice(server), {
    name: 'শ্রীকৃষ্ণ ট্রেডার্স',
    ownerName: 'মোহন দাস',
    branchAddress: 'নির্ভর প্লাজা, মিরপুর ১০, ঢাকা',
  });
  const {branchId, syncEngine} = device.session;
  await device.commitOperation('branch.update', {id: branchId, changes: {phone: '01700-000011'}});
  await device.commitOperation('business.update', {
    changes: {receiptFooter: '★ রসিদসহ ৭ দিনের মধ্যে পণ্য বদলানো যাবে।\nআবার আসবেন'},
  });
  device.setConnected(isOnline);
  syncEngine.startAutomaticSync();
  await syncEngine.stopAutomaticSync();
  return device;
}

export async function addCustomer(
  device: SignedInDevice,
  overrides?: Partial<Customer>,
): Promise<Customer> {
  const customer = buildCustomer(overrides);
  await device.commitOperation('customer.create', customer);
  return customer;
}

/** Stocks a phone, by default a Galaxy A55 at 43,500.00, and returns a line that sells it. */
export async function stockPhoneLine(
  device: SignedInDevice,
  imeiIndex: number,
  overrides?: Partial<Product>,
): Promise<SaleLineInput> {
  const imei = generateImei(imeiIndex);
  const product = await stockSerializedProduct(device, [imei], overrides);
  return buildSerializedLine(product, device.session.businessId, imei);
}

/** Stocks a bulk product, by default a cable at 50.00, and returns a line that sells `qty` of it. */
export async function stockBulkLine(
  device: SignedInDevice,
  qty: number,
  overrides?: Partial<Product>,
): Promise<SaleLineInput> {
  return buildBulkLine(await stockBulkProduct(device, 100, overrides), {qty});
}

/** Returns `lineCount` lines, of which every third is a phone. No two share a name or a price. */
export async function stockDistinctLines(
  device: SignedInDevice,
  lineCount: number,
  firstIndex = 0,
): Promise<SaleLineInput[]> {
  const lines: SaleLineInput[] = [];
  for (let index = firstIndex; index < firstIndex + lineCount; index += 1) {
    const variant = `M${index + 1}`;
    lines.push(
      index % 3 === 0
        ? await stockPhoneLine(device, index, {variant, priceMinor: 20_000_00 + 100_00 * index})
        : await stockBulkLine(device, 1 + (index % 5), {variant, priceMinor: 50_00 + 5_00 * index}),
    );
  }
  return lines;
}
