import {screen} from '@testing-library/react-native';
import {fillField, pressButton, pressElement, runInApp} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {openSettings} from '../../../__tests__/support/settingsDriver';
import {setUpStockedShop} from '../../../__tests__/support/stockedShop';

async function openBranchFormOffline(buttonName) {
  const {device} = await setUpShop();
  device.setConnected(false);
  await openSettings(device, /^Branches/, buttonName);
  return device;
}

async function fillNewBranch() {
  await openBranchFormOffline('Add branch');
  await fillField('Branch name', 'Uttara');
  await fillField('Branch address', 'Sector 7, Uttara');
}

test('adds a branch with the suggested code', async () => {
  await fillNewBranch();

  await pressButton('Save');

  expect(await screen.findByRole('button', {name: /^Uttara/})).toHaveTextContent(/BR2/);
});

test("refuses another branch's code", async () => {
  await fillNewBranch();

  await fillField('Branch code', 'br1');
  await pressButton('Save');

  expect(await screen.findByText('Another branch has this code')).toBeVisible();
});

test("clears the code's error when the code is changed", async () => {
  await fillNewBranch();
  await fillField('Branch code', 'br1');
  await pressButton('Save');
  const errorCount = (await screen.findAllByRole('alert')).length;

  await fillField('Branch code', 'br2');

  expect(screen.queryAllByRole('alert')).toHaveLength(errorCount - 1);
});

test("asks before saving another branch's name", async () => {
  await fillNewBranch();
  await fillField('Branch name', 'mirpur');

  await pressButton('Save');

  expect(await screen.findByText('You already have a branch named mirpur.')).toBeVisible();
});

test('asks before discarding a new branch', async () => {
  await fillNewBranch();

  await pressButton('Back');

  expect(await screen.findByText('Discard what you entered?')).toBeVisible();
});

test('locks the code after the first sale', async () => {
  const {device, sellCable} = await setUpStockedShop();
  await sellCable();

  await openSettings(device, /^Branches/, /^Mirpur/);

  expect(await screen.findByLabelText('Branch code')).toHaveProp('readOnly', true);
  expect(screen.getByText(/^Cannot change, because receipts/)).toBeVisible();
});

test('saves a scanned QR', async () => {
  const device = await openBranchFormOffline(/^Mirpur/);

  await pressButton('Scan Nagad QR');
  await screen.findByText('Hold the QR code inside the frame');
  await runInApp(() => device.camera.scanCode('https://example.com/Pay?id=7'));
  await pressButton('Save');

  await screen.findByRole('heading', {name: 'Branches'});
  expect(await device.listRows('branches')).toMatchObject([
    {walletQrPayload: null, walletBQrPayload: 'https://example.com/Pay?id=7'},
  ]);
});

test('previews a pasted QR', async () => {
  await openBranchFormOffline(/^Mirpur/);

  await fillField('bKash QR', '000201010211');

  expect(screen.getByRole('img', {name: 'bKash QR code'})).toBeVisible();
});

test('refuses a QR payload above the limit', async () => {
  await openBranchFormOffline(/^Mirpur/);

  await fillField('bKash QR', 'x'.repeat(5_000));
  await pressButton('Save');

  expect(await screen.findByText('Use at most 512 characters')).toBeVisible();
});

test('shows the bKash QR for Nagad once the owner says that it takes both', async () => {
  const device = await openBranchFormOffline(/^Mirpur/);

  await fillField('bKash QR', '000201010211');
  await pressElement('switch', 'The bKash QR also takes Nagad');
  await pressButton('Save');

  await screen.findByRole('heading', {name: 'Branches'});
  expect(await device.listRows('branches')).toMatchObject([{walletBQrPayload: '000201010211'}]);
});
