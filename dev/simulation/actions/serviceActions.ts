import {isClaimOpen, NEXT_CLAIM_STATUSES, TENDER_METHODS} from '@torit/domain';
import {buildTradeInPayload} from '../../fixtures';
import {recordMoney} from '../moneyRecord';
import {generateSerial, pickProduct, pickRow, pickUnit, type Action} from './action';

export const createClaim: Action = async context => {
  const {device, random} = context;
  const unit = await pickUnit(context, ['sold']);
  await device.commitOperation('rma.create', {
    id: random.generateId(),
    stockUnitId: unit.id,
    saleId: (await pickRow(context, 'sales', sale => sale.id === unit.currentSaleId)).id,
    branchId: device.session.branchId,
    fault: 'Does not charge',
    photoIds: [],
  });
};

export const transitionClaim: Action = async context => {
  const claim = await pickRow(context, 'rmaClaims', isClaimOpen);
  const status = context.random.pickItem(NEXT_CLAIM_STATUSES[claim.status]);
  await context.device.commitOperation('rma.transition', {
    id: claim.id,
    status,
    replacementUnitId: status === 'replaced' ? (await pickUnit(context, ['in_stock'])).id : null,
  });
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
