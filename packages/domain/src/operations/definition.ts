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
  /** The device's time when the change was made. */
  createdAt: string;
}

export interface OperationDefinition<Schema extends z.ZodType = z.ZodType> {
  requiredRole: Role;
  payloadSchema: Schema;
  /** Throws `OperationRejectedError` if the payload cannot be applied. */
  applyPayload(context: OperationContext, payload: z.output<Schema>): Promise<OperationOutcome>;
}

export function defineOperation<Schema extends z.ZodType>(
  definition: OperationDefinition<Schema>,
): OperationDefinition<Schema> {
  return definition;
}
