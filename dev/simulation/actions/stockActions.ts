import {deriveId} from '@torit/domain';
import {buildBulkProduct} from '../../fixtures';
import {generateSerial, pickCandidate, pickProduct, pickUnit, type Action} from './action';

export const receiveUnits: Action = async context => {
  const {device} = context;
  const product = await pickProduct(context, 'serialized');
  await device.commitOperation('stock.receiveUnits', {
    productId: product.id,
    branchId: device.session.branchId,
    units: Array.from({length: 2}, () => ({
      serial: generateSerial(context),
      secondarySerial: null,
    })),
    supplier: null,
    unitCostMinor: product.costMinor,
  });
};

export const receiveBulk: Action = async context => {
  const {device, random} = context;
  await device.commitOperation('stock.receiveBulk', {
    productId: (await pickProduct(context, 'bulk')).id,
    branchId: device.session.branchId,
    pieceCount: random.generateInteger(1, 10),
    supplier: null,
    totalCostMinor: 0,
  });
};

export const adjustBulk: Action = async context => {
  const {device, random} = context;
  await device.commitOperation('stock.adjustBulk', {
    productId: (await pickProduct(context, 'bulk')).id,
    branchId: device.session.branchId,
    countedPieceCount: random.generateInteger(0, 20),
    reason: 'Stock count',
  });
};

/** Sends goods away or, as the counter does, takes a unit of the other branch. */
export const transferStock: Action = async context => {
  const {device, random} = context;
  const units = (await device.listRows('stockUnits')).filter(unit => unit.status === 'in_stock');
  const {id: stockUnitId, serial, branchId} = pickCandidate(context, units, unit => unit.serial);
  const otherBranches = (await device.listRows('branches')).filter(({id}) => id !== branchId);
  const quantity = {
    productId: (await pickProduct(context, 'bulk')).id,
    pieceCount: random.generateInteger(1, 5),
  };
  await device.commitOperation('stock.transfer', {
    sourceBranchId: branchId,
    targetBranchId: pickCandidate(context, otherBranches, branch => branch.code).id,
    units: [{stockUnitId, serial}],
    quantities: branchId === device.session.branchId ? [quantity] : [],
  });
};

export const correctUnit: Action = async context => {
  const {device, random} = context;
  const previousUnit = await pickUnit(context, ['in_stock']);
  await device.commitOperation('stock.correctUnit', {
    stockUnitId: previousUnit.id,
    previousUnit,
    changes: random.pickItem([
      {serial: generateSerial(context)},
      {secondarySerial: generateSerial(context)},
      {costMinor: random.generateInteger(1_00, 50_000_00)},
    ]),
  });
};

export const writeOffUnit: Action = async context => {
  const unit = await pickUnit(context, ['in_stock', 'returned']);
  await context.device.commitOperation('stock.writeOffUnit', {
    stockUnitId: unit.id,
    serial: unit.serial,
    reason: 'Damaged',
  });
};

export const restockUnit: Action = async context => {
  const unit = await pickUnit(context, ['returned', 'written_off']);
  await context.device.commitOperation('stock.restockUnit', {
    stockUnitId: unit.id,
    serial: unit.serial,
    reason: 'Repaired',
    resaleTerms:
      unit.status === 'returned'
        ? {resalePriceMinor: 30_000_00, resaleWarrantyMonths: 3}
        : undefined,
  });
};

/** Few files, so that two devices often import the same one. */
export const importProducts: Action = async context => {
  const {device, random} = context;
  const {branchId} = device.session;
  const phone = await pickProduct(context, 'serialized');
  const id = deriveId(phone.id, `file/${random.generateInteger(1, 2)}`);
  await device.commitOperation('product.import', {
    branchId,
    newProducts: [buildBulkProduct({id})],
    updates: [],
    openingStocks: [{productId: id, pieceCount: 5, totalCostMinor: 0}],
    units: [
      {
        productId: phone.id,
        serial: generateSerial(context),
        secondarySerial: null,
        costMinor: phone.costMinor,
      },
    ],
  });
};
