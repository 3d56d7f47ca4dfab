import {listWithheldFieldGroups} from '@torit/domain';
import {inArray} from 'drizzle-orm';
import {getDeviceState} from '../database/deviceState';
import {staff} from '../database/schema';
import {lacksRestrictedFields} from '../sync/downloadState';
import {dropFieldGroups} from '../sync/withheldFields';
import type {ShopSession} from './shopSession';

/**
 * Erases the restricted fields that none of `staffIds` needs, offline too, and starts a sync if the
 * device lacks some that they do need.
 */
export async function updateFieldAccess(
  {database, syncEngine}: ShopSession,
  staffIds: string[],
): Promise<void> {
  const lacksFields = await database.runTransaction(async orm => {
    const staffMembers = await orm.select().from(staff).where(inArray(staff.id, staffIds));
    const roles = staffMembers.flatMap(member => member.roles);
    await dropFieldGroups(orm, listWithheldFieldGroups(roles));
    return lacksRestrictedFields(await getDeviceState(orm), roles);
  });
  if (lacksFields) {
    syncEngine.requestSync();
  }
}
