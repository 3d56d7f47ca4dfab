import {
  getRequiredRole,
  hasRole,
  OperationRejectedError,
  requiresVerifiedOwner,
  type FlagReason,
  type OperationType,
  type OutboxOp,
  type Role,
  type Staff,
} from '@torit/domain';
import type {Session} from '../auth/sessions';
import type {TenantTransaction} from '../store/store';

export interface Author extends Staff {
  formerRoles: Role[];
  /** Whether the push carries a valid token of this staff member. */
  isProven: boolean;
  /** If so, the token proves nothing, because anyone may hold the device. */
  isDeviceSignedOut: boolean;
}

/** Returns the staff members who have ever signed in on the device. */
export async function listDeviceAuthors(
  transaction: TenantTransaction,
  {deviceId, provenStaff, isDeviceSignedOut}: Session,
): Promise<Author[]> {
  const signIns = await transaction.findRows('deviceSignIns', 'deviceId', deviceId);
  const staffIds = signIns.map(signIn => signIn.staffId);
  const staffMembers = await transaction.getRows('staff', staffIds);
  const formerRoleRows = await transaction.getRows('formerRoles', staffIds);
  return staffMembers.map(staff => ({
    ...staff,
    formerRoles: formerRoleRows.find(row => row.id === staff.id)?.roles ?? [],
    isProven: provenStaff.some(({id}) => id === staff.id),
    isDeviceSignedOut,
  }));
}

/** Returns why the server cannot confirm that `staffId` holds `role`, or null if it can. */
function verifyRole(
  deviceAuthors: Author[],
  staffId: string,
  role: Role,
): 'signed_out_device' | 'former_role' | 'unverified_author' | null {
  const staff = deviceAuthors.find(({id}) => id === staffId);
  // The app writes no operation that fails either of these two checks, however long it is offline.
  if (!staff) {
    throw new OperationRejectedError(
      'unknown_author',
      `staff ${staffId} has not signed in on this device`,
    );
  }
  if (!hasRole([...staff.roles, ...staff.formerRoles], role)) {
    throw new OperationRejectedError(
      'role_required',
      `staff ${staffId} has never held role ${role}`,
    );
  }
  if (staff.isDeviceSignedOut) {
    return 'signed_out_device';
  }
  if (!staff.active || !hasRole(staff.roles, role)) {
    return 'former_role';
  }
  return staff.isProven ? null : 'unverified_author';
}

/**
 * Verifies the author and the approver of an operation. Returns the reason to flag it, or null if
 * there is none. Throws `OperationRejectedError` if the operation must not be applied.
 */
export function authorizeAuthor(
  deviceAuthors: Author[],
  {authorId, approverId}: OutboxOp,
  operationType: OperationType,
): FlagReason | null {
  const authorRole = getRequiredRole(operationType, {isApproved: Boolean(approverId)});
  const authorFailure = verifyRole(deviceAuthors, authorId, authorRole);
  const approverFailure = approverId ? verifyRole(deviceAuthors, approverId, 'owner') : null;
  const failure = approverFailure ?? authorFailure;
  if (failure && requiresVerifiedOwner(operationType)) {
    throw new OperationRejectedError(
      failure === 'former_role' ? 'role_required' : 'unverified_author',
      `${operationType} of authorId ${authorId} needs the token of a current owner`,
    );
  }
  if (failure === 'signed_out_device') {
    return failure;
  }
  return approverFailure ? 'unverified_approver' : authorFailure;
}
