import {sql, type BuildColumns, type NotNull, type SQL} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import {
  check,
  foreignKey,
  index,
  pgTable,
  primaryKey,
  uniqueIndex,
  uuid,
  type ExtraConfigColumn,
  type IndexBuilder,
  type PgColumn,
  type PgColumnBuilderBase,
  type PgTable,
  type PgTableExtraConfigValue,
  type PgTableWithColumns,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import {businesses} from './businessTables';
import {createTenantPolicy} from './tenantPolicy';

export type AnyTenantTable = PgTable & {businessId: PgColumn; id: PgColumn};

type ColumnBuilders = Record<string, PgColumnBuilderBase>;
type KeyColumnBuilders = Record<'businessId' | 'id', NotNull<PgUUIDBuilderInitial<''>>>;

type TenantTable<Columns extends ColumnBuilders> = PgTableWithColumns<{
  name: string;
  schema: undefined;
  dialect: 'pg';
  columns: BuildColumns<string, KeyColumnBuilders & Columns, 'pg'>;
}>;

interface TableConstraints<ColumnName extends string> {
  indexes?: ColumnName[];
  uniqueIndexes?: ColumnName[];
  /** Each of these columns also gets an index. */
  foreignKeys?: [ColumnName, AnyTenantTable][];
  checks?: Record<string, SQL>;
  buildExtraConfig?(table: Record<string, ExtraConfigColumn>): PgTableExtraConfigValue[];
}

/**
 * Defines a table with the key `(business_id, id)` and the tenant policy, whose rows are deleted
 * with their business. Every index and foreign key starts with `business_id`.
 */
export function defineTenantTable<Columns extends ColumnBuilders>(
  tableName: string,
  columns: Columns,
  constraints: TableConstraints<keyof Columns & string> = {},
): TenantTable<Columns> {
  const {indexes = [], uniqueIndexes = [], foreignKeys = [], checks = {}} = constraints;
  const allColumns: ColumnBuilders = {
    businessId: uuid().notNull(),
    id: uuid().notNull(),
    ...columns,
  };
  const formatName = (subject: string, suffix: string): string =>
    `${tableName}_${toSnakeCase(subject)}_${suffix}`;

  const definedTable: PgTable = pgTable(tableName, allColumns, table => {
    // The predicate limits an index to queries on its column. Without statistics, the planner
    // would otherwise also use it for a lookup by id, and scan all the rows of the business.
    const buildIndex = (createIndex: typeof index, columnName: string): IndexBuilder =>
      createIndex(formatName(columnName, 'idx'))
        .on(table.businessId, table[columnName])
        .where(sql`${sql.identifier(toSnakeCase(columnName))} is not null`);

    return [
      primaryKey({name: `${tableName}_pkey`, columns: [table.businessId, table.id]}),
      foreignKey({
        name: formatName('businessId', 'fkey'),
        columns: [table.businessId],
        foreignColumns: [businesses.businessId],
      }).onDelete('cascade'),
      createTenantPolicy(),
      ...indexes.map(columnName => buildIndex(index, columnName)),
      ...uniqueIndexes.map(columnName => buildIndex(uniqueIndex, columnName)),
      ...foreignKeys.flatMap(([columnName, parentTable]) => [
        buildIndex(index, columnName),
        foreignKey({
          name: formatName(columnName, 'fkey'),
          columns: [table.businessId, table[columnName]],
          foreignColumns: [parentTable.businessId, parentTable.id],
        }),
      ]),
      ...Object.entries(checks).map(([subject, condition]) =>
        check(formatName(subject, 'check'), condition),
      ),
      ...(constraints.buildExtraConfig?.(table) ?? []),
    ];
  });
  return definedTable as TenantTable<Columns>;
}
