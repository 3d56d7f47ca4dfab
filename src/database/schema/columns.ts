import {integer, text} from 'drizzle-orm/sqlite-core';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from the exact builder type. */
export function defineIdColumn() {
  return text().primaryKey();
}

export function defineBooleanColumn() {
  return integer({mode: 'boolean'}).notNull();
}

export function defineJsonColumn<Value>() {
  return text({mode: 'json'}).$type<Value>().notNull();
}
