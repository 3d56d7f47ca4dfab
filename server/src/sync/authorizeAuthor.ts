import {
  getRequiredRole,
  hasRole,
  OperationRejectedError,
  type OperationType,
  type Role,
  type Staff,
} from '@torit/domain';
import type {TenantTransaction} from '../store/store';

export interface Author extends Staff {
  formerRoles: Role[];
}

export type Authorization = 'current_role' | 'former_role';

/** Returns the staff members who have ever signed in on the device. */
export async function listDeviceAuthors(
  transaction: TenantTransaction,
  deviceId: string,
): Promise<Author[]> {
  const signIns = await transaction.findRows('deviceSignIns', 'deviceId', deviceId);
  const staffIds = signIns.map(signIn => signIn.staffId);
  const staffMembers = await transaction.getRows('staff', staffIds);
  const formerRoleRows = await transaction.getRows('formerRoles', staffIds);
  return staffMembers.map(staff => ({
    ...staff,
    formerRoles: formerRoleRows.find(row => row.id === staff.id)?.roles ?? [],
  }));
}

/**
 * An author may be demoted or deactivated while a device is offline, so any role that they once
 * held is accepted, except `owner`. Throws `OperationRejectedError` otherwise.
 */
export function authorizeAuthor(
  deviceAuthors: Author[],
  authorId: string,
  operationType: OperationType,
): Authorization {
  const author = deviceAuthors.find(({id}) => id === authorId);
  if (!author) {
    throw new OperationRejectedError(
      'unknown_author',
      `authorId ${authorId} has not signed in on this device`,
    );
  }
  const requiredRole = getRequiredRole(operationType);
  if (author.active && hasRole(author.roles, requiredRole)) {
    return 'current_role';
  }
  if (requiredRole !== 'owner' && hasRole([...author.roles, ...author.formerRoles], requiredRole)) {
    return 'former_role';
  }
  throw new OperationRejectedError(
    'role_required',
    `authorId ${authorId} lacks role ${requiredRole} for ${operationType}`,
  );
}
