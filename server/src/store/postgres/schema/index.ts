import type {StoredRow, StoredTableName} from '../../rows';
import * as accessTables from './accessTables';
import {businesses} from './businessTables';
import type {AnyTenantTable} from './defineTenantTable';
import * as inventoryTables from './inventoryTables';
import * as paymentTables from './paymentTables';
import * as recoveryTables from './recoveryTables';
import * as saleTables from './saleTables';
import * as serviceTables from './serviceTables';
import * as shopTables from './shopTables';
import {deferredOperations, documentCounters, operationResults} from './syncTables';
import * as uploadTables from './uploadTables';

/** The `satisfies` clause fails the type check when an entity has a field that its table lacks. */
const TABLES = {
  businesses,
  deferredOperations,
  documentCounters,
  operationResults,
  ...accessTables,
  ...inventoryTables,
  ...paymentTables,
  ...recoveryTables,
  ...saleTables,
  ...serviceTables,
  ...shopTables,
  ...uploadTables,
} satisfies {[Name in StoredTableName]: {$inferSelect: StoredRow<Name>}};

export function getTable(tableName: StoredTableName): AnyTenantTable {
  return TABLES[tableName];
}
