import {getBlankFields, listRestrictedTables, type FieldGroup, type Role} from '@torit/domain';
import {and, eq, or, sql} from 'drizzle-orm';
import {getDeviceState, updateDeviceState} from '../database/deviceState';
import {photos} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {getSyncedColumn, getSyncedTable} from '../database/syncedTables';
import {DownloadIncompleteError, lacksRestrictedFields} from './downloadState';

async function eraseFields(orm: Orm, fieldGroups: FieldGroup[]): Promise<void> {
  for (const tableName of listRestrictedTables(fieldGroups)) {
    const blankFields = getBlankFields(tableName, fieldGroups);
    const conditions = Object.entries(blankFields).map(
      ([fieldName, blankValue]) =>
        sql`${getSyncedColumn(tableName, fieldName)} is not ${blankValue}`,
    );
    await orm
      .update(getSyncedTable(tableName))
      .set(blankFields)
      .where(or(...conditions));
  }
  if (fieldGroups.includes('tradeIns')) {
    await orm
      .delete(photos)
      .where(and(eq(photos.isUploaded, true), eq(photos.photoType, 'trade_in')));
  }
}

/** Erases those of `fieldGroups` that the device still holds, and records them as withheld. */
export async function dropFieldGroups(orm: Orm, fieldGroups: FieldGroup[]): Promise<void> {
  const {withheldFieldGroups} = await getDeviceState(orm);
  const heldGroups = fieldGroups.filter(group => !withheldFieldGroups.includes(group));
  if (heldGroups.length > 0) {
    await eraseFields(orm, heldGroups);
    await updateDeviceState(orm, {withheldFieldGroups: [...withheldFieldGroups, ...heldGroups]});
  }
}

/** A payload can copy a stored cost, so it must not be written while that cost is blank. */
export async function assertRestrictedFieldsStored(orm: Orm, role: Role): Promise<void> {
  // The owner's own operations, such as a void, read no restricted field.
  if (role !== 'owner' && lacksRestrictedFields(await getDeviceState(orm), [role])) {
    throw new DownloadIncompleteError(`the device lacks the restricted fields of role ${role}`);
  }
}
