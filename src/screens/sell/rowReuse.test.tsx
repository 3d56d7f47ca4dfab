import {fireEvent, screen, waitFor, waitForElementToBeRemoved} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {runInApp} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {findTile, openSell, typeSearch} from '../../../__tests__/support/sellDriver';
import {addDevice, sellLines, stockBulkProduct} from '../../../dev/devices';
import {buildBulkLine} from '../../../dev/fixtures';

test.each([
  {query: 'cab', productName: 'Cable', timestamp: 1_000, expectedSheetCount: 1},
  {query: 'mouse', productName: 'Mouse', timestamp: 2_000, expectedSheetCount: 0},
])(
  'a press that begins on Cable and ends on $productName opens $expectedSheetCount sheets',
  async ({query, productName, timestamp, expectedSheetCount}) => {
    const {device} = await setUpShop();
    await stockBulkProduct(device, 10, {nameEn: 'Cable', nameBn: 'তার'});
    await stockBulkProduct(device, 10, {nameEn: 'Mouse', nameBn: 'মাউস'});
    await openSell(device);
    await findTile('Mouse');
    typeSearch('cable');
    await waitForElementToBeRemoved(() => screen.getByText('Mouse'));
    const touchDownEvent = {nativeEvent: {pageX: 100, pageY: 150, timestamp}};
    fireEvent(await findTile('Cable'), 'pressIn', touchDownEvent);

    typeSearch(query);
    const row = await findTile(productName);
    await runInApp(async () => fireEvent.press(row));

    expect(screen.queryAllByRole('button', {name: /^Add · /})).toHaveLength(expectedSheetCount);
  },
);

test('loads the next page after a keystroke that found the same products', async () => {
  const {device} = await setUpShop();
  for (let index = 10; index < 35; index += 1) {
    await stockBulkProduct(device, 10, {nameEn: `Mouse ${index}`});
  }
  await stockBulkProduct(device, 10, {nameEn: 'Adapter'});
  await openSell(device);
  await findTile('Adapter');
  typeSearch('mou');
  await waitForElementToBeRemoved(() => screen.getByText('Adapter'));
  await runInApp(() => typeSearch('mous'));
  const getRowList = () =>
    screen.UNSAFE_getAllByType(FlatList).find(list => list.props.numColumns === 1);

  fireEvent(getRowList(), 'endReached');

  await waitFor(() => expect(getRowList().props.data).toHaveLength(25));
});

test('the tiles return with the stock that changed during a search', async () => {
  const {device} = await setUpShop();
  const cable = await stockBulkProduct(device, 10, {nameEn: 'Cable', nameBn: 'তার'});
  const mouse = await stockBulkProduct(device, 10, {nameEn: 'Mouse', nameBn: 'মাউস'});
  const otherDevice = await addDevice(device);
  device.setConnected(false);
  await openSell(device);
  await findTile('Cable');
  typeSearch('mouse');
  await waitForElementToBeRemoved(() => screen.getByText('Cable'));
  await sellLines(otherDevice, [buildBulkLine(cable, {qty: 3}), buildBulkLine(mouse)]);
  await otherDevice.syncNow();
  await runInApp(() => device.setConnected(true));
  await screen.findByText('9 pcs');

  await runInApp(() => typeSearch(''));

  expect(await findTile('Cable')).toHaveTextContent(/7 pcs/);
});
