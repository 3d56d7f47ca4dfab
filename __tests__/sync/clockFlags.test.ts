import {sellLines, stockBulkProduct, type SignedInDevice} from '../../dev/devices';
import {buildBulkLine} from '../../dev/fixtures';
import {setUpShop} from '../support/fakeShop';

let device: SignedInDevice;
let serverClock;
let cable;

beforeEach(async () => {
  ({device, serverClock} = await setUpShop());
  cable = await stockBulkProduct(device, 10);
  await device.syncNow();
});

function sellAtTime(timestamp: string) {
  device.clock.setTime(timestamp);
  return sellLines(device, [buildBulkLine(cable)]);
}

test.each([
  ['2027-01-07T06:11:00Z', 'dated_in_future'],
  ['2027-01-07T05:49:00Z', 'backdated'],
  ['2010-01-01T00:00:00Z', 'backdated'],
])('at 06:00, the server stores a sale dated %s and flags it as %s', async (timestamp, reason) => {
  const saleId = await sellAtTime(timestamp);

  await device.syncNow();

  expect(await device.listRows('sales')).toMatchObject([{seq: 1}]);
  expect(await device.listRows('flaggedOperations')).toMatchObject([{reason, referenceId: saleId}]);
});

test.each(['2027-01-07T05:50:00Z', '2027-01-07T06:10:00Z'])(
  'at 06:00, a sale dated %s is not flagged',
  async timestamp => {
    await sellAtTime(timestamp);

    await device.syncNow();

    expect(await device.listRows('flaggedOperations')).toEqual([]);
  },
);

test('a sale that arrives after a week offline is not flagged', async () => {
  await sellAtTime('2027-01-07T07:00:00Z');
  serverClock.setTime('2027-01-14T07:00:00Z');

  await device.syncNow();

  expect(await device.listRows('flaggedOperations')).toEqual([]);
});

test('reviewing a flag on a phone with a wrong clock adds no flag', async () => {
  await sellAtTime('2010-01-01T00:00:00Z');
  await device.syncNow();
  const [flag] = await device.listRows('flaggedOperations');

  await device.commitOperation('flag.review', {id: flag.id});
  await device.syncNow();

  expect(await device.listRows('flaggedOperations')).toMatchObject([{isReviewed: true}]);
});
