import {selectPayouts} from '@torit/domain';
import {correctPayout} from '../../dev/devices';
import {setUpUpgradedShop} from '../support/releasedServer';

const shop = setUpUpgradedShop();

test.each(['refund', 'void', 'trade_in_payout'])(
  'the method of a migrated %s can be corrected',
  async paymentType => {
    const {ownerDevice} = shop;
    const listPayouts = async () =>
      selectPayouts(await ownerDevice.listRows('payments')).filter(
        row => row.paymentType === paymentType,
      );
    const payouts = await listPayouts();
    const tender = {method: 'walletB', trxId: 'NG00000001'};

    for (const payout of payouts) {
      await correctPayout(ownerDevice, payout, tender);
    }
    await ownerDevice.syncNow();

    expect(payouts).not.toEqual([]);
    expect(await listPayouts()).toMatchObject(payouts.map(() => tender));
  },
);
