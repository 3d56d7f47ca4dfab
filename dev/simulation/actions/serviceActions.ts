import {
  getUnpaidCharge,
  isClaimOpen,
  NEXT_CLAIM_STATUSES,
  TENDER_METHODS,
  type OperationPayload,
} from '@torit/domain';
import {createEmptyCart} from '../../../src/cart/cart';
import {confirmSale} from '../../../src/services/checkout.service';
import {buildOutsideClaimPayload, buildRepairLine, buildTradeInPayload} from '../../fixtures';
import {recordMoney} from '../moneyRecord';
import {
  generateSerial,
  pickCandidate,
  pickProduct,
  pickRow,
  pickUnit,
  type Action,
  type ActionContext,
} from './action';

export const createClaim: Action = async context => {
  const {device, random} = context;
  const unit = await pickUnit(context, ['sold']);
  await device.commitOperation('rma.create', {
    id: random.generateId(),
    stockUnitId: unit.id,
    serial: unit.serial,
    saleId: (await pickRow(context, 'sales', sale => sale.id === unit.currentSaleId)).id,
    branchId: device.session.branchId,
    fault: 'Does not charge',
    photoIds: [],
  });
};

async function buildLineClaim(
  context: ActionContext,
): Promise<OperationPayload<'rma.replacePieces'>> {
  const {device, random} = context;
  const lines = (await device.listRows('saleLines')).filter(line => line.stockUnitId === null);
  const line = pickCandidate(context, lines, ({id}) => id);
  return {
    id: random.generateId(),
    saleId: line.saleId,
    saleLineId: line.id,
    pieceCount: random.generateInteger(1, line.qty),
    branchId: device.session.branchId,
    fault: 'Does not charge',
  };
}

export const createLineClaim: Action = async context => {
  const payload = {...(await buildLineClaim(context)), photoIds: []};
  await context.device.commitOperation('rma.create', payload);
};

export const replacePieces: Action = async context => {
  await context.device.commitOperation('rma.replacePieces', await buildLineClaim(context));
};

export const createOutsideClaim: Action = async context => {
  const {device, random} = context;
  const payload = buildOutsideClaimPayload({
    id: random.generateId(),
    branchId: device.session.branchId,
    deviceSerial: generateSerial(context),
  });
  await device.commitOperation('rma.create', payload);
};

export const transitionClaim: Action = async context => {
  const {device, random} = context;
  const claim = await pickRow(context, 'rmaClaims', isClaimOpen);
  const status = random.pickItem(
    NEXT_CLAIM_STATUSES[claim.status].filter(step => step !== 'replaced' || claim.saleId !== null),
  );
  const replacesUnit = status === 'replaced' && claim.stockUnitId !== null;
  const replacement = replacesUnit ? await pickUnit(context, ['in_stock']) : null;
  await device.commitOperation('rma.transition', {
    id: claim.id,
    status,
    replacementUnitId: replacement?.id ?? null,
    replacementSerial: replacement?.serial,
    replacementBranchId:
      status === 'replaced' && !replacesUnit ? device.session.branchId : undefined,
  });
};

export const setRepairCharge: Action = async context => {
  const {id} = await pickRow(context, 'rmaClaims');
  const chargeMinor = context.random.generateInteger(0, 3) * 500_00;
  await context.device.commitOperation('rma.setCharge', {id, chargeMinor});
};

export const sellRepair: Action = async context => {
  const {device, random} = context;
  const claim = await pickRow(context, 'rmaClaims', row => getUnpaidCharge(row) > 0);
  const amountMinor = getUnpaidCharge(claim);
  const lines = [{...buildRepairLine(claim.id, amountMinor), id: random.generateId()}];
  const cart = {...createEmptyCart(), id: random.generateId(), lines};
  await confirmSale(device.session, cart, {
    payments: [{method: 'cash', trxId: null, amountMinor}],
    cashTenderedMinor: null,
    emiTenure: null,
  });
  context.confirmedSaleTotals.set(cart.id, amountMinor);
  recordMoney(context, 'cash', amountMinor);
};

export const createTradeIn: Action = async context => {
  const {device, random} = context;
  const payload = buildTradeInPayload({
    id: random.generateId(),
    branchId: device.session.branchId,
    productId: (await pickProduct(context, 'serialized')).id,
    payoutMethod: random.generateBoolean(0.4) ? 'credit' : random.pickItem(TENDER_METHODS),
    serial: random.generateBoolean(0.5)
      ? (await pickUnit(context, ['sold'])).serial
      : generateSerial(context),
  });
  await device.commitOperation('tradeIn.create', payload);
  recordMoney(context, payload.payoutMethod, -payload.priceMinor);
};
