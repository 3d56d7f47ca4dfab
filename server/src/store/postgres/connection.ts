import {drizzle, type NodePgClient, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import type {PoolClient} from 'pg';

type PlaceholderValues = Record<string, unknown>;

interface PreparedStatement<Result> {
  execute(values: PlaceholderValues): Promise<Result>;
}

export interface PreparableQuery<Result> {
  prepare(name: string): PreparedStatement<Result>;
}

export interface Connection {
  database: NodePgDatabase;
  /** Calls `buildQuery` once per connection and `statementKey`, which must identify its SQL. */
  executePrepared<Result>(
    statementKey: string,
    values: PlaceholderValues,
    buildQuery: () => PreparableQuery<Result>,
  ): Promise<Result>;
}

const connectionsByClient = new WeakMap<PoolClient, Connection>();

export function createDatabase(client: NodePgClient): NodePgDatabase {
  return drizzle({client, casing: 'snake_case'});
}

function createConnection(client: PoolClient): Connection {
  const statements = new Map<string, PreparedStatement<unknown>>();
  return {
    database: createDatabase(client),
    executePrepared<Result>(
      statementKey: string,
      values: PlaceholderValues,
      buildQuery: () => PreparableQuery<Result>,
    ) {
      // PostgreSQL truncates statement names to 63 bytes, so statementKey cannot be the name.
      const statement =
        statements.get(statementKey) ?? buildQuery().prepare(`statement_${statements.size}`);
      statements.set(statementKey, statement);
      return statement.execute(values) as Promise<Result>;
    },
  };
}

export function getConnection(client: PoolClient): Connection {
  const connection = connectionsByClient.get(client) ?? createConnection(client);
  connectionsByClient.set(client, connection);
  return connection;
}
