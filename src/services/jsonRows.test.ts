import {getTableColumns} from 'drizzle-orm';
import {setUpShop} from '../../__tests__/support/fakeShop';
import {stockBulkProduct} from '../../dev/devices';
import {products} from '../database/schema';
import {selectJsonObject} from './jsonRows';

test('selects the JSON of the row that Drizzle would return', async () => {
  const {device} = await setUpShop();
  const {orm} = device.session.database;
  await stockBulkProduct(device, 0, {nameEn: '24" \\ TV', vatRatePct: 7.5, specs: {রং: 'কালো'}});

  const [{json}] = await orm
    .select({json: selectJsonObject(getTableColumns(products))})
    .from(products);

  expect([JSON.parse(json)]).toEqual(await orm.select().from(products));
});
