import type {Row, TableName} from '@torit/domain';
import {and, gt, sql, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import type {DownloadStore, IdPage} from '../store';
import type {Connection} from './connection';
import {getRowColumns, matchBusiness} from './rowQueries';
import {getTable} from './schema';
import {stockUnits} from './schema/inventoryTables';
import {emiPlans} from './schema/paymentTables';

// A generic plan uses a partial index only if the query repeats its condition with the literal.
const IS_UNIT_UNSOLD = sql`${stockUnits.status} <> 'sold'`;
const IS_PLAN_OPEN = sql`${emiPlans.balanceMinor} > 0`;

export function createPostgresDownloadStore(
  {database, executePrepared}: Connection,
  businessId: string,
): DownloadStore {
  async function listMatchingRows<Name extends TableName>(
    tableName: Name,
    condition: SQL,
    keyColumn: PgColumn,
    {afterId, limit}: IdPage,
  ): Promise<Row<Name>[]> {
    const table = getTable(tableName);
    const isLater = afterId === null ? undefined : gt(keyColumn, sql.placeholder('afterId'));
    const statementKey = `download/${tableName}/${afterId === null ? 'first' : 'next'}`;
    const rows: unknown[] = await executePrepared(statementKey, {businessId, afterId, limit}, () =>
      database
        .select(getRowColumns(table))
        .from(table)
        .where(and(matchBusiness(table), condition, isLater))
        .orderBy(keyColumn)
        .limit(sql.placeholder('limit')),
    );
    return rows as Row<Name>[];
  }

  return {
    listUnsoldUnits: page => listMatchingRows('stockUnits', IS_UNIT_UNSOLD, stockUnits.id, page),
    listOpenPlans: page => listMatchingRows('emiPlans', IS_PLAN_OPEN, emiPlans.saleId, page),
  };
}
