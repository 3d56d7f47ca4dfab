import type {NewStaff, Staff, StaffChanges} from '@torit/domain';
import {replaceRows} from '../database/serverRows';
import type {ShopSession} from '../session/shopSession';

export interface StaffUpdate {
  staffId: string;
  changes: StaffChanges;
}

/** Stores the server's response, so that screens show it without waiting for a pull. */
async function storeStaff({database, syncEngine}: ShopSession, staff: Staff): Promise<void> {
  await database.runTransaction(orm => replaceRows(orm, 'staff', [staff]));
  // A pull in progress may still deliver an older version of the row.
  syncEngine.requestSync();
}

export async function addStaff(session: ShopSession, newStaff: NewStaff): Promise<void> {
  const staff = await session.apiClient.sendRequest<Staff>('POST', '/staff', newStaff);
  await storeStaff(session, staff);
}

export async function updateStaff(
  session: ShopSession,
  {staffId, changes}: StaffUpdate,
): Promise<void> {
  if (staffId === session.staffId) {
    // The server rejects queued owner-only operations once their author is no longer an owner.
    await session.syncEngine.syncNow();
  }
  const staff = await session.apiClient.sendRequest<Staff>('PATCH', `/staff/${staffId}`, changes);
  await storeStaff(session, staff);
}
