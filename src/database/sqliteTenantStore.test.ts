import {describeTenantStoreContract} from '../../__tests__/support/tenantStoreContract';
import {openMigratedDatabase} from '../../__tests__/support/deviceDatabase';
import {createSqliteTenantStore} from './sqliteTenantStore';

describeTenantStoreContract('SQLite', async (_businessId, callback) => {
  const database = await openMigratedDatabase();
  await database.runTransaction(orm => callback(createSqliteTenantStore(orm)));
});
