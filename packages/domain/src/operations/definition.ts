import type {z} from 'zod';
import type {Role} from '../entities/shop';
import type {OperationOutcome} from './outcome';
import type {TenantStore} from './tenantStore';

/**
 * Everything that a handler may read besides its payload. A handler uses no clock and no random
 * id, so the device and the server write the same rows.
 */
export interface OperationContext {
  store: TenantStore;
  businessId: string;
  operationId: string;
  /** The id of the staff member who made the change. */
  authorId: string;
  /** The id of the owner who approved it, if one did. */
  approverId?: string | null;
  /** The device's time when the change was made. */
  createdAt: string;
  /** The server's clock before and after the change. Absent on a device. */
  serverTimes?: {lastSyncedAt?: string | null; receivedAt: string};
}

interface StaffAccessRule {
  requiredRole: Exclude<Role, 'owner'>;
}

interface OwnerAccessRule {
  requiredRole: 'owner';
  /**
   * Decides what the server does if it cannot confirm the owner. What has already happened at the
   * counter is stored and flagged, and anything else is rejected.
   */
  movesMoneyOrGoods: boolean;
  /** The role that may also perform the operation, with an owner's PIN. */
  roleWithApproval?: Role;
}

interface OperationHandler<Schema extends z.ZodType> {
  payloadSchema: Schema;
  /** Whether an author who holds `requiredRole`, but is no owner, needs an owner's PIN. */
  requiresApproval?(context: OperationContext, payload: z.output<Schema>): Promise<boolean>;
  /** Throws `OperationRejectedError` if the payload cannot be applied. */
  applyPayload(context: OperationContext, payload: z.output<Schema>): Promise<OperationOutcome>;
}

export type OperationDefinition<Schema extends z.ZodType = z.ZodType> = OperationHandler<Schema> &
  (StaffAccessRule | OwnerAccessRule);

export function defineOperation<Schema extends z.ZodType>(
  definition: OperationDefinition<Schema>,
): OperationDefinition<Schema> {
  return definition;
}
