import {screen, waitFor} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {fillField, pressButton} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {openSettings} from '../../../__tests__/support/settingsDriver';
import {
  fillSellerStep,
  openTradeInIntake,
  SELLER_PHONE,
  submitConditionStep,
  submitDeviceStep,
} from '../../../__tests__/support/tradeInDriver';
import {interceptRequests} from '../../../__tests__/support/interceptRequests';

async function openGateways() {
  const {device} = await setUpShop();
  await openSettings(device, /^Gateway credentials/);
  return device;
}

async function saveBkashKey(apiKey, buttonName = 'Save') {
  await pressButton(/^bKash merchant/);
  await fillField('Merchant ID', '01700000000');
  await fillField('API key', apiKey);
  await pressButton(buttonName);
  await waitFor(() => expect(screen.queryAllByLabelText('API key').length).toBe(0));
}

test('shows which gateway is configured and when', async () => {
  await openGateways();

  await saveBkashKey('first-key');

  expect(await screen.findByRole('button', {name: /Configured/})).toHaveTextContent(
    /bKash merchantSaved 7 Jan 2027/,
  );
});

test('does not show a saved key again', async () => {
  await openGateways();
  await saveBkashKey('first-key');

  await pressButton(/^bKash merchant/);

  expect(screen.getByLabelText('API key')).toHaveDisplayValue('');
});

test('never puts a key in the Redux state', async () => {
  await openGateways();
  const {store} = screen.UNSAFE_getByType(Provider).props;
  const states = [];
  store.subscribe(() => states.push(store.getState()));

  await saveBkashKey('first-key');

  expect(JSON.stringify([...states, store.getState()])).not.toContain('first-key');
});

test('replaces credentials', async () => {
  const device = await openGateways();
  await saveBkashKey('first-key');
  const requestBodies = [];
  interceptRequests(device, 'PUT /credentials/walletA', (sendRequest, body) => {
    requestBodies.push(JSON.parse(body));
    return sendRequest();
  });

  await saveBkashKey('second-key', 'Replace');

  expect(requestBodies).toEqual([
    {accountId: '01700000000', apiKey: 'second-key', apiSecret: null},
  ]);
});

test('saves the SMS gateway without a sender ID', async () => {
  await openGateways();
  await pressButton(/^SMS gateway/);
  await fillField('API key', 'sms-key');

  await pressButton('Save');

  expect(await screen.findByRole('button', {name: /Configured/})).toHaveTextContent(/SMS gateway/);
});

test('removes credentials', async () => {
  await openGateways();
  await saveBkashKey('first-key');

  await pressButton(/^bKash merchant/);
  await pressButton('Remove');
  await pressButton('Yes, remove');

  await waitFor(() => expect(screen.getAllByText('Not configured').length).toBe(4));
});

test('SMS set up from a trade-in verifies the seller', async () => {
  const {server} = await openTradeInIntake({isConnected: true});
  await submitDeviceStep();
  await submitConditionStep();
  await fillSellerStep();
  await pressButton('Send SMS code');

  await pressButton('Set up');
  await pressButton(/^SMS gateway/);
  await fillField(/^Sender ID/, 'NodiGadgets');
  await fillField('API key', 'sms-key');
  await pressButton('Save');
  await screen.findByText('Configured');
  await pressButton('Back');
  await pressButton('Send SMS code');
  await screen.findByLabelText('SMS code');
  await fillField('SMS code', server.getSmsCode(SELLER_PHONE));
  await pressButton('Verify');

  expect(await screen.findByText('Verified by SMS')).toBeVisible();
});
