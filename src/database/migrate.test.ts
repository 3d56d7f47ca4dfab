import {getTableName} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import {readMigrationFiles} from 'drizzle-orm/migrator';
import {getTableConfig} from 'drizzle-orm/sqlite-core';
import path from 'node:path';
import {openEmptyConnection} from '../../__tests__/support/deviceDatabase';
import {migrateDatabase} from './migrate';
import bundledMigrations from './migrations/statements.json';
import * as schema from './schema';

const CREATE_LOG = ['CREATE TABLE log (entry)', "INSERT INTO log VALUES ('first')"];
const APPEND_TO_LOG = ["INSERT INTO log VALUES ('second')"];

let connection;

beforeEach(async () => {
  connection = await openEmptyConnection();
});

async function selectValues(sql, parameters = []) {
  return (await connection.executeStatement(sql, parameters)).flat();
}

describe('migrateDatabase', () => {
  test('applies each migration once, in order', async () => {
    await migrateDatabase(connection, [CREATE_LOG]);
    await migrateDatabase(connection, [CREATE_LOG, APPEND_TO_LOG]);
    await migrateDatabase(connection, [CREATE_LOG, APPEND_TO_LOG]);

    expect(await selectValues('SELECT entry FROM log')).toEqual(['first', 'second']);
  });

  test('keeps nothing of a migration that fails', async () => {
    const migrations = [CREATE_LOG, [...APPEND_TO_LOG, 'DROP TABLE missing']];

    await expect(migrateDatabase(connection, migrations)).rejects.toMatchObject({
      message: 'no such table: missing',
    });

    expect(await selectValues('SELECT entry FROM log')).toEqual(['first']);
    expect(await selectValues('PRAGMA user_version')).toEqual([1]);
  });

  test("refuses a newer build's database", async () => {
    await migrateDatabase(connection, [CREATE_LOG, APPEND_TO_LOG]);

    await expect(migrateDatabase(connection, [CREATE_LOG])).rejects.toThrow(
      'user_version 2 is newer',
    );
  });
});

test('statements.json has the statements of the .sql files', () => {
  const migrationFiles = readMigrationFiles({migrationsFolder: path.join(__dirname, 'migrations')});

  expect(bundledMigrations).toEqual(
    migrationFiles.map(({sql}) => sql.map(statement => statement.trim())),
  );
});

describe.each(Object.values(schema).map(table => [getTableName(table), getTableConfig(table)]))(
  'migrated table %s',
  (tableName, {columns, indexes, primaryKeys}) => {
    beforeEach(() => migrateDatabase(connection));

    test('has the columns of the schema', async () => {
      const actualColumns = await selectValues(
        `SELECT concat_ws(' ', name, lower(type), "notnull", pk) FROM pragma_table_xinfo(?)`,
        [tableName],
      );

      const keyColumns = primaryKeys[0]?.columns ?? columns.filter(column => column.primary);
      const expectedColumns = columns.map(column =>
        [
          toSnakeCase(column.name),
          column.getSQLType(),
          Number(column.notNull),
          keyColumns.findIndex(({name}) => name === column.name) + 1,
        ].join(' '),
      );
      expect(actualColumns.sort()).toEqual(expectedColumns.sort());
    });

    test('has the indexes of the schema', async () => {
      const actualIndexes = await selectValues(
        `SELECT list.name || ' ' || group_concat(info.name ORDER BY info.seqno)
       FROM pragma_index_list(?) list, pragma_index_info(list.name) info GROUP BY list.name`,
        [tableName],
      );

      const expectedIndexes = indexes.map(
        ({config}) => `${config.name} ${config.columns.map(column => toSnakeCase(column.name))}`,
      );
      expect(actualIndexes).toEqual(expect.arrayContaining(expectedIndexes));
    });
  },
);
