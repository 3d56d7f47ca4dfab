import {getTableName} from 'drizzle-orm';
import {AsyncLocalStorage} from 'node:async_hooks';
import * as schema from '../../src/database/schema';
import {DEVICE_TABLE_NAMES} from '../../src/database/tableNames';
import {api} from '../../src/features/api';

/** These must not run again when a table changes: each would repeat a download. */
const EXEMPT_ENDPOINT_NAMES = ['listDevices', 'loadPhoto'];

/** Only triggers write `productChanges`, so no commit reports it. */
const TAGGED_TABLE_NAMES = DEVICE_TABLE_NAMES.filter(tableName => tableName !== 'productChanges');

const runningQuery = new AsyncLocalStorage<{endpointName: string; providesTags: string[]}>();
const observedEndpointNames = new Set<string>();
const missingTagMessages = new Set<string>();

function listReadTables(sql: string) {
  const sqlNames = [...sql.matchAll(/(?<!delete )\b(?:from|join)\s+"?(\w+)/gi)].map(
    match => match[1],
  );
  return TAGGED_TABLE_NAMES.filter(tableName => sqlNames.includes(getTableName(schema[tableName])));
}

function observeEndpoint(endpointName: string, definition) {
  const {type, queryFn, providesTags = []} = definition;
  if (type !== 'mutation') {
    definition.queryFn = (...parameters) =>
      runningQuery.run({endpointName, providesTags}, queryFn, ...parameters);
  }
}

function recordMissingTags(sql: string) {
  const query = runningQuery.getStore();
  if (!query || EXEMPT_ENDPOINT_NAMES.includes(query.endpointName)) {
    return;
  }
  for (const tableName of listReadTables(sql)) {
    if (!query.providesTags.includes(tableName)) {
      missingTagMessages.add(`providesTags of ${query.endpointName} lacks ${tableName}`);
    }
  }
}

/** Compares each statement that a query endpoint runs on `device` with its `providesTags`. */
export function observeQueries(device) {
  for (const endpointName of Object.keys(api.endpoints)) {
    if (!observedEndpointNames.has(endpointName)) {
      observedEndpointNames.add(endpointName);
      api.enhanceEndpoints({
        endpoints: {[endpointName]: definition => observeEndpoint(endpointName, definition)},
      });
    }
  }
  device.sqlite.setStatementListener(recordMissingTags);
}

/** Returns one message for each missing tag found since the last call. */
export function takeMissingTagMessages() {
  const messages = [...missingTagMessages];
  missingTagMessages.clear();
  return messages;
}
