import {createMemoryTenantStore} from '../../../../dev/fakeServer/memoryTenantStore';
import {trackChanges} from './tenantStore';

test('trackChanges lists each written row once, in order of first write', async () => {
  const store = trackChanges(createMemoryTenantStore());

  await store.insertRows('sales', [{id: '1'}]);
  await store.insertRows('payments', [{id: '1'}]);
  await store.updateRow('sales', '1', {voided: true});

  expect(store.getChangedKeys()).toEqual([
    {tableName: 'sales', rowId: '1'},
    {tableName: 'payments', rowId: '1'},
  ]);
});
