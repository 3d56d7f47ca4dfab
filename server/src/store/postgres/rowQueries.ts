// Each query names its business although row-level security also does, so that isolation does not
// depend on either one alone.
import {and, eq, getTableColumns, gt, sql, type Placeholder, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import type {AnyTenantTable} from './schema/defineTenantTable';

/** Returns the columns that make up an entity: all but `businessId`. */
export function getRowColumns(table: AnyTenantTable): Record<string, PgColumn> {
  const {businessId, ...rowColumns} = getTableColumns(table);
  return rowColumns;
}

/** Uses the placeholder `businessId`. */
export function matchBusiness(table: {businessId: PgColumn}): SQL {
  return eq(table.businessId, sql.placeholder('businessId'));
}

/** Uses the placeholders `businessId` and `value`. */
export function matchColumn(table: AnyTenantTable, columnName: string): SQL | undefined {
  return and(matchBusiness(table), eq(getRowColumns(table)[columnName], sql.placeholder('value')));
}

/** Uses the placeholders `businessId` and `afterId`. */
export function matchLaterIds(table: AnyTenantTable): SQL | undefined {
  return and(matchBusiness(table), gt(table.id, sql.placeholder('afterId')));
}

/** Maps each of `columnNames` to a placeholder of the same name followed by `suffix`. */
export function createPlaceholders(
  columnNames: string[],
  suffix = '',
): Record<string, Placeholder> {
  return Object.fromEntries(
    columnNames.map(columnName => [columnName, sql.placeholder(columnName + suffix)]),
  );
}

/** Returns the placeholders of one inserted row. All rows share the placeholder `businessId`. */
export function createRowPlaceholders(
  table: AnyTenantTable,
  suffix = '',
): Record<string, Placeholder> {
  return {
    ...createPlaceholders(Object.keys(getRowColumns(table)), suffix),
    businessId: sql.placeholder('businessId'),
  };
}
