import {
  deriveChildId,
  deriveEmiPlanId,
  deriveSaleLineId,
  deriveStockUnitId,
  generateId,
} from '@torit/domain';
import {
  buildBranch,
  buildBulkLine,
  buildBulkProduct,
  buildClosePayload,
  buildCustomer,
  buildReturnPayload,
  buildSalePayload,
  buildTradeInPayload,
  SAMPLE_JPEG_BASE64,
} from '../../../dev/fixtures';
import {callApi} from './apiClient';
import {generateEmail, type StaffClient} from './shops';
import {buildOp, pullRows, pushOps, stockShop} from './sync';

export const SMS_CREDENTIALS = {accountId: 'NODI', apiKey: 'sms-api-key-4471', apiSecret: null};
export const NID_PHOTO = {photoType: 'nid', jpegBase64: SAMPLE_JPEG_BASE64};
export const STATEMENT_UPLOAD = {
  provider: 'walletA',
  fileName: 'october.csv',
  rows: [
    {trxId: '0012345678', amountMinor: 1_250_00, date: '2026-10-04'},
    {trxId: '', amountMinor: -20_00, date: '2026-10-02'},
  ],
};

/**
 * Gives the shop a row of most kinds. Returns their ids, and for each operation type a payload
 * that is valid when the types are applied in the order of the keys.
 */
export async function populateShop(owner: StaffClient) {
  const {branchId, business} = owner;
  const {cable, phone, buildCableSale, buildPhoneSale} = await stockShop(owner);
  const customer = buildCustomer();
  const emiTenure = {months: 3, markupPct: 0};
  const emiSale = buildPhoneSale('A1', {
    customer,
    emiTenure,
    payments: [{method: 'emi', trxId: null, amountMinor: phone.priceMinor}],
  });
  const [saleToVoid, saleToReturn] = [buildCableSale(), buildCableSale()];
  const saleToCorrect = buildPhoneSale('A3');
  const saleInConflict = buildCableSale({customer: buildCustomer()});
  const tradeIn = buildTradeInPayload({branchId, productId: phone.id, payoutMethod: 'credit'});
  const cableRefund = {method: 'cash', amountMinor: cable.priceMinor} as const;
  const collectionId = generateId();
  const otherBranch = buildBranch({name: 'Uttara', code: 'UTT'});
  const bulkReceipt = {
    productId: cable.id,
    branchId,
    supplier: null,
    totalCostMinor: 30_00,
    pieceCount: 1,
  };
  const transfer = {
    sourceBranchId: branchId,
    targetBranchId: otherBranch.id,
    units: [],
    quantities: [{productId: cable.id, pieceCount: 1}],
  };
  const saleUnderWarranty = buildSalePayload({
    branchId,
    lines: [buildBulkLine(cable, {warrantyMonths: 6})],
  });
  const claimId = generateId();
  const unitCorrection = {stockUnitId: deriveStockUnitId(business.id, 'A2'), reason: 'Damaged'};
  const buildUnitReceipt = (serial: string) => ({
    productId: phone.id,
    branchId,
    supplier: null,
    unitCostMinor: 0,
    units: [{serial, secondarySerial: null}],
  });

  await pushOps(owner, [
    buildOp(owner, 'customer.create', customer),
    buildOp(owner, 'emiTenure.save', emiTenure),
    buildOp(owner, 'branch.create', otherBranch),
    buildOp(owner, 'product.update', {id: phone.id, changes: {priceMinor: 44_000_00}}),
    buildOp(owner, 'stock.receiveBulk', bulkReceipt),
    buildOp(owner, 'stock.transfer', transfer),
    ...[emiSale, saleToVoid, saleToReturn, saleInConflict, saleUnderWarranty].map(sale =>
      buildOp(owner, 'sale.create', sale),
    ),
    buildOp(owner, 'tradeIn.create', tradeIn, {approverId: owner.staff.id}),
    buildOp(owner, 'stock.receiveUnits', buildUnitReceipt('A3')),
    buildOp(owner, 'drawer.closeDay', buildClosePayload(branchId)),
  ]);
  await callApi(owner, 'PUT /credentials/sms', SMS_CREDENTIALS);
  await callApi(owner, `PUT /photos/${tradeIn.nidPhotoId}`, NID_PHOTO);
  await callApi(owner, 'POST /staff', {name: 'Tania', email: generateEmail(), roles: ['cashier']});
  const statement = await callApi(owner, 'POST /reconciliation/statements', STATEMENT_UPLOAD);
  const [flag] = await pullRows(owner, 'flaggedOperations');
  const [storedTenure] = await pullRows(owner, 'emiTenures');

  const payloadsByType = {
    'business.update': {changes: {name: 'Renamed'}},
    'flag.review': {id: flag.id},
    'branch.create': buildBranch({code: 'BR2'}),
    'branch.update': {id: branchId, changes: {name: 'Renamed'}},
    'customer.create': buildCustomer(),
    'customer.update': {id: customer.id, changes: {name: 'Renamed'}},
    'emiTenure.save': {months: 3, markupPct: 5},
    'emiTenure.archive': {id: storedTenure.id},
    'product.create': buildBulkProduct(),
    'product.update': {id: cable.id, changes: {priceMinor: 1_00}},
    'product.import': {
      branchId,
      newProducts: [buildBulkProduct()],
      updates: [],
      openingStocks: [],
      units: [],
    },
    'stock.receiveUnits': buildUnitReceipt('A4'),
    'stock.receiveBulk': bulkReceipt,
    'stock.adjustBulk': {productId: cable.id, branchId, countedPieceCount: 9, reason: 'Lost'},
    'stock.transfer': {...transfer, quantities: [{productId: cable.id, pieceCount: 2}]},
    'stock.correctUnit': {
      stockUnitId: unitCorrection.stockUnitId,
      changes: {secondarySerial: 'A2B'},
    },
    'stock.writeOffUnit': unitCorrection,
    'stock.restockUnit': unitCorrection,
    'sale.create': saleToCorrect,
    'sale.correctPayment': {
      saleId: saleToCorrect.id,
      paymentIndex: 0,
      previousTender: {method: 'cash', trxId: null},
      tender: {method: 'card', trxId: null},
    },
    'sale.addCustomer': {saleId: saleToCorrect.id, customer},
    'sale.changeUnit': {
      saleId: saleToCorrect.id,
      saleLineId: deriveSaleLineId(saleToCorrect.id, 0),
      previousUnitId: deriveStockUnitId(business.id, 'A3'),
      stockUnitId: deriveStockUnitId(business.id, 'A4'),
    },
    'credit.payOut': {...cableRefund, id: generateId(), creditId: tradeIn.id, branchId},
    'sale.void': {
      saleId: saleToVoid.id,
      branchId,
      reason: 'Wrong item',
      payments: [{...cableRefund, id: deriveChildId(saleToVoid.id, 'payment/0')}],
      heldUnitIds: [],
    },
    'sale.resolve': {saleId: saleInConflict.id, unitReplacements: [], trxIdCorrections: []},
    'sale.return': buildReturnPayload({
      saleId: saleToReturn.id,
      refunds: [cableRefund],
      branchId,
      lines: [{saleLineId: deriveSaleLineId(saleToReturn.id, 0), qty: 1, isFaulty: false}],
    }),
    'collection.create': {
      id: collectionId,
      emiPlanIds: [deriveEmiPlanId(emiSale.id)],
      branchId,
      tender: {method: 'cash', trxId: null},
      amountMinor: 14_500_00,
    },
    'collection.correct': {
      id: collectionId,
      previousTender: {method: 'cash', trxId: null},
      tender: {method: 'card', trxId: null},
    },
    'collection.reverse': {id: collectionId, reason: 'Wrong customer'},
    'payment.reconcile': {paymentIds: [deriveChildId(saleToReturn.id, 'payment/0')]},
    'drawer.moveCash': {
      id: generateId(),
      branchId,
      paymentType: 'cash_out',
      amountMinor: 120_00,
      note: 'Tea',
    },
    'drawer.closeDay': buildClosePayload(branchId),
    'rma.create': {
      id: claimId,
      stockUnitId: deriveStockUnitId(business.id, 'A1'),
      saleId: emiSale.id,
      branchId,
      fault: 'Does not charge',
      photoIds: [],
    },
    'rma.transition': {id: claimId, status: 'diagnosing', replacementUnitId: null},
    'rma.setCharge': {id: claimId, chargeMinor: 500_00},
    'rma.replacePieces': {
      id: generateId(),
      saleId: saleUnderWarranty.id,
      saleLineId: deriveSaleLineId(saleUnderWarranty.id, 0),
      pieceCount: 1,
      branchId,
      fault: 'Does not charge',
    },
    'tradeIn.create': buildTradeInPayload({branchId, productId: phone.id, serial: 'U2'}),
  };
  return {tradeIn, statementId: statement.id, payloadsByType};
}

/** Pushes one operation of each type, and returns the reason or else the status of each result. */
export async function pushEveryType(client: StaffClient, payloadsByType: Record<string, unknown>) {
  const operations = Object.entries(payloadsByType).map(([operationType, payload]) =>
    buildOp(client, operationType, payload),
  );
  const results = await pushOps(client, operations);
  return Object.fromEntries(
    results.map((result, index) => [
      operations[index].operationType,
      'reason' in result ? result.reason : result.status,
    ]),
  );
}
