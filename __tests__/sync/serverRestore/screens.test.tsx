import {screen} from '@testing-library/react-native';
import {pressButton} from '../../support/appDriver';
import {setUpRestorableServer} from '../../support/restorableShop';
import {openSyncStatus} from '../../support/syncScreens';

const {createShop} = setUpRestorableServer();

let shop;

beforeEach(async () => {
  shop = await createShop();
  const backup = await shop.backUp();
  await shop.sellAndSync(shop.cashier);
  await shop.owner.syncNow();
  await backup.restoreBackup('dump');
});

test('a cashier sees which phone is awaited, and cannot stop the wait', async () => {
  await openSyncStatus(shop.cashier);

  expect(await screen.findByText(/^Device 1/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Stop waiting'})).toBeNull();
});

test('an owner who stops waiting finds the lost number under Sync issues', async () => {
  await openSyncStatus(shop.owner);

  await pressButton('Stop waiting');
  await pressButton('Continue without them');
  await screen.findByText('Nothing is waiting to sync.');
  await pressButton(/Sync issues/);

  expect(await screen.findByText('BR1-2026-27-000001')).toBeOnTheScreen();
  expect(screen.getByText('Server restored')).toBeOnTheScreen();
});
