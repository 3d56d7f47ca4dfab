import {customType} from 'drizzle-orm/pg-core';
import {types} from 'pg';

const parseTimestamp: (text: string) => Date = types.getTypeParser(types.builtins.TIMESTAMPTZ);

/** Read as an ISO 8601 string in UTC with milliseconds, as the entities hold it. */
export const isoTimestamp = customType<{data: string; driverData: string}>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: text => parseTimestamp(text).toISOString(),
});

/** Integer poisha. */
export const money = customType<{data: number; driverData: string}>({
  dataType: () => 'bigint',
  fromDriver: Number,
});

export const percentage = customType<{data: number; driverData: string}>({
  dataType: () => 'numeric(5, 2)',
  fromDriver: Number,
});

export const bytea = customType<{data: Buffer}>({dataType: () => 'bytea'});
