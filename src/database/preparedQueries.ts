import type {Orm} from './shopDatabase';

const queriesByOrm = new WeakMap<Orm, Map<string, unknown>>();

/**
 * Calls `prepareQuery` once for each `orm` and `queryKey`. Drizzle takes longer to build the SQL of
 * a lookup than SQLite takes to run it.
 */
export function getPreparedQuery<Query>(
  orm: Orm,
  queryKey: string,
  prepareQuery: () => Query,
): Query {
  const queries = queriesByOrm.get(orm) ?? new Map<string, unknown>();
  queriesByOrm.set(orm, queries);
  if (!queries.has(queryKey)) {
    queries.set(queryKey, prepareQuery());
  }
  return queries.get(queryKey) as Query;
}
