import {screen} from '@testing-library/react-native';
import {stockBulkProduct} from '../../dev/devices';
import {fillField, openTab, pressButton, renderApp, selectOption} from '../support/appDriver';
import {completeSale} from '../support/checkoutDriver';
import {setUpShop} from '../support/fakeShop';

async function startWalletPayment(wallet: string) {
  const {device} = await setUpShop();
  await stockBulkProduct(device, 10);
  await renderApp(device);
  await openTab('Sell');
  await pressButton(/^Type-C cable,/);
  await pressButton(/^Add · /);
  await pressButton('Pay');
  await selectOption(wallet);
  return device;
}

describe('Acceptance 8: Wallet payment', () => {
  test('disables Confirm while the transaction ID is empty', async () => {
    await startWalletPayment('bKash');

    expect(screen.getByRole('button', {name: 'Confirm sale'})).toBeDisabled();
    expect(screen.getByText('Enter the transaction ID')).toBeOnTheScreen();
  });

  test.each([
    ['bKash', 'walletA'],
    ['Nagad', 'walletB'],
  ])('saves a %s payment with its transaction ID', async (wallet, method) => {
    const device = await startWalletPayment(wallet);

    await fillField('Transaction ID', '9a7b3c2d1e');
    await completeSale();

    expect(await device.listRows('payments')).toMatchObject([
      {method, amountMinor: 50_00, trxId: '9A7B3C2D1E'},
    ]);
  });
});
