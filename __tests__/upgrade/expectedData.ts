// What commit 5047e05 computes from the fixtures, and the functions that read the same from a device.
import type {SignedInDevice} from '../../dev/devices';
import {listDailyTotals} from '../../src/services/dailyTotals.service';
import {getFixtureName, RELEASED_IDS} from '../support/releasedDevice';

/** Provisional number, total and VAT of the sales that the owner's phone has before it syncs. */
export const OWNER_DEVICE_SALES = {
  partlyReturned: ['BR1-2026-27-P1-1', 250_00, 32_61],
  split: ['BR1-2026-27-P1-2', 43_550_00, 5_680_43],
  wallet: ['BR1-2026-27-P1-3', 2_300_00, 160_47],
  returned: ['BR1-2026-27-P1-4', 43_500_00, 5_673_91],
  voided: ['BR1-2026-27-P1-5', 43_500_00, 5_673_91],
  emi: ['BR1-2026-27-P1-6', 43_500_00, 5_673_91],
  returnedEmi: ['BR1-2026-27-P1-7', 23_000_00, 3_000_00],
  voidedEmi: ['BR1-2026-27-P1-8', 23_000_00, 3_000_00],
  withOpenClaim: ['BR1-2026-27-P1-9', 23_000_00, 3_000_00],
  voidedNextDay: ['BR1-2026-27-P2-1', 23_000_00, 3_000_00],
  uttaraCash: ['BR2-2026-27-P3-1', 43_500_00, 5_673_91],
  uttaraWallet: ['BR2-2026-27-P3-2', 100_00, 13_04],
  refundedTwice: ['BR1-2026-27-P1-10', 1_200_00, 83_72],
  usedPhone: ['BR1-2026-27-P1-11', 22_000_00, 2_869_57],
  firstOfUnit: ['BR1-2026-27-P2-2', 43_500_00, 5_673_91],
  unitConflict: ['BR1-2026-27-P1-12', 43_500_00, 5_673_91],
  firstOfTrxId: ['BR1-2026-27-P2-3', 200_00, 26_09],
  trxIdConflict: ['BR1-2026-27-P1-13', 200_00, 26_09],
  lostResponse: ['BR1-2026-27-P1-14', 50_00, 6_52],
  queuedByCashier: ['BR1-2026-27-P1-15', 100_00, 13_04],
  queuedEmi: ['BR1-2026-27-P1-16', 23_000_00, 3_000_00],
  queuedVoided: ['BR1-2026-27-P1-17', 300_00, 39_13],
};

/** The receipt numbers that the owner's phone has before it syncs. */
export const PULLED_RECEIPT_NUMBERS = {
  partlyReturned: 'BR1-2026-27-000001',
  split: 'BR1-2026-27-000002',
  wallet: 'BR1-2026-27-000003',
  returned: 'BR1-2026-27-000004',
  voided: 'BR1-2026-27-000005',
  emi: 'BR1-2026-27-000006',
  returnedEmi: 'BR1-2026-27-000007',
  voidedEmi: 'BR1-2026-27-000008',
  withOpenClaim: 'BR1-2026-27-000009',
  voidedNextDay: 'BR1-2026-27-000010',
  refundedTwice: 'BR1-2026-27-000011',
  usedPhone: 'BR1-2026-27-000012',
  firstOfUnit: 'BR1-2026-27-000013',
  firstOfTrxId: 'BR1-2026-27-000014',
  uttaraCash: 'BR2-2026-27-000001',
  uttaraWallet: 'BR2-2026-27-000002',
};

export const SERIALS_BY_STATUS = {
  in_stock: [
    '356938000000019',
    '356938000000027',
    '490154203237518',
    'A1',
    'A2',
    'A3',
    'A8',
    'B2',
    'R1',
    'R3',
    'R6',
  ],
  sold: ['A5', 'A6', 'A7', 'B1', 'R4'],
  rma: ['A4', 'R2'],
  written_off: ['R5'],
};

export const MIRPUR_DAILY_SALES = [
  {date: '2027-01-07', saleCount: 3, grossMinor: 23_150_00, vatMinor: 3_019_56},
  {date: '2027-01-06', saleCount: 5, grossMinor: 109_400_00, vatMinor: 14_269_57},
  {date: '2027-01-05', saleCount: 1, grossMinor: 1_200_00, vatMinor: 83_72},
  {date: '2027-01-04', saleCount: 7, grossMinor: 179_100_00, vatMinor: 23_221_33},
];

export const MIRPUR_AMOUNTS_BY_METHOD = [
  [
    '2027-01-04',
    {cash: 36_300_00, walletA: 40_000_00, walletB: 2_300_00, card: 43_500_00, emi: 57_000_00},
  ],
  ['2027-01-05', {cash: 1_200_00}],
  ['2027-01-06', {cash: 109_000_00, walletA: 400_00}],
  ['2027-01-07', {cash: 1_150_00, walletA: 4_000_00, emi: 18_000_00}],
];

export async function readSales(device: SignedInDevice) {
  const sales = await device.listRows('sales');
  return Object.fromEntries(
    sales.map(sale => [
      getFixtureName('sales', sale.id),
      [sale.provisionalNo, sale.totalMinor, sale.vatMinor],
    ]),
  );
}

export async function readReceiptNumbers(device: SignedInDevice) {
  const numberedSales = (await device.listRows('sales')).filter(sale => sale.receiptNo !== null);
  return Object.fromEntries(
    numberedSales.map(sale => [getFixtureName('sales', sale.id), sale.receiptNo]),
  );
}

export async function readSerialsByStatus(device: SignedInDevice) {
  const serialsByStatus: Record<string, string[]> = {};
  for (const {status, serial} of await device.listRows('stockUnits')) {
    serialsByStatus[status] = [...(serialsByStatus[status] ?? []), serial].sort();
  }
  return serialsByStatus;
}

export async function readPieceCounts(device: SignedInDevice) {
  const stocks = await device.listRows('bulkStocks');
  return Object.fromEntries(
    stocks.map(({productId, branchId, qty}) => [
      `${getFixtureName('products', productId)} in ${getFixtureName('branches', branchId)}`,
      qty,
    ]),
  );
}

export function readMirpurDailyTotals({session}: SignedInDevice) {
  return listDailyTotals(session.database.orm, {
    branchId: RELEASED_IDS.branches.mirpur,
    firstDate: '2027-01-01',
    lastDate: '2027-01-31',
  });
}
