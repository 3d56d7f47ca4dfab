// The caller of each function holds the business lock.
import {ApiError, generateId, type NewStaff, type Staff, type StaffChanges} from '@torit/domain';
import type {TenantTransaction} from '../store/store';
import {assignVersions} from '../sync/assignVersions';

export async function addStaff(transaction: TenantTransaction, newStaff: NewStaff): Promise<Staff> {
  if (await transaction.hasRow('staff', 'email', newStaff.email)) {
    throw new ApiError('staff_email_taken', 'another staff member of the business has this email');
  }
  const staff = {id: generateId(), ...newStaff, active: true};
  await transaction.insertRows('staff', [staff]);
  await assignVersions(transaction, [{tableName: 'staff', rowId: staff.id}]);
  return staff;
}

async function assertActiveOwnerExists(transaction: TenantTransaction): Promise<void> {
  const staffMembers = await transaction.listRows('staff');
  if (!staffMembers.some(staff => staff.active && staff.roles.includes('owner'))) {
    throw new ApiError('last_owner', 'the changes leave the business without an active owner');
  }
}

async function recordFormerRoles(
  transaction: TenantTransaction,
  {id, roles}: Staff,
): Promise<void> {
  const earlierRoles = (await transaction.getRow('formerRoles', id))?.roles ?? [];
  await transaction.upsertRow('formerRoles', {
    id,
    roles: [...new Set([...earlierRoles, ...roles])],
  });
}

export async function revokeSessions(
  transaction: TenantTransaction,
  columnName: 'staffId' | 'deviceId',
  value: string,
): Promise<void> {
  for (const session of await transaction.findRows('sessions', columnName, value)) {
    await transaction.deleteRow('sessions', session.id);
  }
}

export async function updateStaff(
  transaction: TenantTransaction,
  staffId: string,
  changes: StaffChanges,
): Promise<Staff> {
  const staff = await transaction.getRow('staff', staffId);
  if (!staff) {
    throw new ApiError('not_found', `staff ${staffId} does not exist`);
  }
  await recordFormerRoles(transaction, staff);
  await transaction.updateRow('staff', staffId, changes);
  await assertActiveOwnerExists(transaction);
  if (changes.active === false) {
    await revokeSessions(transaction, 'staffId', staffId);
  }
  await assignVersions(transaction, [{tableName: 'staff', rowId: staffId}]);
  return {...staff, ...changes};
}
