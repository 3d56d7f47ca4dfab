// The owner may have changed these rows since the restore, and a replay must not undo that.
import {isDeepStrictEqual} from 'node:util';
import {ApiError, type RegisteredDevice, type Staff} from '@torit/domain';
import {getNextDeviceNumber} from '../shop/registerDevice';
import {updateStaff} from '../shop/staffAdministration';
import type {JournaledTableName, RowEvent} from '../store/recoveryRows';
import type {SessionRow, StoredRow} from '../store/rows';
import type {TenantTransaction} from '../store/store';
import {assignVersions} from '../sync/assignVersions';
import {deleteFlags, deriveFlagId, insertRecoveryFlag} from './recoveryFlags';

interface RowReplayContext {
  transaction: TenantTransaction;
  serverTime: string;
  /** A late event grants no access, because the owner may have withdrawn that access since. */
  isLate: boolean;
}

/** Returns `storedRow` with the event's value in each field that still has its previous value. */
function mergeFields<Row extends object>(storedRow: Row, {previousRow, row}: RowEvent): Row {
  const previousFields = new Map(Object.entries(previousRow ?? {}));
  const unchangedFields = Object.entries(row ?? {}).filter(([fieldName]) =>
    isDeepStrictEqual(storedRow[fieldName as keyof Row], previousFields.get(fieldName)),
  );
  return {...storedRow, ...Object.fromEntries(unchangedFields)};
}

/** Someone who cannot be restored as they were is inserted inactive, so that their work has an author. */
async function insertStaff({transaction, isLate}: RowReplayContext, staff: Staff): Promise<void> {
  const isEmailTaken = await transaction.hasRow('staff', 'email', staff.email);
  await transaction.insertRows('staff', [
    {
      ...staff,
      email: isEmailTaken ? `${staff.id}@restored.invalid` : staff.email,
      active: staff.active && !isEmailTaken && !isLate,
    },
  ]);
  await assignVersions(transaction, [{tableName: 'staff', rowId: staff.id}]);
}

async function mergeStaff(
  {transaction, isLate}: RowReplayContext,
  storedStaff: Staff,
  event: RowEvent,
): Promise<void> {
  const {id, ...mergedFields} = mergeFields(storedStaff, event);
  const changes = isLate ? {active: storedStaff.active && mergedFields.active} : mergedFields;
  try {
    await transaction.runInSavepoint(() => updateStaff(transaction, id, changes));
  } catch (error) {
    // Such as `last_owner`. The caller flags the change as not applied.
    if (!(error instanceof ApiError)) {
      throw error;
    }
  }
}

async function replayStaffEvent(context: RowReplayContext, event: RowEvent): Promise<void> {
  const {transaction, serverTime} = context;
  const staff = event.row as Staff;
  const storedStaff = await transaction.getRow('staff', staff.id);
  await (storedStaff ? mergeStaff(context, storedStaff, event) : insertStaff(context, staff));
  if (JSON.stringify(await transaction.getRow('staff', staff.id)) === JSON.stringify(staff)) {
    await deleteFlags(transaction, [deriveFlagId(transaction, 'staff_change_lost', staff.id)]);
  } else {
    await insertRecoveryFlag(transaction, 'staff_change_lost', staff.id, {
      detail: staff.name,
      createdAt: serverTime,
    });
  }
}

/** A device that registered since the restore can have the number of `device`. */
async function insertDevice(
  transaction: TenantTransaction,
  device: RegisteredDevice,
): Promise<void> {
  const devices = await transaction.listRows('devices');
  const isNumberTaken = devices.some(({deviceNumber}) => deviceNumber === device.deviceNumber);
  const deviceNumber = isNumberTaken ? await getNextDeviceNumber(transaction) : device.deviceNumber;
  await transaction.insertRows('devices', [{...device, deviceNumber}]);
}

async function insertSession(
  {transaction, isLate}: RowReplayContext,
  session: SessionRow,
): Promise<void> {
  const staff = await transaction.getRow('staff', session.staffId);
  if (staff?.active && !isLate) {
    await transaction.insertRows('sessions', [session]);
  }
}

export async function replayRowEvent(context: RowReplayContext, event: RowEvent): Promise<void> {
  const {transaction, isLate} = context;
  const {tableName, rowId, row} = event;
  if (row === null) {
    return transaction.deleteRow(tableName, rowId);
  }
  if (tableName === 'staff') {
    return replayStaffEvent(context, event);
  }
  const storedRow = await transaction.getRow(tableName, rowId);
  if (storedRow) {
    const isLateActivation = isLate && 'status' in row && row.status === 'active';
    return isLateActivation
      ? undefined
      : transaction.upsertRow(tableName, mergeFields(storedRow, event));
  }
  switch (tableName) {
    case 'devices':
      return insertDevice(transaction, row as RegisteredDevice);
    case 'sessions':
      // An update of a missing session must not undo its revocation.
      return event.previousRow ? undefined : insertSession(context, row as SessionRow);
    default:
      return transaction.insertRows(tableName, [
        row as StoredRow<Exclude<JournaledTableName, 'staff' | 'devices' | 'sessions'>>,
      ]);
  }
}
