import {CASH_MOVEMENT_TYPES} from '@torit/domain';
import {calculateExpectedCash} from '../../../src/reports/drawer';
import {closeDay as commitClose, getOpenDrawer} from '../../../src/services/drawer.service';
import {recordMoney} from '../moneyRecord';
import type {Action} from './action';

export const moveCash: Action = async context => {
  const {device, random} = context;
  const paymentType = random.pickItem([...CASH_MOVEMENT_TYPES]);
  const amountMinor = random.generateInteger(1, 5_000_00);
  await device.commitOperation('drawer.moveCash', {
    id: random.generateId(),
    branchId: device.session.branchId,
    paymentType,
    amountMinor,
    note: 'Petty cash',
  });
  recordMoney(context, 'cash', paymentType === 'cash_in' ? amountMinor : -amountMinor);
};

/** Records no money, so the ledger check fails if a close writes any. */
export const closeDay: Action = async ({device: {session}, random}) => {
  const isRecount = random.generateBoolean(0.3);
  const drawer = await getOpenDrawer(session, isRecount);
  const openingMinor = drawer.previousClose?.retainedMinor ?? 5_000_00;
  const errorMinor = random.generateInteger(-100_00, 100_00);
  const countedMinor = Math.max(calculateExpectedCash(openingMinor, drawer) + errorMinor, 0);
  const retainedMinor = random.generateInteger(0, countedMinor);
  await commitClose(session, {openingMinor, countedMinor, retainedMinor, note: null, isRecount});
};
