import {deriveSaleLineId, generateId, NO_VAT_IDENTITY} from '@torit/domain';
import type {DocumentCopy} from '../../src/printing/documents/documentLayout';
import {getNextCopy, issueCopy} from '../../src/services/documentCopy.service';
import type {DocumentReference} from '../../src/services/documentRecord.service';
import {closeDay} from '../../src/services/drawer.service';
import {collectAmount, returnLines, sellLines, voidSale, type SignedInDevice} from '../devices';
import {buildDuePayments, buildTradeInPayload, generateImei} from '../fixtures';
import {
  addCustomer,
  createSampleShop,
  stockBulkLine,
  stockDistinctLines,
  stockPhoneLine,
} from './sampleShop';

/** Creates a document in an empty shop. */
type CreateDocument = (device: SignedInDevice) => Promise<DocumentReference>;

export async function createReceipt(
  ...saleArguments: Parameters<typeof sellLines>
): Promise<DocumentReference> {
  return {documentType: 'receipt', documentId: await sellLines(...saleArguments)};
}

const sellOneLine: CreateDocument = async device =>
  createReceipt(device, [await stockPhoneLine(device, 1, {priceMinor: 1_23_456_00})], {
    customer: await addCustomer(device),
    cashTenderedMinor: 1_24_000_00,
  });

const sellSixtyLines: CreateDocument = async device =>
  createReceipt(device, await stockDistinctLines(device, 60));

const sellWithLongNames: CreateDocument = async device => {
  const line = await stockPhoneLine(device, 1, {
    nameBn: 'গ্যালাক্সি জেড ফোল্ড বিশেষ সংস্করণ, ১৬ জিবি র\u200D্যাম, দ্রুত চার্জার ও স্বচ্ছ সুরক্ষা কভারসহ',
    nameEn:
      'Galaxy Z Fold Special Edition with fast charger SMF958NZKEKOO0123456789ABCDEFGHIJKLMNOP',
    priceMinor: 99_99_99_999_99,
  });
  return createReceipt(device, [{...line, secondarySerial: generateImei(2), isUsed: true}], {
    customer: await addCustomer(device, {
      name: '<b>Rafi</b> & Sons International Electronics Import and Export Company Limited',
      address: 'House 12, Road 5, Block C, Bashundhara Residential Area, Dhaka 1229',
      bin: '0009876540202',
    }),
  });
};

const sellWithSplitPayment: CreateDocument = async device => {
  const lines = [
    await stockPhoneLine(device, 1, {vatRatePct: 7.5}),
    await stockBulkLine(device, 3),
    await stockBulkLine(device, 2, {
      nameBn: 'AA ব্যাটারি',
      nameEn: 'AA battery',
      sellUnit: 'pack',
      packSize: 4,
      priceMinor: 120_00,
    }),
  ];
  return createReceipt(device, lines, {
    discount: {type: 'amount', amountMinor: 890_00},
    payments: [
      {method: 'walletA', trxId: 'BK7A2C9D1E', amountMinor: 20_000_00},
      {method: 'card', trxId: null, amountMinor: 10_500_00},
      {method: 'cash', trxId: null, amountMinor: 12_500_00},
    ],
    cashTenderedMinor: 13_000_00,
  });
};

const sellWithReductions: CreateDocument = async device => {
  const television = await stockBulkLine(device, 1, {
    nameBn: 'ওয়ালটন 43″ টিভি',
    nameEn: 'Walton 43″ TV',
    priceMinor: 34_990_00,
  });
  const speaker = await stockBulkLine(device, 2, {
    nameBn: 'স্পিকার 8Ω',
    nameEn: 'Speaker 8Ω',
    priceMinor: 450_00,
  });
  const cable = await stockBulkLine(device, 1);
  const lines = [
    {...television, unitPriceMinor: 33_500_00},
    speaker,
    {...cable, unitPriceMinor: 0},
  ];
  return createReceipt(device, lines, {
    discount: {type: 'amount', amountMinor: 400_00},
    payments: [{method: 'walletB', trxId: '7A2C9D1E', amountMinor: 34_000_00}],
  });
};

const sellOnEmi: CreateDocument = async device =>
  createReceipt(device, [await stockPhoneLine(device, 1, {priceMinor: 50_000_00})], {
    customer: await addCustomer(device),
    payments: [
      {method: 'cash', trxId: null, amountMinor: 10_000_00},
      {method: 'emi', trxId: null, amountMinor: 40_000_00},
    ],
    emiTenure: {months: 6, markupPct: 10},
  });

const sellOnDue: CreateDocument = async device => {
  const lines = [
    await stockBulkLine(device, 6),
    await stockPhoneLine(device, 1, {priceMinor: 24_200_00}),
  ];
  return createReceipt(device, lines, {
    customer: await addCustomer(device),
    payments: buildDuePayments(24_500_00, 4_500_00, '2027-01-14'),
  });
};

const collectDue: CreateDocument = async device => {
  const {documentId: saleId} = await sellOnDue(device);
  const documentId = await collectAmount(device, [saleId], 2_000_00, {
    method: 'walletB',
    trxId: '7A2C9D1E',
  });
  // A later collection, which must not change the balance on the first slip.
  device.clock.advanceTime(1_000);
  await collectAmount(device, [saleId], 2_500_00);
  return {documentType: 'collectionSlip', documentId};
};

const returnAgainstDue: CreateDocument = async device => {
  await sellOnDue(device);
  const [{id: saleId, seller}] = await device.listRows('sales');
  const lines = [{saleLineId: deriveSaleLineId(saleId, 0), qty: 6, isFaulty: false}];
  return {
    documentType: 'creditNote',
    documentId: await returnLines(device, saleId, lines, {seller}),
  };
};

const voidPrintedSale: CreateDocument = async device => {
  const reference = await sellOneLine(device);
  await device.syncNow();
  await issueCopy(device.session, reference, async () => true);
  await voidSale(device, reference.documentId, 'Wrong model');
  return reference;
};

const returnTwoLines: CreateDocument = async device => {
  await sellWithSplitPayment(device);
  const [{id: saleId, seller}] = await device.listRows('sales');
  const lines = (await device.listRows('saleLines'))
    .filter(line => line.lineIndex < 2)
    .map(line => ({saleLineId: line.id, qty: 1, isFaulty: false}));
  return {
    documentType: 'creditNote',
    documentId: await returnLines(device, saleId, lines, {seller}),
  };
};

const exchangeOldDevice: CreateDocument = async device => {
  const line = await stockPhoneLine(device, 1, {priceMinor: 24_500_00});
  const tradeIn = buildTradeInPayload({
    branchId: device.session.branchId,
    productId: (await device.listRows('products'))[0].id,
    serial: generateImei(2),
    priceMinor: 9_000_00,
    payoutMethod: 'credit',
  });
  await device.commitOperation('tradeIn.create', tradeIn);
  return createReceipt(device, [line], {
    payments: [
      {method: 'credit', trxId: null, creditId: tradeIn.id, amountMinor: 9_000_00},
      {method: 'cash', trxId: null, amountMinor: 15_500_00},
    ],
  });
};

const returnForCredit: CreateDocument = async device => {
  const saleId = await sellLines(device, [await stockBulkLine(device, 1, {priceMinor: 850_00})]);
  const [{seller}] = await device.listRows('sales');
  const lines = [{saleLineId: deriveSaleLineId(saleId, 0), qty: 1, isFaulty: false}];
  return {
    documentType: 'creditNote',
    documentId: await returnLines(device, saleId, lines, {
      seller,
      refunds: [{method: 'credit', amountMinor: 850_00}],
    }),
  };
};

const exchangeReturnedGoods: CreateDocument = async device => {
  const {documentId: creditId} = await returnForCredit(device);
  return createReceipt(device, [await stockBulkLine(device, 1, {priceMinor: 600_00})], {
    payments: [{method: 'credit', trxId: null, creditId, amountMinor: 600_00}],
    creditPayouts: [{creditId, method: 'cash', amountMinor: 250_00}],
  });
};

const openClaim: CreateDocument = async device => {
  const {documentId: saleId} = await sellOneLine(device);
  const [{id: stockUnitId, branchId}] = await device.listRows('stockUnits');
  const id = generateId();
  const fault = 'The display flickers after ten minutes of use';
  await device.commitOperation('rma.create', {
    id,
    stockUnitId,
    saleId,
    branchId,
    fault,
    photoIds: [],
  });
  return {documentType: 'claimSlip', documentId: id};
};

const replaceUnit: CreateDocument = async device => {
  const {documentId: id} = await openClaim(device);
  const {stockUnitId: replacementUnitId} = await stockPhoneLine(device, 2);
  await device.commitOperation('rma.transition', {
    id,
    status: 'diagnosing',
    replacementUnitId: null,
  });
  await device.commitOperation('rma.transition', {id, status: 'replaced', replacementUnitId});
  return {documentType: 'replacementSlip', documentId: id};
};

function createWithoutBin(createDocument: CreateDocument): CreateDocument {
  return async device => {
    await device.commitOperation('business.update', {changes: NO_VAT_IDENTITY});
    return createDocument(device);
  };
}

const closeSampleDay: CreateDocument = async device => {
  await returnTwoLines(device);
  await sellWithReductions(device);
  await device.commitOperation('drawer.moveCash', {
    id: generateId(),
    branchId: device.session.branchId,
    paymentType: 'cash_out',
    amountMinor: 120_00,
    note: 'চা-নাস্তা',
  });
  const documentId = await closeDay(device.session, {
    openingMinor: 45_000_00,
    countedMinor: 45_000_00,
    retainedMinor: 6_700_00,
    note: null,
    isRecount: false,
  });
  return {documentType: 'dayCloseSlip', documentId};
};

const SAMPLES = {
  oneLine: sellOneLine,
  sixtyLines: sellSixtyLines,
  longNames: sellWithLongNames,
  splitPayment: sellWithSplitPayment,
  reductions: sellWithReductions,
  emi: sellOnEmi,
  due: sellOnDue,
  dueCreditNote: returnAgainstDue,
  collectionSlip: collectDue,
  provisional: sellOneLine,
  void: voidPrintedSale,
  creditNote: returnTwoLines,
  cashMemo: createWithoutBin(sellWithReductions),
  returnNote: createWithoutBin(returnTwoLines),
  dayCloseSlip: closeSampleDay,
  exchangeCreditNote: returnForCredit,
  exchangeOfReturn: exchangeReturnedGoods,
  exchangeOfTradeIn: exchangeOldDevice,
  claimSlip: openClaim,
  replacementSlip: replaceUnit,
};

export type SampleName = keyof typeof SAMPLES;
export const SAMPLE_NAMES = Object.keys(SAMPLES) as SampleName[];

/** Creates the sample through the app's own services, and returns the copy that would print. */
export async function createSampleCopy(sampleName: SampleName): Promise<DocumentCopy> {
  const device = await createSampleShop();
  const reference = await SAMPLES[sampleName](device);
  if (sampleName !== 'provisional') {
    await device.syncNow();
  }
  const copy = await getNextCopy(device.session.database.orm, device.session, reference);
  await device.session.closeSession();
  return copy;
}
